import { millisecondsInSecond } from 'date-fns/constants';

import type { AuthorizationStatus, DateKey, Token } from '@/domain/records';
import {
  type PublishedSchedule,
  type ScreenTime,
  ScreenTimeError,
  type ScreenTimeErrorCode,
} from '@/services/screenTime';
import type { Unsubscribe } from '@/services/subscription';

import type { FakeClock } from './clock.fake';
import { Emitter } from './emitter';
import { FakeActivityMonitor } from './screenTime/activityMonitor.fake';
import { createDayEndEmitter } from './screenTime/dayEnd';
import {
  assertWithinLimits,
  EMPTY_SNAPSHOT,
  getShieldContent,
  getShieldedTokens,
  type LockSnapshot,
  type ShieldContent,
} from './screenTime/lockSnapshot';
import { createToken, FIRST_GRANT_NUMBER, parseToken } from './screenTime/sampleTokens';

/** Resolves to the picked sample app ids, or to null when cancelled. */
export type PickerHandler = (initialSampleAppIds: string[]) => Promise<string[] | null>;

/** What iOS keeps while the app is closed. */
export interface ScreenTimeState {
  authorizationStatus: AuthorizationStatus;
  authorizationError: ScreenTimeErrorCode | null;
  grantNumber: number;
  snapshot: LockSnapshot;
  /** The enforced shields. Only a method call or a monitor callback recomputes them. */
  shieldedTokens: Token[];
}

const INITIAL_STATE: ScreenTimeState = {
  authorizationStatus: 'notDetermined',
  authorizationError: null,
  grantNumber: FIRST_GRANT_NUMBER,
  snapshot: EMPTY_SNAPSHOT,
  shieldedTokens: [],
};

export class FakeScreenTime implements ScreenTime {
  /** The argument of the last `presentPicker` call. */
  lastInitialTokens: Token[] | null = null;
  readonly monitor: FakeActivityMonitor;

  private state = INITIAL_STATE;
  private pickerHandler: PickerHandler = async () => null;
  private failingMethodName: keyof ScreenTime | null = null;
  private shouldReportNotDetermined = false;
  private readonly dayEnds: Emitter;
  private readonly changes = new Emitter();

  readonly onChange = this.changes.subscribe;

  constructor(private readonly clock: FakeClock) {
    this.monitor = new FakeActivityMonitor(clock, () => this.runMonitorCallback());
    this.dayEnds = createDayEndEmitter(clock);
  }

  async getAuthorizationStatus(): Promise<AuthorizationStatus> {
    this.throwInjectedFailure('getAuthorizationStatus');
    if (!this.shouldReportNotDetermined) return this.state.authorizationStatus;
    this.shouldReportNotDetermined = false;
    return 'notDetermined';
  }

  async requestAuthorization(): Promise<void> {
    this.throwInjectedFailure('requestAuthorization');
    // iOS does not ask again while access is granted.
    if (this.isAuthorized()) return;
    const code = this.state.authorizationError;
    if (code === 'refused') this.setState({ authorizationStatus: 'denied' });
    if (code) throw new ScreenTimeError(code, `requestAuthorization failed with code ${code}`);
    this.setState({ authorizationStatus: 'approved' });
  }

  async presentPicker(initialTokens: Token[]): Promise<Token[] | null> {
    this.beginAuthorizedCall('presentPicker');
    this.lastInitialTokens = initialTokens;
    const sampleAppIds = await this.pickerHandler(
      this.removeVoidTokens(initialTokens).map((token) => parseToken(token).sampleAppId),
    );
    return sampleAppIds?.map((sampleAppId) => this.getToken(sampleAppId)) ?? null;
  }

  async applyLocks(tokens: Token[]): Promise<void> {
    this.beginAuthorizedCall('applyLocks');
    assertWithinLimits({ ...this.state.snapshot, lockedTokens: tokens });
    this.updateSnapshot({ lockedTokens: tokens });
  }

  async scheduleRelock(token: Token, endsAt: Date, startedAt: Date): Promise<void> {
    this.beginAuthorizedCall('scheduleRelock');
    const { unlock } = this.state.snapshot;
    const startMs = startedAt.getTime();
    const endMs = Math.ceil(endsAt.getTime() / millisecondsInSecond) * millisecondsInSecond;
    const isRegistered =
      unlock?.token === token && unlock.startedAt === startMs && unlock.endsAt === endMs;
    this.updateSnapshot({
      unlock: isRegistered ? unlock : { token, startedAt: startMs, endsAt: endMs, isLifted: false },
    });
  }

  async lift(token: Token): Promise<void> {
    this.beginAuthorizedCall('lift');
    const { unlock } = this.state.snapshot;
    if (unlock?.token !== token) {
      throw new ScreenTimeError('relockNotRegistered', `token ${token} has no registered relock`);
    }
    this.updateSnapshot({ unlock: { ...unlock, isLifted: true } });
  }

  async endUnlock(): Promise<void> {
    this.throwInjectedFailure('endUnlock');
    this.updateSnapshot({ unlock: null });
  }

  async publishFocusSession(endsAt: Date | null): Promise<void> {
    this.throwInjectedFailure('publishFocusSession');
    this.updateSnapshot({ focusSessionEndsAt: endsAt?.getTime() ?? null });
  }

  async publishSchedules(schedules: PublishedSchedule[]): Promise<void> {
    this.throwInjectedFailure('publishSchedules');
    assertWithinLimits({ ...this.state.snapshot, schedules });
    this.updateSnapshot({ schedules });
  }

  async publishLives(date: DateKey, livesUsed: number, livesTotal: number): Promise<void> {
    this.throwInjectedFailure('publishLives');
    this.updateSnapshot({ lives: { date, livesUsed, livesTotal } });
  }

  async getShieldedCount(): Promise<number> {
    this.throwInjectedFailure('getShieldedCount');
    return this.state.shieldedTokens.length;
  }

  async clearAll(): Promise<void> {
    this.throwInjectedFailure('clearAll');
    this.setState({ snapshot: EMPTY_SNAPSHOT, shieldedTokens: [] });
    this.monitor.setActivities(null);
  }

  onDayEnd(listener: () => void): Unsubscribe {
    return this.dayEnds.subscribe(listener);
  }

  // The methods below control the fake and are not part of `ScreenTime`.

  /** Returns the token of the current grant, or of the next one while access is not granted. */
  getToken(sampleAppId: string): Token {
    return createToken(sampleAppId, this.state.grantNumber);
  }

  isShielded(token: Token): boolean {
    return this.state.shieldedTokens.includes(token);
  }

  getShieldedTokens(): Token[] {
    return [...this.state.shieldedTokens];
  }

  getShieldContent(): ShieldContent {
    return getShieldContent(this.state.snapshot, this.clock.getNow());
  }

  /** Sets the result of every later `presentPicker` call; null cancels the picker. */
  setPickerResult(sampleAppIds: string[] | null): void {
    this.pickerHandler = async () => sampleAppIds;
  }

  setPickerHandler(handler: PickerHandler): void {
    this.pickerHandler = handler;
  }

  setAuthorizationError(code: ScreenTimeErrorCode | null): void {
    this.setState({ authorizationError: code });
  }

  revokeAuthorization(): void {
    const grantNumber = this.state.grantNumber + 1;
    this.setState({ authorizationStatus: 'denied', grantNumber, shieldedTokens: [] });
  }

  /** Makes the next status read `notDetermined`, as it can on a cold start. */
  reportNotDeterminedOnce(): void {
    this.shouldReportNotDetermined = true;
  }

  /** Drops both the primary and the backup callback of the next relock. */
  dropNextRelock(): void {
    this.monitor.shouldDropNextRelock = true;
  }

  dropNextCallback(): void {
    this.monitor.shouldDropNextCallback = true;
  }

  runMonitorCallback(): void {
    // Not `setState`: an extension changes the shields but never the monitored activities.
    this.state = { ...this.state, shieldedTokens: this.computeShields(this.state.snapshot) };
    this.changes.emit();
  }

  /** Rejects the next call of `methodName` with `unknown`. */
  failNextCall(methodName: keyof ScreenTime): void {
    this.failingMethodName = methodName;
  }

  clearFaults(): void {
    this.failingMethodName = null;
    this.shouldReportNotDetermined = false;
    this.monitor.clearFaults();
  }

  removeAppListeners(): void {
    this.dayEnds.removeListeners();
  }

  getState(): ScreenTimeState {
    return this.state;
  }

  setState(changes: Partial<ScreenTimeState>): void {
    this.state = { ...this.state, ...changes };
    this.monitor.setActivities(this.isAuthorized() ? this.state.snapshot : null);
    this.changes.emit();
  }

  private isAuthorized(): boolean {
    return this.state.authorizationStatus === 'approved';
  }

  private updateSnapshot(changes: Partial<LockSnapshot>): void {
    const snapshot = { ...this.state.snapshot, ...changes };
    this.setState({ snapshot, shieldedTokens: this.computeShields(snapshot) });
  }

  private computeShields(snapshot: LockSnapshot): Token[] {
    if (!this.isAuthorized()) return [];
    return this.removeVoidTokens(getShieldedTokens(snapshot, this.clock.getNow()));
  }

  private removeVoidTokens(tokens: Token[]): Token[] {
    return tokens.filter((token) => parseToken(token).grantNumber === this.state.grantNumber);
  }

  private throwInjectedFailure(methodName: keyof ScreenTime): void {
    if (this.failingMethodName !== methodName) return;
    this.failingMethodName = null;
    throw new ScreenTimeError('unknown', `Injected failure in ${methodName}`);
  }

  private beginAuthorizedCall(methodName: keyof ScreenTime): void {
    this.throwInjectedFailure(methodName);
    if (this.isAuthorized()) return;
    throw new ScreenTimeError(
      'unauthorized',
      `${methodName} requires authorizationStatus approved; it is ${this.state.authorizationStatus}`,
    );
  }
}
