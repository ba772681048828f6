export type RuleViolation =
  | { code: 'restricted'; restrictionName: string }
  | { code: 'tokenLimit'; excessAppCount: number; excessWebsiteCount: number }
  | {
      code:
        | 'alreadyUnlocked'
        | 'challengeRequired'
        | 'deepFocus'
        | 'emptySelection'
        | 'focusSessionRunning'
        | 'noLives'
        | 'notLocked'
        | 'premiumRequired'
        | 'schedulesUnreadable'
        | 'timeRangeLimit'
        | 'unauthorized';
    };

/** A product rule rejected an action. Nothing was changed. */
export class RuleError extends Error {
  override readonly name = 'RuleError';

  constructor(readonly violation: RuleViolation) {
    super(`Action rejected: ${JSON.stringify(violation)}`);
  }
}
