import { countBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { CalendarDate } from './dates';
import {
  type Issue,
  ISSUE_SEVERITIES,
  type Role,
  type Task,
  TASK_STATUSES,
  type Widget,
  type WidgetKind,
  type WidgetScope,
} from './entities';
import { dateSchema, idSchema } from './fields';
import { assertWithinLimit } from './limits';
import { isTaskOverdue } from './tasks';

/** What a widget shows. */
export type WidgetConfig = Pick<Widget, 'kind' | 'scope' | 'ref_id'>;

/** The upper bound of a widget's `position`. Widgets with equal positions keep the order of their creation. */
const MAX_POSITION = 1_000_000;
/** The number of tasks that the overdue widget names. */
export const LISTED_OVERDUE_TASK_COUNT = 3;

/** The response of `GET /work-summary`. An absent count is 0. */
export const workSummarySchema = z.strictObject({
  task_counts: z.partialRecord(z.enum(TASK_STATUSES), z.int()),
  overdue_task_count: z.int(),
  /** The longest overdue. */
  overdue_tasks: z.array(
    z.strictObject({
      id: idSchema,
      title: z.string(),
      status: z.enum(TASK_STATUSES),
      due: dateSchema.nullable(),
    }),
  ),
  open_issue_counts: z.partialRecord(z.enum(ISSUE_SEVERITIES), z.int()),
});
export type WorkSummary = z.infer<typeof workSummarySchema>;

export function summarizeWork(
  tasks: readonly Task[],
  openIssues: readonly Issue[],
  currentDate: CalendarDate,
): WorkSummary {
  const overdueTasks = tasks.filter((task) => isTaskOverdue(task, currentDate));
  return {
    task_counts: countBy(tasks, (task) => task.status),
    overdue_task_count: overdueTasks.length,
    overdue_tasks: sortBy(overdueTasks, ['due', 'id']).slice(0, LISTED_OVERDUE_TASK_COUNT),
    open_issue_counts: countBy(openIssues, (issue) => issue.severity),
  };
}

export function isIndicatorKind(kind: WidgetKind): kind is 'kpi_tile' | 'trend' {
  return kind === 'kpi_tile' || kind === 'trend';
}

/** Returns the entity that `ref_id` names, or null where the widget uses none. */
export function getWidgetSourceType({
  kind,
  scope,
}: Pick<Widget, 'kind' | 'scope'>): 'indicator' | 'initiative' | null {
  if (isIndicatorKind(kind)) return 'indicator';
  return scope === 'initiative' ? 'initiative' : null;
}

export function assertCanAddWidget(widgets: readonly Widget[]): void {
  assertWithinLimit('widgets_per_member', widgets.length + 1);
}

export function getNextWidgetPosition(widgets: readonly Pick<Widget, 'position'>[]): number {
  return Math.min(Math.max(-1, ...widgets.map(({ position }) => position)) + 1, MAX_POSITION);
}

/** Executives and admins follow the whole organisation; leaders and team members start from their own work. */
export function getDefaultWidgetScope(role: Role): WidgetScope {
  return role === 'viewer' || role === 'admin' ? 'organisation' : 'member';
}

/** `indicatorIds` are the most relevant first. A team member's set leads with tasks, the others' with indicators. */
export function listStarterWidgets(role: Role, indicatorIds: readonly string[]): WidgetConfig[] {
  const [tileId, trendId = tileId] = indicatorIds;
  const refIds: Partial<Record<WidgetKind, string>> = { kpi_tile: tileId, trend: trendId };
  const kinds: WidgetKind[] =
    role === 'member'
      ? ['task_counts', 'overdue', 'open_issues']
      : ['kpi_tile', 'open_issues', 'trend', 'task_counts', 'overdue'];
  return kinds
    .map((kind) => ({ kind, scope: getDefaultWidgetScope(role), ref_id: refIds[kind] ?? null }))
    .filter((config) => config.ref_id !== null || !isIndicatorKind(config.kind));
}
