import { type Initiative, OPEN_ISSUE_STATUSES, type WidgetScope } from '@throughline/domain/entities';
import { summarizeWork, type WorkSummary } from '@throughline/domain/widgets';
import type { ReactNode } from 'react';
import { useTable } from '../../hooks/useEntities';
import { useNow } from '../../hooks/useNow';
import { useReport, useScope } from '../../hooks/useQueries';
import { useCurrentDate, useCurrentMember } from '../../hooks/useSession';
import { WIDGET_KIND_DETAILS, WIDGET_SCOPE_LABELS } from './widgetKinds';
import { WidgetFallback, WidgetTitle } from './WidgetParts';
import { OpenIssues, OverdueTasks, TaskCounts } from './WorkFigures';

const FIGURES_BY_KIND = { task_counts: TaskCounts, overdue: OverdueTasks, open_issues: OpenIssues };

interface WorkWidgetProps {
  kind: keyof typeof FIGURES_BY_KIND;
  scope: WidgetScope;
  initiative: Pick<Initiative, 'id' | 'name'> | undefined;
}

/** Counts the member's records on the device, so that queued writes show at once. */
function OwnFigures({ kind }: WorkWidgetProps): ReactNode {
  const memberId = useCurrentMember().id;
  const currentDate = useCurrentDate();
  const initiatives = useTable('initiative');
  const showsIssues = kind === 'open_issues';
  const tasks = useScope('task', { assignee_id: showsIssues ? [] : memberId });
  const issues = useScope('issue', { owner_id: showsIssues ? memberId : [], status: OPEN_ISSUE_STATUSES });
  const status = showsIssues ? issues : tasks;
  if (status.isLoading || status.errorMessage) return <WidgetFallback status={status} />;
  const currentTasks = tasks.records.filter((task) => initiatives[task.initiative_id]?.status !== 'closed');
  const Figures = FIGURES_BY_KIND[kind];
  return <Figures summary={summarizeWork(currentTasks, issues.records, currentDate)} />;
}

function ReportedFigures({ kind, initiative }: WorkWidgetProps): ReactNode {
  // The task list uses the device's date. Sending the date itself would invalidate the offline cache at midnight.
  const params = { initiative_id: initiative?.id, utc_offset_minutes: -useNow().getTimezoneOffset() };
  const { data, ...status } = useReport<WorkSummary>('/work-summary', params, [
    'task',
    'issue',
    'initiative',
  ]);
  const Figures = FIGURES_BY_KIND[kind];
  return data ? <Figures summary={data} /> : <WidgetFallback status={status} />;
}

export function WorkWidget(props: WorkWidgetProps): ReactNode {
  const { kind, scope, initiative } = props;
  const { label } = WIDGET_KIND_DETAILS[kind];
  if (scope === 'member') {
    const title =
      kind === 'task_counts' ? { title: 'My tasks' } : { title: label, sourceName: 'Assigned to me' };
    return (
      <>
        <WidgetTitle kind={kind} {...title} />
        <OwnFigures {...props} />
      </>
    );
  }
  return (
    <>
      <WidgetTitle kind={kind} title={label} sourceName={initiative?.name ?? WIDGET_SCOPE_LABELS[scope]} />
      <ReportedFigures {...props} />
    </>
  );
}
