import type { ServerEvent } from '@throughline/domain/events';
import { receiveQueryResult } from '../store/actions';
import { failQuery } from '../store/queriesSlice';
import { getErrorMessage } from '../utils/errorMessages';
import { createDelayedCall } from './delayedCall';
import { loadScope } from './loadScope';
import { getQueryKey, isInvalidatedByEvent, type Query, toQueryParams } from './queries';
import type { SessionContext } from './sessionContext';

const INVALIDATION_DELAY_MS = 1500;

interface Subscription {
  query: Query;
  subscriberCount: number;
  pageCount: number;
  /** The last scheduled load. Loads of one query run in sequence. */
  lastLoad: Promise<void>;
  /** A reload is scheduled and has not started, so a further request for one can share it. */
  isReloadScheduled: boolean;
}

/** Loads the queries that open screens subscribe to. */
export class QueryManager {
  private readonly context: SessionContext;
  private readonly subscriptions = new Map<string, Subscription>();
  private readonly recentEvents: ServerEvent[] = [];
  private readonly scheduleInvalidation: () => void;

  constructor(context: SessionContext) {
    this.context = context;
    this.scheduleInvalidation = createDelayedCall(INVALIDATION_DELAY_MS, context.signal, () => {
      const events = this.recentEvents.splice(0);
      void this.reloadQueries((query) => events.some((event) => isInvalidatedByEvent(query, event)));
    });
  }

  /** The first subscriber starts a load. Returns the function that unsubscribes. */
  subscribeToQuery(query: Query): () => void {
    const key = getQueryKey(query);
    const subscription = this.subscriptions.get(key) ?? {
      query,
      subscriberCount: 0,
      pageCount: 1,
      lastLoad: Promise.resolve(),
      isReloadScheduled: false,
    };
    this.subscriptions.set(key, subscription);
    if (++subscription.subscriberCount === 1) void this.reloadSubscription(subscription);
    return () => {
      subscription.subscriberCount--;
    };
  }

  /** Reloads the subscribed queries. A failure is stored with its query. */
  async reloadQueries(isAffected: (query: Query) => boolean = () => true): Promise<void> {
    const subscriptions = [...this.subscriptions.values()].filter(
      ({ query, subscriberCount }) => subscriberCount > 0 && isAffected(query),
    );
    await Promise.all(subscriptions.map((subscription) => this.reloadSubscription(subscription)));
  }

  async loadNextPage(key: string): Promise<void> {
    const subscription = this.subscriptions.get(key);
    const getCursor = (): string | undefined =>
      this.context.getState().queries.results[key]?.nextPage?.cursor;
    const requestedPageCount = (subscription?.pageCount ?? 0) + 1;
    if (!subscription || !getCursor()) return;
    await this.scheduleLoad(subscription, async () => {
      const { query } = subscription;
      const cursor = getCursor();
      if ('path' in query || !query.pageSize || !cursor || subscription.pageCount >= requestedPageCount)
        return;
      await loadScope(this.context, query, query.pageSize, cursor);
      subscription.pageCount = requestedPageCount;
    });
  }

  /** Schedules a reload of the queries whose `refetchOn` matches one of `events`. */
  invalidateQueries(events: readonly ServerEvent[]): void {
    this.recentEvents.push(...events);
    this.scheduleInvalidation();
  }

  isSubscribed(key: string): boolean {
    return Boolean(this.subscriptions.get(key)?.subscriberCount);
  }

  private reloadSubscription(subscription: Subscription): Promise<void> {
    if (subscription.isReloadScheduled) return subscription.lastLoad;
    subscription.isReloadScheduled = true;
    return this.scheduleLoad(subscription, async () => {
      subscription.isReloadScheduled = false;
      const { context } = this;
      const { query, pageCount } = subscription;
      if (!context.getState().session.account?.member) return;
      if (!('path' in query)) return loadScope(context, query, (query.pageSize ?? Infinity) * pageCount);
      const data = await context.api.fetchJson(query.path, toQueryParams(query.params));
      context.dispatch(
        receiveQueryResult({
          state: { key: getQueryKey(query), query, loadedAt: context.getServerTime(), data },
        }),
      );
    });
  }

  private scheduleLoad(subscription: Subscription, load: () => Promise<void>): Promise<void> {
    subscription.lastLoad = subscription.lastLoad.then(load).catch((error: unknown) => {
      this.context.dispatch(
        failQuery({ key: getQueryKey(subscription.query), message: getErrorMessage(error) }),
      );
    });
    return subscription.lastLoad;
  }
}
