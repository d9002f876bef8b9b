import { useNavigation } from '@react-navigation/native';
import type { Task } from '@throughline/domain/entities';
import { formatNumber } from '@throughline/domain/format';
import { DUE_GROUPS, type DueGroup, getDueGroup, sortByUrgency } from '@throughline/domain/taskGroups';
import { orderBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useCanWrite, useEntities } from '../../hooks/useEntities';
import { useCurrentDate } from '../../hooks/useSession';
import { Button, EmptyState, Section, Text } from '../Common';
import { useOwnTasks } from '../Time/workQueries';
import { CollapsibleHeading } from './CollapsibleHeading';
import { HoursSummary } from './HoursSummary';
import { InitiativeFilterRow } from './InitiativeFilterRow';
import { type TaskSection, TaskSectionList } from './TaskSectionList';

const DUE_GROUP_LABELS: Record<DueGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  this_week: 'This week',
  later: 'Later',
};

export interface TaskViewProps {
  /** Switches between the member's own tasks and the team's. */
  viewSwitcher: ReactNode;
  hasFab: boolean;
  initiativeId: string | null;
  onChangeInitiative(initiativeId: string | null): void;
}

function NoOpenTasks({ isViewer }: { isViewer: boolean }): ReactNode {
  const navigation = useNavigation();
  if (isViewer) {
    return (
      <EmptyState
        icon="eye-outline"
        title="Viewers have no tasks"
        message="You can follow the work of the whole organisation instead."
      >
        <Button
          label="See overdue tasks"
          onPress={() => navigation.navigate('TaskList', { due: 'overdue' })}
        />
        <Button
          variant="text"
          label="See blocked tasks"
          onPress={() => navigation.navigate('TaskList', { status: 'blocked' })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="check-all" title="No open tasks" message="Tasks that are assigned to you appear here.">
      <Button
        variant="outline"
        label="Browse initiatives"
        onPress={() => navigation.navigate('Tabs', { screen: 'Portfolio' })}
      />
    </EmptyState>
  );
}

export function OwnTaskList({
  viewSwitcher,
  hasFab,
  initiativeId,
  onChangeInitiative,
}: TaskViewProps): ReactNode {
  const currentDate = useCurrentDate();
  const initiatives = useEntities('initiative');
  const canLogTime = useCanWrite('time_entry', 'create');
  const ownTasks = useOwnTasks();
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);

  const initiativeIds = new Set(
    [...ownTasks.openTasks, ...ownTasks.doneTasks].map((task) => task.initiative_id),
  );
  const matchesFilter = (task: Task): boolean => !initiativeId || task.initiative_id === initiativeId;
  const openTasks = ownTasks.openTasks.filter(matchesFilter);
  const doneTasks = ownTasks.doneTasks.filter(matchesFilter);
  const emptyState = <NoOpenTasks isViewer={!canLogTime} />;

  const dueSections = DUE_GROUPS.map((group): TaskSection => {
    const tasks = sortByUrgency(openTasks.filter(({ due }) => getDueGroup(due, currentDate) === group));
    const heading = (
      <View style={{ paddingTop: 4, paddingBottom: 8 }}>
        <Section
          title={DUE_GROUP_LABELS[group]}
          titleColor={group === 'overdue' ? 'error' : 'text'}
          detail={tasks.length}
        />
      </View>
    );
    return { key: group, heading, tasks };
  }).filter(({ tasks }) => tasks.length > 0);
  const doneSection: TaskSection = {
    key: 'done',
    heading: (
      <>
        {openTasks.length === 0 && emptyState}
        <CollapsibleHeading isExpanded={isDoneExpanded} onToggle={() => setIsDoneExpanded(!isDoneExpanded)}>
          <Text size={14} weight="semibold" grow>
            Recently done
          </Text>
          <Text size={14} color="textMuted">
            {doneTasks.length}
          </Text>
        </CollapsibleHeading>
      </>
    ),
    tasks: isDoneExpanded ? orderBy(doneTasks, ['completed_at'], ['desc']) : [],
  };

  return (
    <TaskSectionList
      sections={doneTasks.length > 0 ? [...dueSections, doneSection] : dueSections}
      groupedBy="due"
      status={ownTasks.status}
      emptyState={emptyState}
      hasFab={hasFab}
      header={
        <>
          {viewSwitcher}
          {canLogTime && <HoursSummary />}
          <InitiativeFilterRow
            caption={`${formatNumber(openTasks.length)} open`}
            initiatives={initiatives.filter(({ id }) => initiativeIds.has(id) || id === initiativeId)}
            value={initiativeId}
            onChange={onChangeInitiative}
          />
        </>
      }
    />
  );
}
