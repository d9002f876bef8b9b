import type { Filter } from '@throughline/domain/entities';
import { isString } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button, Card, Notice, QueryFallback, RowGroup, Section } from '../Common';
import { ActivityRow } from './ActivityRow';
import { useActivityEvents } from './useActivityEvents';

const PAGE_SIZE = 8;

/** The last section of a scrolling detail screen. */
export function HistorySection({ filter }: { filter: Filter<'activity_event'> }): ReactNode {
  const { records, hasNextPage, loadNextPage, ...status } = useActivityEvents(filter, PAGE_SIZE);
  const openRecordId = [filter.entity_id, filter.task_id, filter.initiative_id].find(isString);
  return (
    <Section title="History">
      {records.length > 0 ? (
        <RowGroup>
          {records.map((event) => (
            <ActivityRow key={event.id} event={event} openRecordId={openRecordId} />
          ))}
          {hasNextPage && <Button variant="text" label="Show more" isCompact onPress={loadNextPage} />}
        </RowGroup>
      ) : (
        <QueryFallback status={status} isCompact>
          <Card>
            <Notice icon="history" text="Changes appear here once they are saved." />
          </Card>
        </QueryFallback>
      )}
    </Section>
  );
}
