import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
}

interface ButtonProps extends ButtonAction {
  variant?: 'primary' | 'secondary' | 'compact' | 'plain';
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isDisabled,
}: ButtonProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  // State updates on the next render; a second tap can arrive before it.
  const isBusyRef = useRef(false);

  function updateBusyState(isNowBusy: boolean): void {
    isBusyRef.current = isNowBusy;
    setIsBusy(isNowBusy);
  }

  function handlePress(): void {
    if (isBusyRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updateBusyState(true);
    void result.finally(() => updateBusyState(false));
  }

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], variant === 'primary' && !isDisabled && styles.glow]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.label} />
      ) : (
        <AppText
          variant={variant === 'primary' || variant === 'secondary' ? 'button' : 'rowTitle'}
          color={variant === 'plain' ? colors.labelSecondary : colors.label}
          align="center"
          isCompact
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.input, backgroundColor: colors.fill },
  plain: { minHeight: MIN_TOUCH_SIZE },
  glow: { boxShadow: `0 4px 20px ${applyOpacity(colors.accent, 0.4)}` },
});
