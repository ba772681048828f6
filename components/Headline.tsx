import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';

import { AppText } from './AppText';
import { DisplayText } from './DisplayText';

interface HeadlineProps {
  /** Lines are separated by `\n`. */
  title: string;
  size: number;
  message: string;
}

export function Headline({ title, size, message }: HeadlineProps): ReactElement {
  const lines = title.split('\n');
  useScreenReaderMessage(`${title}\n${message}`);

  return (
    <View style={styles.container}>
      <View accessible accessibilityRole="header" accessibilityLabel={lines.join(' ')}>
        {lines.map((line) => (
          <DisplayText key={line} size={size} style={styles.line}>
            {line}
          </DisplayText>
        ))}
      </View>
      <AppText variant="lead" color={colors.labelSecondary} align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.small },
  line: { textAlign: 'center' },
  message: { maxWidth: 320 },
});
