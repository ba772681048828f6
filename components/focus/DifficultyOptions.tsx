import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { DIFFICULTIES, isDifficultyAvailable } from '@/domain/focusSession';
import type { Difficulty } from '@/domain/records';

import { Icon } from '../Icon';
import { OptionCard } from '../OptionCard';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { DIFFICULTY_DESCRIPTIONS } from './difficulties';

interface DifficultyOptionsProps {
  difficulty: Difficulty;
  isPremium: boolean;
  onChange: (difficulty: Difficulty) => void;
}

export function DifficultyOptions({
  difficulty,
  isPremium,
  onChange,
}: DifficultyOptionsProps): ReactElement {
  return (
    <View accessibilityRole="radiogroup" style={styles.list}>
      {DIFFICULTIES.map((option) => {
        const description = DIFFICULTY_DESCRIPTIONS[option];
        const isAvailable = isDifficultyAvailable(option, isPremium);
        const label = `${description.title}, ${description.subtitle}`;
        return (
          <OptionCard
            key={option}
            accessibilityLabel={isAvailable ? label : `${label}, Premium`}
            isSelected={option === difficulty}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <Row {...description}>
              {option === difficulty && (
                <Icon name="check-circle" size={20} color={colors.accentText} />
              )}
              {!isAvailable && <Pill label="Premium" />}
            </Row>
          </OptionCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
  option: { paddingVertical: 11 },
});
