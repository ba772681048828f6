import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { UNLOCK_DURATIONS_MIN } from '@/domain/unlock';

import { AppText } from '../AppText';
import { DisplayText } from '../DisplayText';
import { OptionCard } from '../OptionCard';

interface DurationOptionsProps {
  durationMin: number;
  onChange: (durationMin: number) => void;
}

export function DurationOptions({ durationMin, onChange }: DurationOptionsProps): ReactElement {
  return (
    <View accessibilityRole="radiogroup" style={styles.row}>
      {UNLOCK_DURATIONS_MIN.map((optionMin) => (
        <OptionCard
          key={optionMin}
          accessibilityLabel={`${optionMin} minutes`}
          isSelected={optionMin === durationMin}
          onPress={() => onChange(optionMin)}
          style={styles.option}
        >
          <DisplayText size={58}>{optionMin}</DisplayText>
          <AppText variant="caption" color={colors.labelSecondary} isCompact>
            minutes
          </AppText>
        </OptionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: 10 },
  option: { flex: 1, alignItems: 'center', gap: 0, paddingVertical: 20 },
});
