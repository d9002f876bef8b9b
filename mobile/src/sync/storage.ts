import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Everything under this prefix belongs to one user and is erased at sign-out. */
export const USER_PREFIX = 'user/';
export const OWNER_PREFIX = `${USER_PREFIX}id/`;
export const CACHE_PREFIX = `${USER_PREFIX}cache/`;
export const QUEUE_PREFIX = `${USER_PREFIX}queue/`;
export const PREFERENCE_PREFIX = `${USER_PREFIX}preference/`;
/** Session ids whose sign-out has not reached the server. */
export const REVOCATION_PREFIX = 'revocation/';

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Reads the JSON values under `prefix`, keyed by the rest of the key. A corrupt value is null. */
export async function readEntries(storage: KeyValueStorage, prefix: string): Promise<[string, unknown][]> {
  const keys = await listKeys(storage, prefix);
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return entries.map(([key, text]) => [key.slice(prefix.length), attempt(() => JSON.parse(text ?? ''))[1]]);
}

export function writeEntry(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.multiSet([[key, JSON.stringify(value)]]);
}

export async function deleteEntries(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}
