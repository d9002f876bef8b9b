import type { Initiative, Milestone } from '@throughline/domain/entities';
import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { ENTITY_ICONS } from '../../theme/appearances';
import { Button, Card, Notice, QueryFallback, RowGroup, Section } from '../Common';
import { MilestoneRow } from './MilestoneRow';
import { MilestoneSheet } from './MilestoneSheet';

export function MilestonesSection({ initiative }: { initiative: Initiative }): ReactNode {
  const filter = { initiative_id: initiative.id };
  const canCreate = useCanWrite('milestone', 'create', filter);
  const { records, ...status } = useScope('milestone', filter);
  const [editor, setEditor] = useState<{ milestone?: Milestone } | null>(null);
  const doneCount = records.filter(({ done }) => done).length;
  return (
    <Section title="Milestones" detail={records.length > 0 ? `${doneCount} of ${records.length}` : undefined}>
      {records.length > 0 ? (
        <RowGroup>
          {sortBy(records, ['due']).map((milestone) => (
            <MilestoneRow key={milestone.id} milestone={milestone} onEdit={() => setEditor({ milestone })} />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback status={status} isCompact>
          <Card>
            <Notice
              icon={ENTITY_ICONS.milestone}
              text="No milestones yet. They group tasks under a key date."
            />
          </Card>
        </QueryFallback>
      )}
      {canCreate && (
        <Button variant="outline" icon="plus" label="Add milestone" isCompact onPress={() => setEditor({})} />
      )}
      {editor && <MilestoneSheet {...editor} initiative={initiative} onClose={() => setEditor(null)} />}
    </Section>
  );
}
