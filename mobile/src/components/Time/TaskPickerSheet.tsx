import { FlashList } from '@shopify/flash-list';
import type { Task } from '@throughline/domain/entities';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import { sortByUrgency } from '@throughline/domain/taskGroups';
import { matchesSearchQuery } from '@throughline/domain/text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTable } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { sizes } from '../../theme';
import { TASK_STATUS_APPEARANCES } from '../../theme/appearances';
import { createNameOptions } from '../../utils/options';
import { Notice, QueryFallback, Row, SearchInput, SelectSheet, Sheet, Stack } from '../Common';
import { FieldButton } from '../Form';
import { useOwnTasks } from './workQueries';

const OWN_TASKS_LABEL = 'My tasks';

interface TaskPickerSheetProps {
  title: string;
  excludedTaskIds?: readonly string[];
  onSelect(task: Task): void;
  onClose(): void;
}

/** Picks one of the member's own tasks, or any task of a chosen initiative, and closes. */
export function TaskPickerSheet({
  title,
  excludedTaskIds = [],
  onSelect,
  onClose,
}: TaskPickerSheetProps): ReactNode {
  const [initiativeId, setInitiativeId] = useState<string | null>(null);
  const [isChoosingInitiative, setIsChoosingInitiative] = useState(false);
  const [query, setQuery] = useState('');
  const initiatives = useTable('initiative');
  const { openTasks, doneTasks, status } = useOwnTasks();
  const initiativeScope = useScope('task', { initiative_id: initiativeId ?? [] });
  const tasks = (initiativeId ? initiativeScope.records : [...openTasks, ...doneTasks]).filter(
    (task) => !excludedTaskIds.includes(task.id) && matchesSearchQuery(task.title, query),
  );

  const emptyState = (
    <View style={styles.inset}>
      <QueryFallback status={initiativeId ? initiativeScope : status} isCompact>
        <Notice text="No further tasks here. Choose an initiative above to see all of its tasks." />
      </QueryFallback>
    </View>
  );
  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <Stack style={styles.content}>
        <Stack style={styles.inset}>
          <FieldButton
            label="Tasks from"
            text={initiatives[initiativeId ?? '']?.name ?? OWN_TASKS_LABEL}
            placeholder={OWN_TASKS_LABEL}
            onPress={() => setIsChoosingInitiative(true)}
          />
          <SearchInput label="Search tasks" value={query} onChangeText={setQuery} />
        </Stack>
        <FlashList
          data={sortByUrgency(tasks)}
          keyExtractor={({ id }) => id}
          renderItem={({ item: task }) => (
            <Row
              title={task.title}
              subtitle={`${TASK_STATUS_LABELS[task.status]} · ${initiatives[task.initiative_id]?.name ?? ''}`}
              icon={TASK_STATUS_APPEARANCES[task.status].icon}
              iconColor={TASK_STATUS_APPEARANCES[task.status].color}
              trailing={null}
              onPress={() => {
                onClose();
                onSelect(task);
              }}
            />
          )}
          ListEmptyComponent={emptyState}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </Stack>
      {isChoosingInitiative && (
        <SelectSheet
          title="Tasks from"
          options={createNameOptions(Object.values(initiatives))}
          value={initiativeId}
          emptyLabel={OWN_TASKS_LABEL}
          onSelect={setInitiativeId}
          onClose={() => setIsChoosingInitiative(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { height: 520, flexShrink: 1 },
  inset: { paddingHorizontal: sizes.pagePadding, paddingBottom: 4 },
});
