import type { Task, TimeEntry } from '@throughline/domain/entities';
import { compareText } from '@throughline/domain/text';
import { compact, groupBy, union } from 'es-toolkit';
import type { Table } from '../../store/tables';

export interface TimesheetRow {
  task: Pick<Task, 'id' | 'title' | 'initiative_id'>;
  isTaskDeleted: boolean;
  entries: TimeEntry[];
}

function createRow(
  taskId: string,
  task: Task | undefined,
  entries: TimeEntry[] = [],
): TimesheetRow | undefined {
  if (task) return { task, isTaskDeleted: false, entries };
  const [entry] = entries;
  return (
    entry && {
      task: { id: taskId, title: entry.task_title, initiative_id: entry.initiative_id },
      isTaskDeleted: entry.is_task_deleted,
      entries,
    }
  );
}

/**
 * Returns one row per task with entries, and an empty row for each other stored task of `extraTaskIds`.
 * They are sorted by title, so that logging time moves no row.
 */
export function buildTimesheetRows(
  entries: readonly TimeEntry[],
  extraTaskIds: readonly string[],
  tasks: Table<'task'>,
): TimesheetRow[] {
  const entriesByTask = groupBy(entries, (entry) => entry.task_id);
  const rows = union(Object.keys(entriesByTask), extraTaskIds).map((id) =>
    createRow(id, tasks[id], entriesByTask[id]),
  );
  return compact(rows).sort(
    ({ task: first }, { task: second }) =>
      compareText(first.title, second.title) || compareText(first.id, second.id),
  );
}
