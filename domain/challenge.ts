import { getCommonPrefixLength } from './commonPrefix';
import { HARD_PHRASES, STANDARD_PHRASES } from './phrases';
import { drawItem, type RandomSource } from './random';
import type { ChallengeType } from './records';

export const CHALLENGE_TYPES: readonly ChallengeType[] = ['phrase', 'hold', 'math'];
export const HOLD_DURATION_SEC = 10;

export interface PhraseComparison {
  /** The number of leading characters of the phrase that are typed correctly. */
  matchedLength: number;
  /** The cause of the first difference, or null while the text is a prefix of the phrase. */
  mismatch: 'letterCase' | 'extraSpace' | 'extraText' | 'character' | null;
}

export function drawChallengeType(getRandomNumber: RandomSource): ChallengeType {
  return drawItem(CHALLENGE_TYPES, getRandomNumber);
}

export function drawPhrase(isHard: boolean, getRandomNumber: RandomSource): string {
  return drawItem<string>(isHard ? HARD_PHRASES : STANDARD_PHRASES, getRandomNumber);
}

/** Returns `challengeCount` distinct types, starting with `firstType`. */
export function getChallengeSequence(
  firstType: ChallengeType,
  challengeCount: number,
): ChallengeType[] {
  const otherTypes = CHALLENGE_TYPES.filter((type) => type !== firstType);
  return [firstType, ...otherTypes].slice(0, challengeCount);
}

function normalizePhrase(text: string): string {
  return text
    .trim()
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\u00A0/g, ' ');
}

export function isPhraseMatch(expectedPhrase: string, typedText: string): boolean {
  return normalizePhrase(expectedPhrase) === normalizePhrase(typedText);
}

export function comparePhrase(expectedPhrase: string, typedText: string): PhraseComparison {
  const expected = [...normalizePhrase(expectedPhrase)];
  const typed = [...normalizePhrase(typedText)];
  const matchedLength = getCommonPrefixLength(expected, typed);
  return { matchedLength, mismatch: getMismatch(expected[matchedLength], typed[matchedLength]) };
}

function getMismatch(
  expectedCharacter: string | undefined,
  typedCharacter: string | undefined,
): PhraseComparison['mismatch'] {
  if (typedCharacter === undefined) return null;
  if (expectedCharacter === undefined) return 'extraText';
  if (typedCharacter === ' ') return 'extraSpace';
  const isSameLetter = typedCharacter.toLowerCase() === expectedCharacter.toLowerCase();
  return isSameLetter ? 'letterCase' : 'character';
}

/**
 * Reports whether one edit inserted several words. One word at a time is accepted, because swipe
 * keyboards and braille input insert whole words.
 */
export function isPastedEdit(previousText: string, nextText: string): boolean {
  const prefixLength = getCommonPrefixLength([...previousText], [...nextText]);
  const reversedPrevious = [...previousText].slice(prefixLength).reverse();
  const reversedNext = [...nextText].slice(prefixLength).reverse();
  const suffixLength = getCommonPrefixLength(reversedPrevious, reversedNext);
  return /\S\s+\S/.test(reversedNext.slice(suffixLength).join(''));
}
