import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { TopGlow } from './artwork/TopGlow';
import { DoubleTapGuard } from './DoubleTapGuard';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** The current step of a screen whose steps share one footer. */
  stepIndex?: number;
  glowColor?: string;
  /** False when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  stepIndex,
  glowColor = colors.accent,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bottomStyle = { paddingBottom: Math.max(bottomInset, spacing.cardPadding) };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <TopGlow color={glowColor} />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isAboveTabBar}
        // The keyboard covers the home indicator, so the padding for it can go under the keyboard.
        keyboardVerticalOffset={spacing.medium - bottomStyle.paddingBottom}
        style={styles.fill}
      >
        <View style={styles.header}>{header}</View>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <DoubleTapGuard stepIndex={stepIndex} style={[styles.footer, bottomStyle]}>
            {footer}
          </DoubleTapGuard>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { minHeight: 44, justifyContent: 'center', paddingHorizontal: spacing.screenMargin },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.medium,
    paddingBottom: 2,
  },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: 10,
  },
});
