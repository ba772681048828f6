import Feather from '@expo/vector-icons/Feather';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';

import { systemColors } from './systemColors';

interface SystemBarsProps {
  time: Date;
  /** Shown at the center of the status bar. */
  children: ReactNode;
}

/** The status bar and the home indicator. Both stay within the safe-area insets. */
export function SystemBars({ time, children }: SystemBarsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasHomeIndicator = insets.bottom > 0;
  const fontSize = hasHomeIndicator ? 16 : 12;

  return (
    <>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <View style={styles.side}>
          <Text testID="status-bar-time" style={[styles.time, { fontSize }]}>
            {format(time, 'h:mm')}
          </Text>
        </View>
        <View style={[styles.center, hasHomeIndicator && styles.dynamicIsland]}>{children}</View>
        <View aria-hidden style={styles.side}>
          <Feather name="bar-chart" size={fontSize} color={colors.label} />
          <Feather name="wifi" size={fontSize} color={colors.label} />
          <View style={[styles.battery, { height: fontSize * 0.75 }]}>
            <View style={styles.batteryLevel} />
          </View>
        </View>
      </View>
      {hasHomeIndicator && <View style={styles.homeIndicator} />}
    </>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  time: { fontFamily: fonts.semibold, color: colors.label },
  center: { width: 124, height: 20 },
  dynamicIsland: {
    height: 36,
    borderRadius: radius.full,
    backgroundColor: systemColors.background,
  },
  battery: {
    aspectRatio: 2,
    padding: 1,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.labelSecondary,
  },
  batteryLevel: { flex: 1, width: '80%', borderRadius: 2, backgroundColor: colors.label },
  homeIndicator: {
    position: 'absolute',
    bottom: spacing.small,
    alignSelf: 'center',
    width: 138,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.label,
    pointerEvents: 'none',
  },
});
