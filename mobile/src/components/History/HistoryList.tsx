import type { ReactNode } from 'react';
import { EmptyState, GroupItem } from '../Common';
import { List } from '../Layout';
import { ActivityRow } from './ActivityRow';
import { useActivityEvents } from './useActivityEvents';

const PAGE_SIZE = 40;

/** The history of an initiative and of everything in it, as the virtualised body of a screen. */
export function HistoryList({ initiativeId }: { initiativeId: string }): ReactNode {
  const { records, loadNextPage, ...status } = useActivityEvents({ initiative_id: initiativeId }, PAGE_SIZE);
  return (
    <List
      data={records}
      status={status}
      gap={0}
      keyExtractor={({ id }) => id}
      onEndReached={loadNextPage}
      renderItem={({ item, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === records.length - 1}>
          <ActivityRow event={item} openRecordId={initiativeId} />
        </GroupItem>
      )}
      emptyState={
        <EmptyState
          icon="history"
          title="No history yet"
          message="Changes appear here once they are saved."
        />
      }
    />
  );
}
