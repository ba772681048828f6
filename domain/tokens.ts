import type { SelectionToken, Token } from './records';

/** iOS shields nothing when it is given more apps than this, or more websites. */
export const MAX_TOKENS_PER_KIND = 50;

export interface TokenCounts {
  appCount: number;
  websiteCount: number;
}

export function isWebsiteToken(token: Token): boolean {
  return token.startsWith('web:');
}

/** Counts the distinct apps and websites in `tokens`. */
export function countTokens(tokens: Token[]): TokenCounts {
  const distinctTokens = [...new Set(tokens)];
  const websiteCount = distinctTokens.filter(isWebsiteToken).length;
  return { appCount: distinctTokens.length - websiteCount, websiteCount };
}

export function encodeTokens(tokens: Token[]): SelectionToken {
  return JSON.stringify(tokens);
}

export function decodeTokens(selectionToken: SelectionToken): Token[] {
  return JSON.parse(selectionToken) as Token[];
}
