import Feather from '@expo/vector-icons/Feather';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';

import { systemColors } from './systemColors';

interface SystemPageProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Another app in the foreground, with a link back to Thrice. */
export function SystemPage({ title, onClose, children }: SystemPageProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View role="region" aria-label={title} style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <Touchable aria-label="Back to Thrice" onPress={onClose} style={styles.backButton}>
          <Feather name="chevron-left" size={24} color={systemColors.link} />
          <Text style={styles.backLabel}>Thrice</Text>
        </Touchable>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <ScrollView contentContainerStyle={[styles.content, { marginBottom: insets.bottom }]}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, backgroundColor: systemColors.background },
  bar: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  backButton: {
    position: 'absolute',
    left: spacing.medium,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  backLabel: { ...typography.lead, color: systemColors.link },
  title: { ...typography.button, color: colors.label },
  content: { gap: spacing.large, padding: spacing.screenMargin },
});
