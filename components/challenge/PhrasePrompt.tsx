import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';

import { AppText } from '../AppText';

/** VoiceOver skips these marks by default, but the challenge counts them. */
const PUNCTUATION_NAMES: Record<string, string> = {
  ',': 'comma',
  ';': 'semicolon',
  '.': 'period',
  '?': 'question mark',
  '"': 'quote',
};

interface PhrasePromptProps {
  phrase: string;
  matchedLength: number;
  isHard: boolean;
}

export function PhrasePrompt({ phrase, matchedLength, isHard }: PhrasePromptProps): ReactElement {
  const variant = useIsShortScreen() || isHard ? 'sheetTitle' : 'title';
  const matchedText = phrase.slice(0, matchedLength);
  const spokenPhrase = phrase.replace(/[,;.?"]/g, (mark) => ` ${PUNCTUATION_NAMES[mark]} `);
  useScreenReaderMessage(`Type this exactly: ${spokenPhrase}`);

  return (
    <>
      <AppText variant="overline" color={colors.labelOverGlow} isCompact>
        Type this exactly
      </AppText>
      <AppText
        accessibilityLabel={`Phrase: ${phrase}`}
        accessibilityHint={
          matchedText ? `${spokenPhrase}. Correct so far: ${matchedText}` : spokenPhrase
        }
        variant={variant}
        color={colors.labelTertiary}
        isCompact
      >
        <AppText variant={variant} isCompact>
          {matchedText}
        </AppText>
        {phrase.slice(matchedLength)}
      </AppText>
    </>
  );
}
