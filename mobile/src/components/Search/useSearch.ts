import { useIsFocused } from '@react-navigation/native';
import type { Page } from '@throughline/domain/events';
import type { SearchEntityType, SearchResult } from '@throughline/domain/search';
import { useEffect, useState } from 'react';
import { useIsOnline, useSession } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';

const DEBOUNCE_DELAY_MS = 250;

interface SearchResponse {
  query: string;
  entityType: SearchEntityType | null;
  page?: Page<SearchResult>;
  errorMessage?: string;
}

/**
 * Searches while `query` is not empty, and again on focus and reconnect. The previous response stays until the
 * next one arrives. Responses are component state, so typed queries never enter the offline cache.
 */
export function useSearch(
  query: string,
  entityType: SearchEntityType | null,
  limit: number,
): { response: SearchResponse | null; retrySearch(): void } {
  const { api } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [response, setResponse] = useState<SearchResponse | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  if (response && (!query || response.entityType !== entityType)) setResponse(null);

  useEffect(() => {
    if (!query || !isFocused || !isOnline) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await api
        .fetchJson<Page<SearchResult>>('/search', { q: query, entity_type: entityType, limit })
        .then(
          (page) => ({ page }),
          (error: unknown) => ({ errorMessage: getErrorMessage(error) }),
        );
      if (isCurrent) setResponse({ query, entityType, ...result });
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, query, entityType, limit, isFocused, isOnline, retryCount]);

  return {
    response,
    retrySearch() {
      setResponse(null);
      setRetryCount(retryCount + 1);
    },
  };
}
