import type { Token } from '@/domain/records';

import { getSampleApp } from '../sampleApps';

export const FIRST_GRANT_NUMBER = 1;

/** Returns a token such as `app:glimpse:1`. Each authorization grant issues its own tokens. */
export function createToken(sampleAppId: string, grantNumber: number): Token {
  const kind = getSampleApp(sampleAppId).isWebsite ? 'web' : 'app';
  return `${kind}:${sampleAppId}:${grantNumber}`;
}

/** A literal without a grant number, such as `app:a` in a test case, belongs to the first grant. */
export function parseToken(token: Token): { sampleAppId: string; grantNumber: number } {
  const [, sampleAppId = '', grantNumber = FIRST_GRANT_NUMBER] = token.split(':');
  return { sampleAppId, grantNumber: Number(grantNumber) };
}
