import type { Tokens } from '@throughline/domain/accounts';
import { toLocalCalendarDate } from '@throughline/domain/dates';
import type { EntityName } from '@throughline/domain/entities';
import { RETURN_EVENTS_PREFERENCE, type ServerEvent, type WriteEnvelope } from '@throughline/domain/events';
import type { AxiosRequestConfig } from 'axios';
import { clamp } from 'es-toolkit';
import { ApiClient } from '../api/ApiClient';
import { createSerialTask } from '../api/singleFlight';
import type { SubscriptionService } from '../api/subscriptionService';
import type { AppStore } from '../store';
import { clearCache, receiveEvents } from '../store/actions';
import { setPreferences } from '../store/preferencesSlice';
import { selectTables } from '../store/selectors';
import { updateSession } from '../store/sessionSlice';
import { getErrorMessage, StorageError } from '../utils/errorMessages';
import { Cache } from './Cache';
import { Connection } from './Connection';
import { describeConflict } from './messages';
import { QueryManager } from './QueryManager';
import type { SessionContext, SyncDependencies } from './sessionContext';
import { deleteEntries, PREFERENCE_PREFIX, readEntries, writeEntry } from './storage';
import { WriteQueue } from './WriteQueue';
import { createWrites, type Writes } from './writes';

/** Loaded in full for the whole session, because most screens name or total them. */
const REFERENCE_ENTITIES: readonly EntityName[] = [
  'member',
  'org_unit',
  'custom_field',
  'initiative',
  'decision',
  'overwrite_notice',
];
const DATE_CHECK_INTERVAL_MS = 5000;

/** The requests, queries, write queue, cache and socket of one sign-in. */
export class Session {
  readonly api: ApiClient;
  readonly queries: QueryManager;
  readonly queue: WriteQueue;
  readonly writes: Writes;
  private readonly context: SessionContext;
  private readonly cache: Cache;
  private readonly connection: Connection;
  private readonly subscriptionService: SubscriptionService;
  private readonly abortController = new AbortController();
  private readonly shownNoticeIds = new Set<string>();

  constructor(dependencies: SyncDependencies, store: AppStore, tokens: Tokens, onRefreshRefused: () => void) {
    const { signal } = this.abortController;
    const getServerTime = (): number =>
      dependencies.clock.now().getTime() + (store.getState().session.account?.clockOffsetMs ?? 0);
    this.api = new ApiClient({
      http: dependencies.http,
      tokens,
      signal,
      getServerTime,
      saveTokens: dependencies.tokenStorage.saveTokens,
      onReachabilityChange: (isOnline) => this.setOnline(isOnline),
      onRefreshRefused,
    });
    this.context = {
      ...dependencies,
      api: this.api,
      signal,
      getServerTime,
      getState: store.getState,
      dispatch: (action) => signal.aborted || store.dispatch(action),
      showMessage: (text, tone) => signal.aborted || dependencies.showMessage(text, tone),
      receiveEvents: (events, commandId) => this.receiveEvents(events, commandId),
      resumeConnection: () => this.resumeConnection(),
      synchronizeState: () => this.synchronizeState(),
    };
    this.subscriptionService = dependencies.createSubscriptionService(this.api);
    this.queries = new QueryManager(this.context);
    this.cache = new Cache(this.context, (key) => this.queries.isSubscribed(key));
    this.queue = new WriteQueue(this.context, this.cache);
    this.writes = createWrites((input) => this.queue.enqueueCommand(input), dependencies.generateId);
    this.connection = new Connection(this.context);

    const unsubscribeFromStore = store.subscribe(this.cache.scheduleSave);
    const dateTimer = setInterval(
      () => this.updateCurrentDate() && this.synchronizeState(),
      DATE_CHECK_INTERVAL_MS,
    );
    signal.addEventListener('abort', () => {
      unsubscribeFromStore();
      clearInterval(dateTimer);
    });
  }

  /** Loads what the device has stored. An unreadable part does not keep the app from starting. */
  async restoreState(): Promise<void> {
    const { storage, dispatch } = this.context;
    this.updateCurrentDate();
    await Promise.allSettled([
      this.cache.restoreState(),
      this.queue.restoreCommands(),
      readEntries(storage, PREFERENCE_PREFIX).then((entries) =>
        dispatch(setPreferences(Object.fromEntries(entries))),
      ),
    ]);
    for (const entityName of REFERENCE_ENTITIES) this.queries.subscribeToQuery({ entityName, filter: {} });
    this.connection.setEnabled(true);
  }

  /** Never rejects: a failure shows as the offline banner and as the error state of each query. */
  async synchronizeState(): Promise<void> {
    if (!(await this.resumeConnection())) return;
    await this.queries.reloadQueries();
    this.showOverwriteNotices();
  }

  /** Sends an online-only write, bypassing the queue, and applies its events. */
  async sendOnlineWrite<Result>(request: AxiosRequestConfig): Promise<Result> {
    const headers = { ...request.headers, Prefer: RETURN_EVENTS_PREFERENCE };
    const { data } = await this.api.sendRequest<WriteEnvelope<Result>>({ data: {}, ...request, headers });
    this.receiveEvents(data.events);
    return data.result;
  }

  /** Null deletes the preference. */
  setPreference(name: string, value: unknown): void {
    const { storage, dispatch, showMessage, signal } = this.context;
    if (signal.aborted) return;
    const key = PREFERENCE_PREFIX + name;
    dispatch(setPreferences({ [name]: value }));
    (value === null ? storage.multiRemove([key]) : writeEntry(storage, key, value)).catch(() =>
      showMessage(getErrorMessage(new StorageError()), 'error'),
    );
  }

  setForeground(isForeground: boolean): void {
    this.connection.setEnabled(isForeground);
    this.updateCurrentDate();
    void (isForeground ? this.synchronizeState() : this.cache.saveState());
  }

  setNetworkReachable(isReachable: boolean): void {
    if (!isReachable) this.connection.resetSocket();
    if (isReachable !== this.context.getState().session.isOnline) void this.synchronizeState();
  }

  /** Aborts every request. Resolves when nothing of this session writes to the device any more. */
  async closeSession(): Promise<void> {
    this.abortController.abort();
    await Promise.all([this.queue.closeQueue(), this.cache.waitUntilIdle()]);
  }

  async resumeConnection(): Promise<boolean> {
    await Promise.allSettled([this.reloadAccount()]);
    if (this.context.signal.aborted || !this.context.getState().session.account?.member) return false;
    this.connection.connectSocket();
    void this.queue.sendCommands();
    return true;
  }

  private readonly reloadAccount = createSerialTask(() => this.loadAccount());

  private async loadAccount(): Promise<void> {
    const { clock, storage, dispatch, getState, fileStore, signal } = this.context;
    const requestTime = clock.now().getTime();
    const [{ server_time: serverTime, ...account }, plan] = await Promise.all([
      this.api.fetchAccount(),
      this.subscriptionService.getPlan(),
    ]);
    if (signal.aborted) return;
    const { member: previousMember, clockOffsetMs: previousOffsetMs = 0 } = getState().session.account ?? {};
    // The server read its clock at some time during the request, so a slow response only bounds the offset.
    const serverMs = Date.parse(serverTime);
    const clockOffsetMs = clamp(previousOffsetMs, serverMs - clock.now().getTime(), serverMs - requestTime);
    dispatch(
      updateSession({
        account: {
          ...account,
          organisation: account.organisation && { ...account.organisation, plan },
          clockOffsetMs,
        },
      }),
    );
    if (previousMember && previousMember.id !== account.member?.id) {
      dispatch(clearCache());
      await Promise.all([
        this.cache.deleteState(),
        deleteEntries(storage, PREFERENCE_PREFIX),
        fileStore.deleteCachedFiles(),
      ]);
    }
  }

  private receiveEvents(events: ServerEvent[], commandId?: string): void {
    const memberId = this.context.getState().session.account?.member?.id;
    this.context.dispatch(receiveEvents({ events: memberId ? events : [], commandId }));
    this.queries.invalidateQueries(events);
    this.showOverwriteNotices();
    if (
      events.some(
        ({ name, payload }) =>
          name === 'resync' || name === 'organisation.changed' || payload?.id === memberId,
      )
    ) {
      void this.synchronizeState();
    }
  }

  private showOverwriteNotices(): void {
    const tables = selectTables(this.context.getState());
    const notices = Object.values(tables.overwrite_notice).filter(({ id }) => !this.shownNoticeIds.has(id));
    if (notices.length === 0) return;
    const lines = notices.map((notice) =>
      describeConflict(
        notice.entity_title,
        notice.overwritten_fields,
        tables.member[notice.overwritten_by]?.display_name,
      ),
    );
    this.context.showMessage(lines.join('\n'), 'info');
    for (const { id } of notices) {
      this.shownNoticeIds.add(id);
      void this.writes.deleteRecord('overwrite_notice', id, { isBackground: true });
    }
  }

  private setOnline(isOnline: boolean): void {
    if (isOnline !== this.context.getState().session.isOnline)
      this.context.dispatch(updateSession({ isOnline }));
  }

  /** Returns whether the date changed. */
  private updateCurrentDate(): boolean {
    const currentDate = toLocalCalendarDate(this.context.clock.now());
    const hasChanged = currentDate !== this.context.getState().session.currentDate;
    if (hasChanged) this.context.dispatch(updateSession({ currentDate }));
    return hasChanged;
  }
}
