import { FakeClock } from '../clock.fake';

const TIMER_RESOLUTION_MS = 20;

/** A fake clock that also runs in real time, so `advance` and `setTime` change its offset. */
export class RealTimeClock extends FakeClock {
  private readonly createdAtMs = Date.now();

  constructor(initialTime: Date) {
    super(initialTime);
    setInterval(() => this.runTimers(0), TIMER_RESOLUTION_MS);
  }

  override getNow(): Date {
    return new Date(super.getNow().getTime() + Date.now() - this.createdAtMs);
  }

  override getMonotonicMs(): number {
    return super.getMonotonicMs() + performance.now();
  }
}
