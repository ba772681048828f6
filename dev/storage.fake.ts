import type { KeyValueStorage } from '@/services/storage';

import { Emitter } from './emitter';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The number of successful `setItem` and `removeItem` calls. */
  writeCount = 0;
  shouldFailNextWrite = false;
  shouldFailNextRead = false;

  private failingReadKey: string | undefined = undefined;
  private maxWriteCount = Infinity;
  private readonly changes = new Emitter();

  /** Subscribes to writes and to consumed faults. */
  readonly onChange = this.changes.subscribe;

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailNextRead && (this.failingReadKey ?? key) === key) {
      this.shouldFailNextRead = false;
      this.changes.emit();
      throw new Error(`Injected read failure for key ${key}`);
    }
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beginWrite(key);
    this.values.set(key, value);
    this.changes.emit();
  }

  async removeItem(key: string): Promise<void> {
    this.beginWrite(key);
    this.values.delete(key);
    this.changes.emit();
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.values.keys()];
  }

  failNextWrite(): void {
    this.shouldFailNextWrite = true;
  }

  /** Allows `successfulWriteCount` more writes, then rejects every write until `clearFaults`. */
  failWritesAfter(successfulWriteCount: number): void {
    this.maxWriteCount = this.writeCount + successfulWriteCount;
  }

  /** Rejects the next `getItem` of `key`, or of any key when `key` is omitted. */
  failNextRead(key?: string): void {
    this.shouldFailNextRead = true;
    this.failingReadKey = key;
  }

  clearFaults(): void {
    this.shouldFailNextWrite = false;
    this.shouldFailNextRead = false;
    this.maxWriteCount = Infinity;
  }

  private beginWrite(key: string): void {
    if (this.shouldFailNextWrite || this.writeCount >= this.maxWriteCount) {
      this.shouldFailNextWrite = false;
      this.changes.emit();
      throw new Error(`Injected write failure for key ${key}`);
    }
    this.writeCount += 1;
  }
}
