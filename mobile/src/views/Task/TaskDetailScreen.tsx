import type { Task } from '@throughline/domain/entities';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CommentThread } from '../../components/Comments/CommentThread';
import { PendingBadge, Segments } from '../../components/Common';
import { HistorySection } from '../../components/History/HistorySection';
import { TaskIssuesSection } from '../../components/Issues/TaskIssuesSection';
import { Header, RecordScreen, Screen, ScrollContent } from '../../components/Layout';
import { Checklist } from '../../components/Task/Checklist';
import { TaskMenu } from '../../components/Task/TaskMenu';
import { TaskProperties } from '../../components/Task/TaskProperties';
import { TaskDescription, TaskTitle } from '../../components/Task/TaskTextFields';
import { TaskTrace } from '../../components/Task/TaskTrace';
import { useMoveTask } from '../../components/Task/useMoveTask';
import { TaskTimeSection } from '../../components/Time/TaskTimeSection';
import { useCanWrite } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routes';
import { createOptions } from '../../utils/options';

const STATUS_OPTIONS = createOptions(TASK_STATUS_LABELS);

function TaskDetail({ task }: { task: Task }): ReactNode {
  const moveTask = useMoveTask();
  const canEdit = useCanWrite('task', 'update', task);
  const header = (
    <Header title="Task">
      <PendingBadge id={task.id} />
      <TaskMenu task={task} />
    </Header>
  );
  return (
    <Screen header={header}>
      <ScrollContent style={{ paddingTop: 0 }}>
        <View>
          <TaskTrace task={task} />
          <TaskTitle task={task} canEdit={canEdit} />
        </View>
        <Segments
          label="Status"
          role="radio"
          options={STATUS_OPTIONS}
          value={task.status}
          onChange={canEdit ? (status) => moveTask(task, status) : undefined}
        />
        <TaskProperties task={task} canEdit={canEdit} />
        <TaskDescription task={task} canEdit={canEdit} />
        <Checklist task={task} canEdit={canEdit} />
        <TaskTimeSection task={task} />
        <TaskIssuesSection task={task} />
        <CommentThread targetType="task" targetId={task.id} />
        <HistorySection filter={{ task_id: task.id }} />
      </ScrollContent>
    </Screen>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactNode {
  return (
    <RecordScreen entityName="task" id={route.params.taskId}>
      {(task) => <TaskDetail key={task.id} task={task} />}
    </RecordScreen>
  );
}
