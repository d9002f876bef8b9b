import type { Entity, EntityName } from '@throughline/domain/entities';
import { ENTITY_LABELS } from '@throughline/domain/labels';
import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../hooks/useQueries';
import { EmptyState, QueryFallback } from '../Common';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface RecordScreenProps<Name extends EntityName> {
  entityName: Name;
  id: string;
  /** Keeps an editor and its typed text open after a deletion elsewhere. Saving then explains the refusal. */
  isEditor?: boolean;
  /** Renders the whole screen for the loaded record. */
  children(record: Entity<Name>): ReactNode;
}

/** Loads the record that a route names, and covers its loading, failed and deleted states. */
export function RecordScreen<Name extends EntityName>({
  entityName,
  id,
  isEditor,
  children,
}: RecordScreenProps<Name>): ReactNode {
  const { record, ...status } = useRecord(entityName, id);
  const [initialRecord, setInitialRecord] = useState(record);
  if (isEditor && record && initialRecord?.id !== record.id) setInitialRecord(record);
  const shownRecord = record ?? (isEditor && initialRecord?.id === id && initialRecord);
  if (shownRecord) return children(shownRecord);
  const label = ENTITY_LABELS[entityName];
  return (
    <Screen header={<Header title={upperFirst(label)} />}>
      <ScrollContent>
        <QueryFallback status={status}>
          <EmptyState
            icon="delete-empty-outline"
            title={`This ${label} no longer exists`}
            message="Someone has deleted it."
          />
        </QueryFallback>
      </ScrollContent>
    </Screen>
  );
}
