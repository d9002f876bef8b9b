import type { EntityName } from '@throughline/domain/entities';
import { type ReactNode, useState } from 'react';
import { Chip, EmptyState, FilterBar, GroupItem } from '../Common';
import { List } from '../Layout';
import { ActivityRow } from './ActivityRow';
import { useActivityEvents } from './useActivityEvents';

const PAGE_SIZE = 40;

interface Category {
  label: string;
  entityNames: EntityName[];
}

/** Leaves out time entries, which outnumber every other kind of event. */
const DEFAULT_CATEGORY: Category = {
  label: 'All except hours',
  entityNames: ['initiative', 'milestone', 'task', 'indicator', 'measurement', 'issue'],
};
const CATEGORIES: Category[] = [
  DEFAULT_CATEGORY,
  { label: 'Hours', entityNames: ['time_entry'] },
  { label: 'Plan', entityNames: ['initiative', 'milestone'] },
  { label: 'Tasks', entityNames: ['task'] },
  { label: 'Indicators', entityNames: ['indicator', 'measurement'] },
  { label: 'Issues', entityNames: ['issue'] },
];

/** The history of an initiative and of everything in it, as the virtualised body of a screen. */
export function HistoryList({ initiativeId }: { initiativeId: string }): ReactNode {
  const [selectedCategory, setSelectedCategory] = useState(DEFAULT_CATEGORY);
  const filter = { initiative_id: initiativeId, entity_type: selectedCategory.entityNames };
  const { records, loadNextPage, ...status } = useActivityEvents(filter, PAGE_SIZE);
  return (
    <List
      data={records}
      status={status}
      gap={0}
      keyExtractor={({ id }) => id}
      onEndReached={loadNextPage}
      header={
        <FilterBar>
          {CATEGORIES.map((category) => (
            <Chip
              key={category.label}
              role="checkbox"
              label={category.label}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </FilterBar>
      }
      renderItem={({ item, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === records.length - 1}>
          <ActivityRow event={item} openRecordId={initiativeId} />
        </GroupItem>
      )}
      emptyState={
        <EmptyState
          icon="history"
          title="Nothing to show yet"
          message="Changes appear here once they are saved."
        />
      }
    />
  );
}
