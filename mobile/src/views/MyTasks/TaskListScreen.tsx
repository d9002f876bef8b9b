import { formatCount } from '@throughline/domain/format';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import type { ReactNode } from 'react';
import { Button, Chip, EmptyState, FilterBar, FilterChip, Inline, Text } from '../../components/Common';
import { Header, Screen } from '../../components/Layout';
import { TaskSectionList } from '../../components/MyTasks/TaskSectionList';
import { useTaskList } from '../../components/MyTasks/useTaskList';
import { useEntities } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routes';
import { createNameOptions, createOptions, sortOptions } from '../../utils/options';

export function TaskListScreen({ navigation, route }: ScreenProps<'TaskList'>): ReactNode {
  const { initiativeId, assigneeId, status, due } = route.params ?? {};
  const initiativeOptions = createNameOptions(useEntities('initiative'));
  // A deactivated member can still hold tasks.
  const memberOptions = sortOptions(
    useEntities('member').map((member) => ({
      value: member.id,
      label: member.display_name,
      hasAvatar: true,
    })),
  );
  const scope = useTaskList({ initiativeId, assigneeId, status, due });
  const { records: tasks, hasNextPage } = scope;
  const isComplete = !scope.isLoading && !scope.errorMessage && !hasNextPage;

  const filters = (
    <FilterBar>
      <Chip
        role="checkbox"
        label="Overdue"
        isSelected={Boolean(due)}
        onPress={() => navigation.setParams({ due: due ? undefined : 'overdue' })}
      />
      <FilterChip
        label="Status"
        options={createOptions({ open: 'Not done', ...TASK_STATUS_LABELS })}
        value={status}
        onChange={(value) => navigation.setParams({ status: value ?? undefined })}
      />
      <FilterChip
        label="Assignee"
        options={memberOptions}
        value={assigneeId}
        onChange={(value) => navigation.setParams({ assigneeId: value ?? undefined })}
      />
      <FilterChip
        label="Initiative"
        options={initiativeOptions}
        value={initiativeId}
        onChange={(value) => navigation.setParams({ initiativeId: value ?? undefined })}
      />
    </FilterBar>
  );
  const hasFilter = Boolean(initiativeId ?? assigneeId ?? status ?? due);
  return (
    <Screen
      header={
        <Header
          title={due ? 'Overdue tasks' : 'Tasks'}
          subtitle={isComplete ? formatCount(tasks.length, 'task') : undefined}
        />
      }
    >
      <TaskSectionList
        sections={scope.isLoading ? [] : [{ key: 'tasks', tasks }]}
        groupedBy={assigneeId ? 'assignee' : undefined}
        status={scope}
        header={
          <>
            {filters}
            {hasNextPage && (
              <Inline>
                <Text
                  size={14}
                  color="textMuted"
                  grow
                >{`Showing the ${formatCount(tasks.length, 'oldest task')}`}</Text>
                <Button variant="text" label="Load more" isCompact onPress={scope.loadNextPage} />
              </Inline>
            )}
          </>
        }
        emptyState={
          !hasNextPage && (
            <EmptyState icon="check-all" title={hasFilter ? 'No tasks match' : 'No tasks yet'}>
              {hasFilter && (
                <Button
                  variant="outline"
                  label="Clear filters"
                  onPress={() => navigation.replaceParams({})}
                />
              )}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
