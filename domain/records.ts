/** A local calendar date as `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DateKey = string;

/** An instant as returned by `Date.prototype.toISOString`. */
export type IsoDateTime = string;

/** One app or website: `app:` or `web:` followed by an opaque Screen Time token. */
export type Token = string;

/** A list of tokens, encoded by `encodeTokens`. */
export type SelectionToken = string;

export type AuthorizationStatus = 'approved' | 'denied' | 'notDetermined';
export type ChallengeType = 'phrase' | 'hold' | 'math';
export type Difficulty = 'easy' | 'medium' | 'deep';
export type Verdict = 'fine' | 'slipping' | 'cooked';

export interface LockedEntry {
  token: Token;
  addedAt: IsoDateTime;
  /** The date on which the user deselected the entry, or null while it is selected. */
  deselectedDate: DateKey | null;
}

export interface LockedSelection {
  id: string;
  /** The selected tokens, without pending removals. */
  selectionToken: SelectionToken;
  /** The number of apps in `selectionToken`; websites are not counted. */
  appCount: number;
  updatedAt: IsoDateTime;
  /** Every locked app and website in pyramid order, pending removals included. */
  entries: LockedEntry[];
}

export interface DayRecord {
  date: DateKey;
  livesTotal: number;
  livesUsed: number;
  closed: boolean;
  cancelledUnlockCount: number;
}

export interface Unlock {
  id: string;
  date: DateKey;
  appToken: Token;
  durationMin: number;
  startedAt: IsoDateTime;
  endsAt: IsoDateTime;
  state: 'active' | 'expired';
  challengeType: ChallengeType;
  /** The `livesUsed` of `date` after this unlock (1 to 3), so this record alone spends the life. */
  lifeNumber: number;
}

export interface FocusFire {
  level: number;
  tierName: string;
  lastEvaluatedDate: DateKey;
}

export interface FocusSession {
  id: string;
  difficulty: Difficulty;
  durationMin: number;
  startedAt: IsoDateTime;
  endsAt: IsoDateTime;
  state: 'running' | 'completed' | 'cancelled';
  cancelledAt: IsoDateTime | null;
}

export interface Schedule {
  id: string;
  name: string;
  /** The weekdays on which the schedule starts; 0 is Sunday. */
  days: number[];
  /** Minutes after local midnight, inclusive. */
  startMin: number;
  /** Minutes after local midnight, exclusive. A value below `startMin` is on the next day. */
  endMin: number;
  /** The schedule's own selection, or null for the locked apps. Revocation empties the list. */
  appSelectionToken: SelectionToken | null;
  enabled: boolean;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

export interface CookedCheck {
  id: string;
  date: IsoDateTime;
  answers: boolean[];
  score: number;
  verdict: Verdict;
}

export interface Entitlement {
  premium: boolean;
  productId: string | null;
  verifiedAt: IsoDateTime | null;
}

export interface Settings {
  onboarded: boolean;
  authorizationStatus: AuthorizationStatus;
  defaultUnlockMin: number;
  /** The onboarding date: the first date that counts for Focus Fire. */
  startDate: DateKey;
  /** The type of the next challenge. It is redrawn only after a challenge is passed. */
  challengeType: ChallengeType;
  /** The last Focus Fire level that the user was shown. */
  acknowledgedLevel: number;
  /** The last focus session whose completion summary the user was shown. */
  acknowledgedFocusSessionId: string | null;
  isNotificationPromptDismissed: boolean;
}

/** All stored data. Each property is one storage key. */
export interface Collections {
  selection: LockedSelection;
  schedules: Schedule[];
  /** In creation order. Only the last one can be active. */
  unlocks: Unlock[];
  /** In creation order. Only the last one can be running. */
  focusSessions: FocusSession[];
  /** In ascending date order. */
  dayRecords: DayRecord[];
  focusFire: FocusFire;
  /** In creation order. */
  cookedChecks: CookedCheck[];
  entitlement: Entitlement;
  settings: Settings;
}

export type CollectionName = keyof Collections;
