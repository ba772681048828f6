import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';

import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
  canSubmit: boolean;
}

export function Keypad({ onDigit, onDelete, onSubmit, canSubmit }: KeypadProps): ReactElement {
  const renderDigit = (digit: string): ReactElement => (
    <Touchable key={digit} onPress={() => onDigit(digit)} style={styles.key}>
      <AppText variant="title" isCompact style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable accessibilityLabel="Delete digit" onPress={onDelete} style={styles.key}>
          <Icon name="delete" size={22} color={colors.label} />
        </Touchable>
        {renderDigit('0')}
        <Touchable
          accessibilityLabel="Submit answer"
          disabled={!canSubmit}
          onPress={onSubmit}
          style={[styles.key, styles.submitKey]}
        >
          <Icon name="check" size={24} color={colors.label} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 2, minHeight: 222, maxHeight: 278, gap: 10 },
  row: { flex: 1, flexDirection: 'row', gap: 10 },
  key: { ...cardStyles.card, flex: 1, alignItems: 'center', justifyContent: 'center', padding: 0 },
  digit: { fontSize: 24 },
  submitKey: { borderColor: colors.accent, backgroundColor: colors.accent },
});
