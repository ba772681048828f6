import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

interface HaloProps {
  size: number;
  color: string;
}

/** A soft light behind artwork. The parent centers it. */
export function Halo({ size, color }: HaloProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.halo}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.2} stopColor={color} stopOpacity={0.42} />
            <Stop offset={0.6} stopColor={color} stopOpacity={0.13} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', pointerEvents: 'none' },
});
