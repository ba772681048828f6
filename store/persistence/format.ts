import { getCommonPrefixLength } from '@/domain/commonPrefix';
import type { CollectionName, Collections } from '@/domain/records';

import { COLLECTION_VALIDATORS } from './collectionValidators';
import { StorageError } from './storageError';
import { isObject, parseJson } from './validators';

const STORAGE_VERSION = 1;
const ENVELOPE_START = `{"version":${STORAGE_VERSION},"data":`;

export const KEY_PREFIX = 'thrice.';
export const COLLECTION_NAMES = Object.keys(COLLECTION_VALIDATORS) as CollectionName[];

type CollectionData = Collections[CollectionName];

export interface StoredValue {
  data: CollectionData;
  text: string;
}

export function getStorageKey(name: CollectionName): string {
  return KEY_PREFIX + name;
}

/**
 * History changes only at its end, and serializing years of it would dominate an action. The text
 * of the leading records that `data` shares with `previous` is therefore reused.
 */
export function serializeCollection(data: CollectionData, previous?: StoredValue): string {
  if (previous && Array.isArray(previous.data) && Array.isArray(data)) {
    const lastSharedIndex = getCommonPrefixLength(previous.data, data) - 1;
    const serializeTail = (records: unknown[]): string =>
      `${JSON.stringify(records.slice(lastSharedIndex)).slice('['.length)}}`;
    const previousTail = serializeTail(previous.data);
    const { text } = previous;
    if (lastSharedIndex >= 0 && text.startsWith(ENVELOPE_START) && text.endsWith(previousTail)) {
      return text.slice(0, -previousTail.length) + serializeTail(data);
    }
  }
  return `${ENVELOPE_START}${JSON.stringify(data)}}`;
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
