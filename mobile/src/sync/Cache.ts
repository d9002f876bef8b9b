import { type AnyEntity, ENTITY_NAMES } from '@throughline/domain/entities';
import { restoreCache } from '../store/actions';
import type { QueryState } from '../store/queriesSlice';
import type { AccountState } from '../store/sessionSlice';
import { hasSameItems } from '../utils/hasSameItems';
import { selectCacheEntries } from './cacheEntries';
import { createDelayedCall } from './delayedCall';
import type { SessionContext } from './sessionContext';
import { CACHE_PREFIX, deleteEntries, readEntries } from './storage';

/** Increment when a cached shape changes. A cache in another format is discarded and loaded again. */
const CACHE_FORMAT_VERSION = 1;
const SAVE_DELAY_MS = 500;

interface CacheEntry {
  formatVersion: number;
  items: object[];
}

function isReadableEntry(entry: [string, unknown]): entry is [string, CacheEntry] {
  const value = entry[1] as CacheEntry | null;
  return value?.formatVersion === CACHE_FORMAT_VERSION && Array.isArray(value.items);
}

/** Keeps the confirmed state on the device for offline reads. A storage failure costs only those reads. */
export class Cache {
  readonly scheduleSave: () => void;
  private readonly context: SessionContext;
  private readonly isSubscribed: (key: string) => boolean;
  private storedEntries = new Map<string, object[]>();
  private readonly saveListeners: (() => void)[] = [];
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(context: SessionContext, isSubscribed: (key: string) => boolean) {
    this.context = context;
    this.isSubscribed = isSubscribed;
    this.scheduleSave = createDelayedCall(SAVE_DELAY_MS, context.signal, () => void this.saveState());
  }

  restoreState(): Promise<void> {
    return this.runOperation(async () => {
      const entries = await readEntries(this.context.storage, CACHE_PREFIX).catch(() => null);
      // A partial cache would present incomplete lists as complete.
      if (!entries?.every(isReadableEntry)) return deleteEntries(this.context.storage, CACHE_PREFIX);
      this.storedEntries = new Map(entries.map(([key, { items }]) => [key, items]));
      const listItems = <Item>(prefix: string): Item[] =>
        entries.flatMap(([key, { items }]) => (key.startsWith(prefix) ? (items as Item[]) : []));
      this.context.dispatch(
        restoreCache({
          account: listItems<AccountState>('account')[0] ?? null,
          queries: listItems<QueryState>('query/'),
          records: Object.fromEntries(
            ENTITY_NAMES.map((entityName) => [entityName, listItems<AnyEntity>(`${entityName}/`)]),
          ),
        }),
      );
    });
  }

  /** Writes the entries that changed since the last save. */
  saveState(): Promise<void> {
    const listeners = this.saveListeners.splice(0);
    return this.runOperation(async () => {
      const { storage, getState } = this.context;
      const entries = selectCacheEntries(getState(), this.isSubscribed);
      const obsoleteKeys = [...this.storedEntries.keys()].filter((key) => !entries.has(key));
      const changedEntries = [...entries].filter(
        ([key, items]) => !hasSameItems(items, this.storedEntries.get(key)),
      );
      if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys.map((key) => CACHE_PREFIX + key));
      for (const key of obsoleteKeys) this.storedEntries.delete(key);
      if (changedEntries.length > 0) {
        await storage.multiSet(
          changedEntries.map(([key, items]) => [
            CACHE_PREFIX + key,
            JSON.stringify({ formatVersion: CACHE_FORMAT_VERSION, items }),
          ]),
        );
      }
      this.storedEntries = entries;
    }).then(() => listeners.forEach((listener) => listener()));
  }

  waitUntilSaved(): Promise<void> {
    return new Promise((resolve) => this.saveListeners.push(resolve));
  }

  deleteState(): Promise<void> {
    return this.runOperation(() => {
      this.storedEntries = new Map();
      return deleteEntries(this.context.storage, CACHE_PREFIX);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.lastOperation;
  }

  private runOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation
      .then(() => (this.context.signal.aborted ? undefined : operation()))
      .catch((error: unknown) => console.warn('cache operation failed', error));
    return this.lastOperation;
  }
}
