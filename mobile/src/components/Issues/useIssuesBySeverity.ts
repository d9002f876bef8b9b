import type { Filter, Issue, IssueSeverity } from '@throughline/domain/entities';
import { type Scope, useScope } from '../../hooks/useQueries';

const PAGE_SIZE = 30;

function useSeverityScope(filter: Filter<'issue'>, severity: IssueSeverity): Scope<Issue> {
  const isIncluded = !filter.severity || filter.severity === severity;
  return useScope('issue', { ...filter, severity: isIncluded ? severity : [] }, { pageSize: PAGE_SIZE });
}

/**
 * Loads the matching issues, the most severe first. The server lists by date, so each severity is paginated
 * separately, and is withheld until the higher ones are complete.
 */
export function useIssuesBySeverity(filter: Filter<'issue'>): Scope<Issue> {
  const scopes = [
    useSeverityScope(filter, 'critical'),
    useSeverityScope(filter, 'high'),
    useSeverityScope(filter, 'medium'),
    useSeverityScope(filter, 'low'),
  ];
  const incompleteScope = scopes.find((scope) => scope.hasNextPage);
  const visibleScopes = incompleteScope ? scopes.slice(0, scopes.indexOf(incompleteScope) + 1) : scopes;
  return {
    records: visibleScopes.flatMap((scope) => scope.records),
    isLoading: scopes.some((scope) => scope.isLoading),
    errorMessage: scopes.find((scope) => scope.errorMessage)?.errorMessage,
    hasNextPage: Boolean(incompleteScope),
    loadNextPage: () => incompleteScope?.loadNextPage(),
  };
}
