import type { FakeServices } from '../fakeServices';

/** The one-time faults that the preview can inject. Each is cleared when it occurs. */
export interface Faults {
  shouldDropNextRelock: boolean;
  shouldFailNextWrite: boolean;
  shouldFailNextRead: boolean;
}

export function getFaults({ screenTime, storage }: FakeServices): Faults {
  return {
    shouldDropNextRelock: screenTime.monitor.shouldDropNextRelock,
    shouldFailNextWrite: storage.shouldFailNextWrite,
    shouldFailNextRead: storage.shouldFailNextRead,
  };
}

export function setFaults({ screenTime, storage }: FakeServices, faults: Faults): void {
  screenTime.monitor.shouldDropNextRelock = faults.shouldDropNextRelock;
  storage.shouldFailNextWrite = faults.shouldFailNextWrite;
  storage.shouldFailNextRead = faults.shouldFailNextRead;
}
