import { nanoid } from '@reduxjs/toolkit';

import type { CollectionName, Collections } from '@/domain/records';
import type { KeyValueStorage } from '@/services/storage';

import {
  COLLECTION_NAMES,
  getStorageKey,
  KEY_PREFIX,
  parseCollection,
  serializeCollection,
  type StoredValue,
} from './format';
import { StorageError } from './storageError';

const RESET_MARKER_KEY = `${KEY_PREFIX}resetPending`;

/** Reads and writes the collections, and tracks which values the storage already holds. */
export class Repository {
  private readonly storedValues = new Map<CollectionName, StoredValue | undefined>();

  constructor(private readonly storage: KeyValueStorage) {}

  /**
   * Returns the collections that are present and valid. A malformed one moves to a backup key, but
   * only after every key was read and none had a newer version.
   */
  async loadCollections(): Promise<Partial<Collections>> {
    const items = await Promise.all(
      COLLECTION_NAMES.map(async (name) => ({
        name,
        text: await this.storage.getItem(getStorageKey(name)),
      })),
    );
    this.storedValues.clear();
    const loaded: Partial<Collections> = {};
    const malformedItems: { name: CollectionName; text: string }[] = [];
    for (const { name, text } of items) {
      if (text === null) continue;
      const data = parseCollection(name, text);
      if (data === null) {
        malformedItems.push({ name, text });
      } else {
        Object.assign(loaded, { [name]: data });
        this.storedValues.set(name, { data, text });
      }
    }

    for (const { name, text } of malformedItems) {
      await this.writeItem(`${KEY_PREFIX}backup.${name}.${nanoid()}`, text);
      await this.storage.removeItem(getStorageKey(name));
    }
    return loaded;
  }

  /** Reports whether any collection was loaded, or a write of one was attempted. */
  hasCollections(): boolean {
    return this.storedValues.size > 0;
  }

  /** Writes each given collection that differs from the stored one; stops at the first failure. */
  async saveCollections(collections: Partial<Collections>): Promise<void> {
    for (const name of COLLECTION_NAMES) {
      const data = collections[name];
      const storedValue = this.storedValues.get(name);
      if (data === undefined || data === storedValue?.data) continue;
      const text = serializeCollection(data, storedValue);
      // AsyncStorage keeps a rejected value in memory and flushes it with a later write, so after
      // a failure the stored value is unknown and the next save must replace it.
      this.storedValues.set(name, undefined);
      await this.writeItem(getStorageKey(name), text);
      this.storedValues.set(name, { data, text });
    }
  }

  /** The commit point of a reset: removing several keys is not atomic, so a launch resumes it. */
  async markResetPending(): Promise<void> {
    try {
      await this.writeItem(RESET_MARKER_KEY, 'true');
    } catch (error) {
      // A rejected marker that is flushed later would erase the data at the next launch.
      await this.storage.removeItem(RESET_MARKER_KEY).catch(() => undefined);
      throw error;
    }
  }

  async isResetPending(): Promise<boolean> {
    return (await this.storage.getItem(RESET_MARKER_KEY)) !== null;
  }

  /** Removes every key of the app, the reset marker last. */
  async removeAllKeys(): Promise<void> {
    for (const key of await this.storage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX) && key !== RESET_MARKER_KEY) {
        await this.storage.removeItem(key);
      }
    }
    await this.storage.removeItem(RESET_MARKER_KEY);
  }

  private async writeItem(key: string, text: string): Promise<void> {
    try {
      await this.storage.setItem(key, text);
    } catch (error) {
      throw new StorageError('writeFailed', `Failed to write key ${key}`, error);
    }
  }
}
