import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { fonts, maxFontScale } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { comparePhrase, drawPhrase, isPastedEdit, isPhraseMatch } from '@/domain/challenge';
import { useShake } from '@/hooks/useShake';

import { Button } from '../Button';
import { cardStyles } from '../Card';
import { ErrorText } from '../ErrorText';
import { PhrasePrompt } from './PhrasePrompt';

const MISMATCH_MESSAGES = {
  letterCase: 'Check your capital letters.',
  extraSpace: 'There’s a space that doesn’t belong.',
  extraText: 'There’s something extra after the sentence.',
  character: 'There’s a typo. Punctuation counts too.',
};

interface PhraseChallengeProps {
  fixedPhrase: string | undefined;
  isHard: boolean;
  submitLabel: string;
  onPass: () => void;
}

export function PhraseChallenge({
  fixedPhrase,
  isHard,
  submitLabel,
  onPass,
}: PhraseChallengeProps): ReactElement {
  const { getRandomNumber } = useServices();
  const [phrase] = useState(() => fixedPhrase ?? drawPhrase(isHard, getRandomNumber));
  const [typedText, setTypedText] = useState('');
  const [isPasteRejected, setIsPasteRejected] = useState(false);
  // Fast typing delivers several edits before the next render, so state would be stale.
  const acceptedTextRef = useRef('');
  const { shakeStyle, startShake } = useShake();

  const { matchedLength, mismatch } = comparePhrase(phrase, typedText);
  const isMatch = isPhraseMatch(phrase, typedText);

  function getValidationMessage(): string | null {
    if (isPasteRejected) return 'Pasting doesn’t count. Type it out.';
    if (mismatch) return MISMATCH_MESSAGES[mismatch];
    return matchedLength === phrase.length - 1 ? 'Finish with the last punctuation mark.' : null;
  }

  function handleChangeText(nextText: string): void {
    const isPasted = isPastedEdit(acceptedTextRef.current, nextText);
    setIsPasteRejected(isPasted);
    if (isPasted) {
      startShake();
      return;
    }
    acceptedTextRef.current = nextText;
    setTypedText(nextText);
  }

  return (
    <>
      <View style={styles.challenge}>
        <PhrasePrompt phrase={phrase} matchedLength={matchedLength} isHard={isHard} />
        <Animated.View style={shakeStyle}>
          <TextInput
            accessibilityLabel="Your text"
            value={typedText}
            onChangeText={handleChangeText}
            onSubmitEditing={isMatch ? onPass : startShake}
            autoFocus
            multiline
            submitBehavior="submit"
            returnKeyType="done"
            autoCorrect={false}
            autoComplete="off"
            spellCheck={false}
            contextMenuHidden
            keyboardType="ascii-capable"
            keyboardAppearance="dark"
            selectionColor={colors.accentText}
            maxFontSizeMultiplier={maxFontScale.compact}
            style={[cardStyles.card, styles.input, isMatch && styles.matchedInput]}
          />
        </Animated.View>
        <ErrorText message={getValidationMessage()} />
      </View>
      <Button label={submitLabel} isDisabled={!isMatch} onPress={onPass} />
    </>
  );
}

const styles = StyleSheet.create({
  challenge: { flexGrow: 1, gap: spacing.small },
  input: {
    minHeight: 76,
    marginTop: spacing.tiny,
    paddingTop: spacing.cardPadding,
    borderColor: colors.accent,
    color: colors.label,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  matchedInput: { borderColor: colors.success },
});
