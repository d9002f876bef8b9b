import type { Initiative } from '@throughline/domain/entities';
import { formatCount, formatDate, formatNumber } from '@throughline/domain/format';
import { formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import type { StatusChanges, TitleSample } from '@throughline/domain/initiativeReports';
import { HEALTH_LABELS } from '@throughline/domain/labels';
import { MAX_TEXT_LENGTH } from '@throughline/domain/limits';
import { truncateText } from '@throughline/domain/text';

/** "55% → 62%", or only the current value where there is no other. */
function formatChange<Value>(
  previousValue: Value | null | undefined,
  value: Value,
  formatValue: (value: Value) => string,
): string {
  return [...new Set([previousValue ?? value, value])].map(formatValue).join(' → ');
}

function formatTitles({ count, titles }: TitleSample = { count: 0, titles: [] }): string {
  return (
    titles.join('; ') + (count > titles.length ? ` and ${formatNumber(count - titles.length)} more` : '')
  );
}

/** Returns one line per kind of change. A cached `report` that predates the latest update is ignored. */
export function createStatusUpdateDraft(
  initiative: Initiative,
  healthReasons: readonly string[],
  report: StatusChanges | undefined,
): string {
  const isCurrent = (report?.previous_update?.created_at ?? null) === initiative.last_status_update_at;
  const changes: Partial<StatusChanges> = (isCurrent && report) || {};
  const { previous_update: previous, indicators = [] } = changes;
  const progress = formatChange(previous?.progress, initiative.progress, (percent) => `${percent}%`);
  const taskCounts = `${formatNumber(initiative.done_task_count)} of ${formatCount(initiative.task_count, 'task')}`;
  const health = formatChange(previous?.health, initiative.health, (level) => HEALTH_LABELS[level]);
  const lines = [
    ['Progress', `${progress}, ${taskCounts} done`],
    ['Health', [health, ...healthReasons].join('. ')],
    ['Completed', formatTitles(changes.completed_tasks)],
    ['Milestones reached', formatTitles(changes.reached_milestones)],
    ...indicators.map(({ name, unit, previous_value: previousValue, latest_value: latestValue }) => [
      name,
      formatChange(previousValue, latestValue, (value) =>
        formatIndicatorValue(value, unit, { isExact: true }),
      ),
    ]),
    ['New issues', formatTitles(changes.raised_issues)],
    ['Resolved issues', formatTitles(changes.resolved_issues)],
    ['Blocked', formatTitles(changes.blocked_tasks)],
    ['Next milestone', initiative.next_milestone_due && formatDate(initiative.next_milestone_due)],
  ];
  const text = lines.flatMap(([label, value]) => (value ? `${label}: ${value}` : [])).join('\n');
  return truncateText(text, MAX_TEXT_LENGTH);
}
