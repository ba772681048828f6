import { nanoid } from '@reduxjs/toolkit';

import { createCookedCheck } from '@/domain/cookedCheck';

import type { AppThunk } from '../createAppStore';
import { updateCollection } from '../writePath';

export function saveCookedCheck(answers: boolean[]): AppThunk {
  return updateCollection('cookedChecks', ({ cookedChecks }, now) => [
    ...cookedChecks,
    createCookedCheck(answers, nanoid(), now),
  ]);
}
