import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

interface TopGlowProps {
  color: string;
}

export function TopGlow({ color }: TopGlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={50} cy={0} r={100}>
            <Stop offset={0} stopColor={color} stopOpacity={0.52} />
            <Stop offset={0.36} stopColor={color} stopOpacity={0.2} />
            <Stop offset={0.7} stopColor={color} stopOpacity={0.07} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 340, pointerEvents: 'none' },
});
