import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';

import { systemColors } from './systemColors';
import type { Glyph } from '../../sampleApps';

interface SettingsRowProps {
  label: string;
  glyph: Glyph;
  iconColor: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SettingsRow({
  label,
  glyph,
  iconColor,
  isOn,
  onChange,
}: SettingsRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={[styles.icon, { backgroundColor: iconColor }]}>
        <Feather name={glyph} size={17} color={colors.label} />
      </View>
      <Text style={styles.label}>{label}</Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.cardPadding,
    backgroundColor: systemColors.sheet,
  },
  icon: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
  label: { ...typography.lead, flex: 1, color: colors.label },
  track: {
    width: 51,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: systemColors.separator,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: systemColors.switchOn },
  thumb: { width: 27, height: 27, borderRadius: radius.full, backgroundColor: colors.label },
});
