import { useNavigation } from '@react-navigation/native';
import type { Task } from '@throughline/domain/entities';
import { delay } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { QueryStatus } from '../../hooks/useQueries';
import { useWrites } from '../../hooks/useSession';
import { GroupItem, Notice } from '../Common';
import { List } from '../Layout';
import { DueDateSheet } from '../Task/DueDateSheet';
import { useMoveTask } from '../Task/useMoveTask';
import { LogTimeSheet, showLoggedToast } from '../Time/LogTimeSheet';
import { TaskRow, type TaskRowActions } from './TaskRow';

/** A toggled row stays this long, so that the second tap of a double tap does not toggle the next row. */
const TOGGLE_DELAY_MS = 300;

export interface TaskSection {
  key: string;
  heading?: ReactElement;
  /** Empty for a collapsed section. */
  tasks: readonly Task[];
}

type ListItem = { key: string } & (
  { heading: ReactElement } | { task: Task; isFirst: boolean; isLast: boolean }
);

interface TaskSectionListProps {
  sections: readonly TaskSection[];
  groupedBy?: 'due' | 'assignee';
  status: QueryStatus;
  header: ReactNode;
  emptyState: ReactNode;
  hasFab?: boolean;
}

function listSectionItems({ key, heading, tasks }: TaskSection): ListItem[] {
  const rows = tasks.map((task, index) => ({
    key: task.id,
    task,
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  }));
  return heading ? [{ key, heading }, ...rows] : rows;
}

/** A virtualised list of task rows. It holds their sheets, because a recycled row can keep no state. */
export function TaskSectionList({
  sections,
  groupedBy,
  header,
  ...listProps
}: TaskSectionListProps): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const moveTask = useMoveTask();
  const [rescheduledTask, setRescheduledTask] = useState<Task | null>(null);
  const [loggedTask, setLoggedTask] = useState<Task | null>(null);
  const [toggledTaskId, setToggledTaskId] = useState<string | null>(null);

  async function toggleDone(task: Task): Promise<void> {
    if (task.id === toggledTaskId) return;
    setToggledTaskId(task.id);
    await delay(TOGGLE_DELAY_MS);
    await moveTask(task, task.status === 'done' ? 'todo' : 'done').finally(() => setToggledTaskId(null));
  }

  const actions: TaskRowActions = {
    openTask: (task) => navigation.navigate('TaskDetail', { taskId: task.id }),
    toggleDone,
    rescheduleTask: setRescheduledTask,
    logTime: setLoggedTask,
  };
  const items = sections.flatMap(listSectionItems);
  const isPartial = listProps.status.errorMessage !== undefined && items.length > 0;
  return (
    <>
      <List
        {...listProps}
        data={items}
        header={
          <>
            {header}
            {isPartial && (
              <Notice
                icon="cloud-off-outline"
                text="Could not load every task. Showing those on this device."
              />
            )}
          </>
        }
        gap={0}
        keyExtractor={({ key }) => key}
        getItemType={(item) => ('task' in item ? 'task' : 'heading')}
        renderItem={({ item }) =>
          'task' in item ? (
            <View style={item.isLast && { paddingBottom: 8 }}>
              <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
                <TaskRow
                  task={item.task}
                  actions={actions}
                  groupedBy={groupedBy}
                  isCompleting={item.key === toggledTaskId}
                />
              </GroupItem>
            </View>
          ) : (
            item.heading
          )
        }
      />
      {rescheduledTask && (
        <DueDateSheet
          subtitle={rescheduledTask.title}
          value={rescheduledTask.due}
          onSelect={(due) => writes.updateRecord('task', rescheduledTask.id, { due })}
          onClose={() => setRescheduledTask(null)}
        />
      )}
      {loggedTask && (
        <LogTimeSheet task={loggedTask} onSaved={showLoggedToast} onClose={() => setLoggedTask(null)} />
      )}
    </>
  );
}
