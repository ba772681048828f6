import { getCommonPrefixLength } from '@/domain/commonPrefix';
import type { CollectionName, Collections } from '@/domain/records';

import { COLLECTION_VALIDATORS } from './collectionValidators';
import { StorageError } from './storageError';
import { isObject, parseJson } from './validators';

const STORAGE_VERSION = 1;
const ENVELOPE_START = `{"version":${STORAGE_VERSION},"data":`;
const ENVELOPE_END = '}';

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

export function serializeCollection(data: CollectionData, previous?: StoredValue): string {
  const patchedText = previous && patchStoredText(previous, data);
  return patchedText ?? ENVELOPE_START + JSON.stringify(data) + ENVELOPE_END;
}

/**
 * History changes at its end, and serializing years of it would dominate an action, so this keeps
 * the text of the leading records that `data` shares with `previous`. Returns null when there are
 * none, or when the stored text is not in the form that `serializeCollection` writes.
 */
function patchStoredText(previous: StoredValue, data: CollectionData): string | null {
  if (!Array.isArray(previous.data) || !Array.isArray(data)) return null;
  const sharedCount = getCommonPrefixLength(previous.data, data);
  if (sharedCount === 0) return null;

  // Both suffixes start with the last shared record, so the prefix needs no comma added or removed.
  const previousSuffix = serializeSuffix(previous.data, sharedCount - 1);
  const { text } = previous;
  if (!text.startsWith(ENVELOPE_START) || !text.endsWith(previousSuffix)) return null;
  return text.slice(0, -previousSuffix.length) + serializeSuffix(data, sharedCount - 1);
}

/** Returns the stored text from the record at `startIndex` through the end of the envelope. */
function serializeSuffix(records: unknown[], startIndex: number): string {
  return JSON.stringify(records.slice(startIndex)).slice('['.length) + ENVELOPE_END;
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
