import { ISSUE_SEVERITIES, TASK_STATUSES } from '@throughline/domain/entities';
import { formatCompactNumber, formatNumber, joinDetails } from '@throughline/domain/format';
import { ISSUE_SEVERITY_LABELS, TASK_STATUS_LABELS } from '@throughline/domain/labels';
import type { WorkSummary } from '@throughline/domain/widgets';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useCurrentDate } from '../../hooks/useSession';
import { ISSUE_SEVERITY_COLORS, TASK_STATUS_APPEARANCES } from '../../theme/appearances';
import { describeDueDate } from '../../utils/dueDates';
import { Inline, Notice, Stack, StackedBar, Text } from '../Common';

interface FiguresProps {
  summary: WorkSummary;
}

/** Columns take the width of their labels, because four equal ones break a word on a small phone. */
export function TaskCounts({ summary }: FiguresProps): ReactNode {
  return (
    <Inline wrap>
      {TASK_STATUSES.map((status) => {
        const count = summary.task_counts[status] ?? 0;
        return (
          <Stack key={status} gap={0} style={{ flexGrow: 1 }}>
            <Text
              size={18}
              weight="bold"
              color={status === 'todo' || count === 0 ? 'text' : TASK_STATUS_APPEARANCES[status].color}
            >
              {formatCompactNumber(count)}
            </Text>
            <Text size={12} color="textMuted">
              {TASK_STATUS_LABELS[status]}
            </Text>
          </Stack>
        );
      })}
    </Inline>
  );
}

export function OverdueTasks({ summary }: FiguresProps): ReactNode {
  const currentDate = useCurrentDate();
  const unlistedCount = summary.overdue_task_count - summary.overdue_tasks.length;
  if (summary.overdue_task_count === 0)
    return <Notice icon="check-circle" color="success" text="Nothing is overdue" />;
  return (
    <>
      {summary.overdue_tasks.map((task) => (
        <Inline key={task.id}>
          <Text numberOfLines={1} grow>
            {task.title}
          </Text>
          <Text size={12} color="error">
            {describeDueDate(task, currentDate).label}
          </Text>
        </Inline>
      ))}
      {unlistedCount > 0 && (
        <Text size={12} color="secondary">{`and ${formatNumber(unlistedCount)} more`}</Text>
      )}
    </>
  );
}

export function OpenIssues({ summary }: FiguresProps): ReactNode {
  const segments = ISSUE_SEVERITIES.map((severity) => ({
    value: summary.open_issue_counts[severity] ?? 0,
    color: ISSUE_SEVERITY_COLORS[severity],
    label: ISSUE_SEVERITY_LABELS[severity].toLowerCase(),
  }))
    .filter(({ value }) => value > 0)
    .reverse();
  const worstSeverities = segments.slice(0, 2).map(({ value, label }) => `${formatNumber(value)} ${label}`);
  return (
    <>
      <Text size={28} weight="bold">
        {formatCompactNumber(sumBy(segments, ({ value }) => value))}
      </Text>
      <StackedBar segments={segments} />
      <Text size={12} color={segments[0]?.color ?? 'success'} numberOfLines={1}>
        {joinDetails(worstSeverities) || 'Nothing open'}
      </Text>
    </>
  );
}
