import { useNavigation } from '@react-navigation/native';
import type { Task } from '@throughline/domain/entities';
import { isIssueOpen } from '@throughline/domain/issues';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { QueryFallback, Row, RowGroup, Section } from '../Common';
import { IssueRow } from './IssueRow';

export function TaskIssuesSection({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const { records: issues, ...status } = useScope('issue', { task_id: task.id });
  const canCreate = useCanWrite('issue', 'create', { initiative_id: task.initiative_id });
  const [openIssues, resolvedIssues] = partition(issues, isIssueOpen);
  const openCount = task.open_issue_count;
  if (!canCreate && issues.length === 0 && openCount === 0) return null;
  return (
    <Section title="Issues" detail={openCount > 0 ? `${openCount} open` : undefined}>
      {openCount > openIssues.length && (
        <QueryFallback status={status} isCompact>
          {null}
        </QueryFallback>
      )}
      <RowGroup>
        {[...openIssues, ...resolvedIssues].map((issue) => (
          <IssueRow key={issue.id} issue={issue} />
        ))}
        {canCreate && (
          <Row
            title="Raise an issue"
            titleColor="secondary"
            titleSize={14}
            icon="plus"
            iconColor="secondary"
            trailing={null}
            onPress={() =>
              navigation.navigate('IssueEditor', { initiativeId: task.initiative_id, taskId: task.id })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
