import { hasRole } from '@throughline/domain/permissions';
import { type ReactNode, useState } from 'react';
import { Fab, Segments } from '../../components/Common';
import { Screen, TabHeader } from '../../components/Layout';
import { NewTaskSheet } from '../../components/MyTasks/NewTaskSheet';
import { OwnTaskList } from '../../components/MyTasks/OwnTaskList';
import { TeamTaskList } from '../../components/MyTasks/TeamTaskList';
import { useManagedInitiatives } from '../../components/MyTasks/useManagedInitiatives';
import { useCurrentMember } from '../../hooks/useSession';
import { createOptions } from '../../utils/options';

const VIEW_LABELS = { own: 'Assigned to me', team: 'Team' };
type TaskView = keyof typeof VIEW_LABELS;

export function MyTasksScreen(): ReactNode {
  const member = useCurrentMember();
  const canAddTask = useManagedInitiatives().length > 0;
  const [view, setView] = useState<TaskView>('own');
  const [initiativeId, setInitiativeId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const hasTeamView = hasRole(member, 'leader');
  const showsTeam = hasTeamView && view === 'team';
  const TaskList = showsTeam ? TeamTaskList : OwnTaskList;

  // The two views offer different initiatives.
  function changeView(newView: TaskView): void {
    setView(newView);
    setInitiativeId(null);
  }

  return (
    <Screen header={<TabHeader title="My Tasks" />}>
      <TaskList
        viewSwitcher={
          hasTeamView && (
            <Segments
              label="Task view"
              options={createOptions(VIEW_LABELS)}
              value={view}
              onChange={changeView}
            />
          )
        }
        hasFab={canAddTask}
        initiativeId={initiativeId}
        onChangeInitiative={setInitiativeId}
      />
      {canAddTask && <Fab label="New task" onPress={() => setIsAdding(true)} />}
      {isAdding && (
        <NewTaskSheet
          initiativeId={initiativeId}
          assigneeId={showsTeam ? null : member.id}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
