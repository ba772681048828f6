import type { Token } from '@/domain/records';
import { applyPick } from '@/domain/selection';

import type { AppThunk } from '../createAppStore';
import { updateCollection } from '../writePath';

export function saveSelection(tokens: Token[]): AppThunk {
  return updateCollection('selection', (collections, now) => applyPick(collections, tokens, now));
}
