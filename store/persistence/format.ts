import type { CollectionName, Collections } from '@/domain/records';

import { COLLECTION_VALIDATORS } from './collectionValidators';
import { StorageError } from './storageError';
import { isObject, parseJson } from './validators';

const STORAGE_VERSION = 1;

export const KEY_PREFIX = 'thrice.';
export const COLLECTION_NAMES = Object.keys(COLLECTION_VALIDATORS) as CollectionName[];

export function getStorageKey(name: CollectionName): string {
  return KEY_PREFIX + name;
}

export function serializeCollection(data: Collections[CollectionName]): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Returns null when `text` is malformed. Throws when a newer version of the app wrote it. */
export function parseCollection<Name extends CollectionName>(
  name: Name,
  text: string,
): Collections[Name] | null {
  const envelope = parseJson(text);
  if (!isObject(envelope)) return null;
  const { version, data } = envelope;
  if (typeof version === 'number' && version > STORAGE_VERSION) {
    throw new StorageError(
      'newerVersion',
      `${name} must have version ${STORAGE_VERSION} or lower; received ${version}`,
    );
  }
  const isValid = version === STORAGE_VERSION && COLLECTION_VALIDATORS[name](data);
  return isValid ? (data as Collections[Name]) : null;
}
