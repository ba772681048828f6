import {
  comparePhrase,
  drawChallengeType,
  drawPhrase,
  getChallengeSequence,
  isPastedEdit,
  isPhraseMatch,
} from '@/domain/challenge';
import { HARD_PHRASES, STANDARD_PHRASES } from '@/domain/phrases';

const ALL_PHRASES = [...STANDARD_PHRASES, ...HARD_PHRASES];

test.each([
  [0, 'phrase'],
  [0.5, 'hold'],
  [0.999, 'math'],
])('draws from the random number %d the type %s', (randomNumber, expectedType) => {
  expect(drawChallengeType(() => randomNumber)).toBe(expectedType);
});

test.each([
  [1, ['hold']],
  [3, ['hold', 'phrase', 'math']],
])(
  'starts a sequence of %i distinct challenges with the stored type',
  (challengeCount, expectedTypes) => {
    expect(getChallengeSequence('hold', challengeCount)).toEqual(expectedTypes);
  },
);

describe('phrases', () => {
  test.each([
    [30, 'standard', STANDARD_PHRASES],
    [20, 'harder', HARD_PHRASES],
  ])('has at least %i distinct %s phrases', (minCount, _kind, phrases) => {
    expect(new Set<string>(phrases).size).toBeGreaterThanOrEqual(minCount);
  });

  test('holds only sentences that an English keyboard can type', () => {
    expect(ALL_PHRASES.filter((phrase) => !/^[A-Z][ -~]+[.?]$/.test(phrase))).toEqual([]);
  });

  test('makes every harder phrase longer than every standard one', () => {
    const maxStandardLength = Math.max(...STANDARD_PHRASES.map((phrase) => phrase.length));

    expect(HARD_PHRASES.filter((phrase) => phrase.length <= maxStandardLength)).toEqual([]);
  });

  test.each([
    [false, STANDARD_PHRASES],
    [true, HARD_PHRASES],
  ])('draws from the matching list when isHard is %s', (isHard, expectedPhrases) => {
    expect(expectedPhrases).toContain(drawPhrase(isHard, () => 0.999));
  });
});

describe('isPhraseMatch', () => {
  const PHRASE = `I'm "here", now.`;

  test.each([
    PHRASE,
    `I’m “here”, now.`,
    `I‘m „here“, now.`,
    `  ${PHRASE}\n`,
    `I'm\u00A0"here", now.`,
  ])('accepts %j', (typedText) => {
    expect(isPhraseMatch(PHRASE, typedText)).toBe(true);
  });

  test.each([
    '',
    `i'm "here", now.`,
    `I'm "here", now`,
    `I'm "here" now.`,
    `Im "here", now.`,
    `I'm  "here", now.`,
    `I'm 'here', now.`,
    `${PHRASE} Yes`,
  ])('rejects %j', (typedText) => {
    expect(isPhraseMatch(PHRASE, typedText)).toBe(false);
  });

  test('accepts a straight apostrophe for a curly one in the phrase', () => {
    expect(isPhraseMatch('I’m here.', "I'm here.")).toBe(true);
  });
});

test.each([
  ['', 0, null],
  ['I am', 4, null],
  ['I am here.', 10, null],
  ['I Am', 2, 'letterCase'],
  ['I  am', 2, 'extraSpace'],
  ['I an', 3, 'character'],
  ['I am here..', 10, 'extraText'],
])(
  'compares %j with "I am here." as %i matched and mismatch %s',
  (typedText, matchedLength, mismatch) => {
    expect(comparePhrase('I am here.', typedText)).toEqual({ matchedLength, mismatch });
  },
);

describe('isPastedEdit', () => {
  test.each([
    ['one character', 'I a', 'I am'],
    ['one swiped word', 'I am', 'I am here '],
    ['a word in the middle', 'I here.', 'I am here.'],
    ['a corrected word', 'I an here.', 'I am here.'],
    ['the deletion of several words', 'I am here now.', 'I now.'],
    ['a cleared field', 'I am here.', ''],
  ])('allows %s', (_description, previousText, nextText) => {
    expect(isPastedEdit(previousText, nextText)).toBe(false);
  });

  test.each([
    ['at the end', 'I', 'I am here.'],
    ['at the start', 'now.', 'I am here now.'],
    ['in the middle', 'I now.', 'I am here now.'],
    ['over other text of the same length', 'xxxxxxxxxx', 'I am here.'],
  ])('detects several words pasted %s', (_description, previousText, nextText) => {
    expect(isPastedEdit(previousText, nextText)).toBe(true);
  });

  test('detects every phrase pasted into the empty field', () => {
    expect(ALL_PHRASES.filter((phrase) => !isPastedEdit('', phrase))).toEqual([]);
  });
});
