import { MAX_PAGE_SIZE } from '@throughline/domain/limits';
import { SEARCH_ENTITY_TYPES, type SearchEntityType } from '@throughline/domain/search';
import { type ReactNode, useState } from 'react';
import { useIsOnline } from '../../hooks/useSession';
import { Button, Chip, EmptyState, FilterBar, GroupItem, Section, Skeleton, Stack } from '../Common';
import { List } from '../Layout';
import { SearchResultRow } from './SearchResultRow';
import { useSearch } from './useSearch';

/** The results shown per type until the user selects one type. */
const GROUP_SIZE = 5;
/** The server interleaves the types, so the first page shows whether each has more than GROUP_SIZE. */
const PAGE_SIZE = 50;

const TYPE_LABELS: Record<SearchEntityType, string> = {
  decision: 'Decisions',
  initiative: 'Initiatives',
  task: 'Tasks',
  issue: 'Issues',
};

/** An empty `query` shows what can be searched. */
export function SearchResults({ query }: { query: string }): ReactNode {
  const isOnline = useIsOnline();
  const [selectedType, setSelectedType] = useState<SearchEntityType | null>(null);
  const [pagination, setPagination] = useState({ query, limit: PAGE_SIZE });
  const limit = selectedType && pagination.query === query ? pagination.limit : PAGE_SIZE;
  const { response, retrySearch } = useSearch(query, selectedType, limit);
  const results = (isOnline || response?.query === query ? response?.page?.items : null) ?? [];

  const rows = SEARCH_ENTITY_TYPES.flatMap((type) => {
    const matches = results.filter((result) => result.entity_type === type);
    const group = selectedType ? matches : matches.slice(0, GROUP_SIZE);
    return group.map((result, index) => ({
      result,
      type,
      isFirst: index === 0,
      isLast: index === group.length - 1,
      isTruncated: group.length < matches.length,
    }));
  });

  function loadNextPage(): void {
    if (selectedType && response?.page?.next_cursor)
      setPagination({ query, limit: Math.min(results.length + PAGE_SIZE, MAX_PAGE_SIZE) });
  }

  function renderEmptyState(): ReactNode {
    if (!isOnline) {
      const message = 'Your results will appear as soon as you are back online.';
      return <EmptyState icon="cloud-off-outline" title="Search needs a connection" message={message} />;
    }
    if (!query) {
      const message = 'Find decisions, initiatives, tasks and issues by words in their title or description.';
      return <EmptyState icon="magnify" title="Search your organisation" message={message} />;
    }
    if (response?.query !== query) return <Skeleton />;
    if (response.errorMessage) {
      return (
        <EmptyState icon="cloud-off-outline" title="Could not search" message={response.errorMessage}>
          <Button label="Try again" variant="outline" onPress={retrySearch} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="text-search"
        title={`No ${selectedType ? TYPE_LABELS[selectedType].toLowerCase() : 'results'} for “${query}”`}
        message="Check the spelling, or try fewer words."
      />
    );
  }

  return (
    <List
      data={rows}
      gap={0}
      refreshControl={undefined}
      keyboardDismissMode="on-drag"
      keyExtractor={({ result }) => result.id}
      onEndReached={loadNextPage}
      emptyState={renderEmptyState()}
      header={
        <FilterBar>
          {SEARCH_ENTITY_TYPES.map((type) => (
            <Chip
              key={type}
              role="checkbox"
              label={TYPE_LABELS[type]}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type === selectedType ? null : type)}
            />
          ))}
        </FilterBar>
      }
      renderItem={({ item: { result, type, isFirst, isLast, isTruncated } }) => (
        <Stack style={isLast && !isTruncated && { paddingBottom: 16 }}>
          {isFirst && <Section title={TYPE_LABELS[type]} />}
          <GroupItem isFirst={isFirst} isLast={isLast}>
            <SearchResultRow result={result} />
          </GroupItem>
          {isLast && isTruncated && (
            <Button
              label={`Show all ${TYPE_LABELS[type].toLowerCase()}`}
              variant="text"
              isCompact
              onPress={() => setSelectedType(type)}
            />
          )}
        </Stack>
      )}
    />
  );
}
