import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type Initiative, type Task, TASK_STATUSES, type TaskStatus } from '@throughline/domain/entities';
import { compareTaskPositions } from '@throughline/domain/tasks';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Board } from '../../components/Board/Board';
import { BoardFilterBar } from '../../components/Board/BoardFilterBar';
import { hasFieldFilter } from '../../components/Board/boardFilters';
import { BoardHeader, SelectionHeader } from '../../components/Board/BoardHeader';
import { MoveSheet } from '../../components/Board/MoveSheet';
import { QuickAddBar } from '../../components/Board/QuickAddBar';
import { SelectionBar } from '../../components/Board/SelectionBar';
import { useBoardFilters } from '../../components/Board/useBoardFilters';
import { useBoardTasks } from '../../components/Board/useBoardTasks';
import { useCardSelection } from '../../components/Board/useCardSelection';
import { QueryFallback, SearchInput, Stack } from '../../components/Common';
import { RecordScreen, Screen } from '../../components/Layout';
import { useCanWrite } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';

function InitiativeBoard({
  initiative,
  params,
}: {
  initiative: Initiative;
  params: RouteParams['Board'];
}): ReactNode {
  const navigation = useNavigation();
  const { filters, isSearchOpen, areFiltersOpen, updateFilters, toggleSearch, toggleFilters } =
    useBoardFilters({
      milestoneId: params.milestoneId ?? null,
      isOverdue: params.due === 'overdue',
    });
  const { tasks, columns, queryStatus, canEditTask } = useBoardTasks(initiative, filters);
  const { records: milestones } = useScope('milestone', { initiative_id: initiative.id });
  const canCreateTasks = useCanWrite('task', 'create', { initiative_id: initiative.id });
  const { selectedIds, toggleTasks, endSelection } = useCardSelection();
  const [quickAddStatus, setQuickAddStatus] = useState<TaskStatus | null>(null);
  const [menuTaskId, setMenuTaskId] = useState<string | null>(null);

  const isSelecting = selectedIds !== null;
  // The system's back action leaves selection mode first.
  usePreventRemove(isSelecting, endSelection);
  const selectedTasks =
    selectedIds && tasks.filter(({ id }) => selectedIds.includes(id)).sort(compareTaskPositions);
  const isFiltered = filters.query !== '' || hasFieldFilter(filters);

  function pressTask({ id }: Task): void {
    if (isSelecting) toggleTasks([id]);
    else navigation.navigate('TaskDetail', { taskId: id });
  }

  const header = selectedTasks ? (
    <SelectionHeader taskCount={selectedTasks.length} onClose={endSelection} />
  ) : (
    <BoardHeader
      initiative={initiative}
      canCreateTasks={canCreateTasks}
      isSearchOpen={isSearchOpen}
      areFiltersOpen={areFiltersOpen}
      onToggleSearch={toggleSearch}
      onToggleFilters={toggleFilters}
      onStartSelection={tasks.some(canEditTask) ? () => toggleTasks([]) : undefined}
    />
  );
  const footer = (quickAddStatus || selectedTasks) && (
    <>
      {quickAddStatus && (
        <QuickAddBar
          initiativeId={initiative.id}
          status={quickAddStatus}
          filters={filters}
          onAdded={() => updateFilters({ query: '', isOverdue: false })}
          onClose={() => setQuickAddStatus(null)}
        />
      )}
      {selectedTasks && <SelectionBar tasks={selectedTasks} onFinish={endSelection} />}
    </>
  );
  return (
    <Screen header={header} footer={footer} avoidsKeyboard>
      {(isSearchOpen || areFiltersOpen || queryStatus) && (
        <Stack gap={4} style={styles.toolbar}>
          {isSearchOpen && (
            <SearchInput
              label="Search cards"
              fillColor="surface"
              autoFocus
              value={filters.query}
              onChangeText={(query) => updateFilters({ query })}
            />
          )}
          {areFiltersOpen && (
            <BoardFilterBar
              tasks={tasks}
              milestones={milestones}
              filters={filters}
              onChange={updateFilters}
            />
          )}
          {queryStatus && (
            <QueryFallback status={queryStatus} isCompact={!queryStatus.isLoading}>
              {null}
            </QueryFallback>
          )}
        </Stack>
      )}
      {!queryStatus?.isLoading && (
        <Board
          columns={columns}
          initialStatus={TASK_STATUSES.find((status) => status === params.status)}
          quickAddStatus={quickAddStatus}
          emptyText={queryStatus ? 'Not loaded' : isFiltered ? 'No cards match' : 'No cards yet'}
          selectedIds={selectedIds}
          canEditTask={canEditTask}
          onPressTask={pressTask}
          onOpenMenu={setMenuTaskId}
          onToggleTasks={toggleTasks}
          onAddTask={canCreateTasks ? setQuickAddStatus : undefined}
        />
      )}
      {menuTaskId && <MoveSheet taskId={menuTaskId} columns={columns} onClose={() => setMenuTaskId(null)} />}
    </Screen>
  );
}

export function BoardScreen({ route: { params } }: ScreenProps<'Board'>): ReactNode {
  return (
    <RecordScreen entityName="initiative" id={params.initiativeId}>
      {(initiative) => (
        <InitiativeBoard key={JSON.stringify(params)} initiative={initiative} params={params} />
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: sizes.pagePadding, paddingTop: 12, marginBottom: -4 },
});
