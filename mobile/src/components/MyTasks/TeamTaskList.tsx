import { useNavigation } from '@react-navigation/native';
import { type Initiative, OPEN_TASK_STATUSES } from '@throughline/domain/entities';
import { formatCount, formatHourTotal, formatNumber } from '@throughline/domain/format';
import { listWorkloads, type Workload } from '@throughline/domain/taskGroups';
import { compareText } from '@throughline/domain/text';
import { sumBy, takeWhile } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTable } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { useCurrentDate } from '../../hooks/useSession';
import { Avatar, Button, Card, EmptyState, Inline, Notice, Stack, Stat, Text } from '../Common';
import { CollapsibleHeading } from './CollapsibleHeading';
import { InitiativeFilterRow } from './InitiativeFilterRow';
import type { TaskViewProps } from './OwnTaskList';
import { type TaskSection, TaskSectionList } from './TaskSectionList';
import { useManagedInitiatives } from './useManagedInitiatives';

/** An admin manages every initiative, which together can hold far more tasks than a phone should load. */
const MAX_LOADED_TASK_COUNT = 2000;
/** With more tasks the assignees start collapsed, so that their figures fit on one screen. */
const MAX_EXPANDED_TASK_COUNT = 20;

/** The first initiative is always taken, whatever its size. */
function takeWithinTaskLimit(initiatives: readonly Initiative[]): Initiative[] {
  let taskCount = 0;
  return takeWhile(initiatives, (initiative) => {
    taskCount += initiative.task_count - initiative.done_task_count;
    return taskCount <= MAX_LOADED_TASK_COUNT || initiative === initiatives[0];
  });
}

function WorkloadSummary({ workload }: { workload: Workload }): ReactNode {
  const { assigneeId, tasks, overdueCount, remainingHours } = workload;
  const assignee = useTable('member')[assigneeId ?? ''];
  return (
    <>
      <Avatar name={assignee?.display_name ?? '?'} size={36} />
      <Stack gap={0} grow style={{ paddingLeft: 4 }}>
        <Text weight="semibold" numberOfLines={1}>
          {assignee ? `${assignee.display_name}${assignee.active ? '' : ' (deactivated)'}` : 'Unassigned'}
        </Text>
        <Text size={12} color="textMuted">
          {`${formatNumber(tasks.length)} open`}
          {overdueCount > 0 && (
            <Text size={12} color="error">{` · ${formatNumber(overdueCount)} overdue`}</Text>
          )}
          {remainingHours > 0 && ` · ${formatHourTotal(remainingHours)} left`}
        </Text>
      </Stack>
    </>
  );
}

function TeamTotals({ workloads }: { workloads: readonly Workload[] }): ReactNode {
  const overdueCount = sumBy(workloads, (workload) => workload.overdueCount);
  return (
    <Card>
      <Inline>
        <Stat label="Open" value={formatNumber(sumBy(workloads, ({ tasks }) => tasks.length))} />
        <Stat
          label="Overdue"
          value={formatNumber(overdueCount)}
          color={overdueCount > 0 ? 'error' : 'text'}
        />
        <Stat
          label="Hours left"
          value={formatNumber(
            sumBy(workloads, (workload) => workload.remainingHours),
            0,
          )}
        />
      </Inline>
    </Card>
  );
}

/** The open tasks of the initiatives that the member manages, by assignee. */
export function TeamTaskList({
  viewSwitcher,
  hasFab,
  initiativeId,
  onChangeInitiative,
}: TaskViewProps): ReactNode {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const members = useTable('member');
  const initiatives = useManagedInitiatives();
  const initiativeIds = initiativeId ? [initiativeId] : takeWithinTaskLimit(initiatives).map(({ id }) => id);
  const scope = useScope('task', { initiative_id: initiativeIds, status: OPEN_TASK_STATUSES });
  const [expansions, setExpansions] = useState<Record<string, boolean>>({});

  // The unassigned tasks have the empty name, which sorts first.
  const getName = ({ assigneeId }: Workload): string => members[assigneeId ?? '']?.display_name ?? '';
  const workloads = listWorkloads(scope.isLoading ? [] : scope.records, currentDate).sort((first, second) =>
    compareText(getName(first), getName(second)),
  );
  const sections = workloads.map((workload): TaskSection => {
    const key = workload.assigneeId ?? 'unassigned';
    const isExpanded = expansions[key] ?? scope.records.length <= MAX_EXPANDED_TASK_COUNT;
    const heading = (
      <CollapsibleHeading
        isExpanded={isExpanded}
        onToggle={() => setExpansions({ ...expansions, [key]: !isExpanded })}
      >
        <WorkloadSummary workload={workload} />
      </CollapsibleHeading>
    );
    return { key, heading, tasks: isExpanded ? workload.tasks : [] };
  });

  const header = (
    <>
      {viewSwitcher}
      {workloads.length > 0 && <TeamTotals workloads={workloads} />}
      <InitiativeFilterRow
        caption={formatCount(workloads.filter(({ assigneeId }) => assigneeId).length, 'person', 'people')}
        initiatives={initiatives}
        value={initiativeId}
        onChange={onChangeInitiative}
      />
      {!initiativeId && initiativeIds.length < initiatives.length && (
        <Notice
          text={`Showing ${initiativeIds.length} of ${formatCount(initiatives.length, 'initiative')}. Use the filter to see another.`}
        />
      )}
    </>
  );
  const emptyState =
    initiatives.length > 0 ? (
      <EmptyState
        icon="account-group-outline"
        title="No open tasks"
        message="Add a task with the + button."
      />
    ) : (
      <EmptyState
        icon="account-group-outline"
        title="No initiatives to lead yet"
        message="The open tasks of your initiatives appear here, by assignee."
      >
        <Button label="New initiative" onPress={() => navigation.navigate('InitiativeEditor')} />
      </EmptyState>
    );
  return (
    <TaskSectionList
      sections={sections}
      groupedBy="assignee"
      status={scope}
      header={header}
      emptyState={emptyState}
      hasFab={hasFab}
    />
  );
}
