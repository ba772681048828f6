import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayText } from './DisplayText';

interface DigitsProps {
  text: string;
  size: number;
}

/** Draws each character in a fixed-width cell, so that a countdown does not shift. */
export function Digits({ text, size }: DigitsProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {[...text].map((character, index) => (
        <DisplayText
          key={index}
          size={size}
          style={[styles.cell, { width: size * (character === ':' ? 0.22 : 0.42) }]}
        >
          {character}
        </DisplayText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { textAlign: 'center', letterSpacing: 0 },
});
