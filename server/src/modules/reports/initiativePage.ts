import { ISSUE_SEVERITIES, type IssueSeverity, type Milestone } from '@throughline/domain/entities';
import { formatDate, formatHourTotal, formatNumber, joinDetails } from '@throughline/domain/format';
import { getScheduleWeek } from '@throughline/domain/initiatives';
import {
  INITIATIVE_STATUS_LABELS,
  ISSUE_SEVERITY_LABELS,
  ISSUE_STATUS_LABELS,
} from '@throughline/domain/labels';
import { getReportedHealth } from '@throughline/domain/portfolio';
import { orderBy, sortBy } from 'es-toolkit';
import { getZonedDate } from '../../timeZones';
import { drawFigures, drawHeading, drawTitle } from './blocks';
import { createBudgetFigure, createProgressFigure, listHealthReasonLines } from './figures';
import { drawIndicatorCharts } from './indicatorCharts';
import type { ReportDocument } from './ReportDocument';
import type { InitiativeDetails, ReportData } from './repository';
import { type ColorName, GAP } from './style';
import { drawTable, formatCellName, type TextLine } from './table';

type PageData = ReportData & InitiativeDetails;

const SEVERITY_COLORS: Record<IssueSeverity, ColorName> = {
  low: 'textMuted',
  medium: 'text',
  high: 'warning',
  critical: 'error',
};

function drawSummary(document: ReportDocument, data: PageData, category: string): void {
  const { initiative, decisionTitles, members, units, organisation, currentDate } = data;
  const facts = [
    INITIATIVE_STATUS_LABELS[initiative.status],
    `Owner: ${members.get(initiative.owner_id)?.display_name}`,
    units.get(initiative.org_unit_id)?.name,
    decisionTitles.length > 0 && `Serves: ${decisionTitles.join('; ')}`,
  ];
  drawTitle(document, {
    category,
    title: initiative.name,
    subtitle: joinDetails(facts),
    health: getReportedHealth(initiative) ?? 'closed',
  });
  if (initiative.description) document.appendText(initiative.description, { isParagraph: true }, GAP);

  const schedule = getScheduleWeek(initiative, currentDate);
  const { logged_hours: loggedHours, estimate_hours: estimateHours } = initiative;
  drawFigures(document, [
    createProgressFigure(initiative),
    createBudgetFigure(initiative.budget, initiative.actual_spend, organisation.currency),
    {
      label: 'Time logged',
      value: formatHourTotal(loggedHours),
      detail: estimateHours > 0 ? `of ${formatHourTotal(estimateHours)} estimated` : 'No estimate',
    },
    {
      label: schedule ? `Ends · week ${schedule.week} of ${schedule.weekCount}` : 'End date',
      value: formatDate(initiative.end_date),
      detail: `Start: ${formatDate(initiative.start_date)}`,
    },
  ]);
}

function drawHealthReasons(document: ReportDocument, { initiative, healthCauses }: PageData): void {
  const lines = listHealthReasonLines(initiative, healthCauses);
  if (lines.length > 0) drawHeading(document, 'Needs attention');
  for (const { text, color } of lines) document.appendText(`• ${text}`, { color, weight: 'semibold' }, 2);
}

function drawStatusUpdate(document: ReportDocument, { statusUpdate, members, organisation }: PageData): void {
  drawHeading(document, 'Latest status update');
  if (!statusUpdate) return document.appendText('No status update has been posted.', { color: 'textMuted' });
  const date = formatDate(getZonedDate(new Date(statusUpdate.created_at), organisation.time_zone));
  const authorName = members.get(statusUpdate.author_id)?.display_name;
  document.appendText(statusUpdate.body, { isParagraph: true }, 2);
  document.appendText(`${authorName} · ${date} · at ${statusUpdate.progress}% progress`, {
    size: 8,
    color: 'textMuted',
  });
}

async function drawMilestones(
  document: ReportDocument,
  { milestones, currentDate }: PageData,
): Promise<void> {
  if (milestones.length === 0) return;
  const describeState = ({ done, due }: Milestone): TextLine => {
    if (done) return { text: 'Done', color: 'success', weight: 'semibold' };
    return due < currentDate ? { text: 'Overdue', color: 'error', weight: 'semibold' } : { text: 'Upcoming' };
  };
  const describeTasks = ({ task_count: count, done_task_count: doneCount }: Milestone): string =>
    count > 0 ? `${formatNumber(doneCount)} of ${formatNumber(count)}` : '—';
  const detail = `${milestones.filter(({ done }) => done).length} of ${milestones.length} done`;
  await drawTable(document, { heading: 'Milestones', detail, rows: sortBy(milestones, ['due']) }, [
    { title: 'Milestone', listLines: ({ title }) => [{ text: title }] },
    { title: 'Due', width: 110, listLines: ({ due }) => [{ text: formatDate(due) }] },
    { title: 'Tasks done', width: 64, listLines: (milestone) => [{ text: describeTasks(milestone) }] },
    { title: 'Status', width: 56, listLines: (milestone) => [describeState(milestone)] },
  ]);
}

async function drawOpenIssues(document: ReportDocument, { openIssues, members }: PageData): Promise<void> {
  if (openIssues.length === 0) {
    drawHeading(document, 'Open issues', '', GAP);
    return document.appendText('No issue is open.', { color: 'textMuted' });
  }
  const rows = orderBy(openIssues, [({ severity }) => ISSUE_SEVERITIES.indexOf(severity)], ['desc']);
  await drawTable(document, { heading: 'Open issues', detail: formatNumber(rows.length), rows }, [
    { title: 'Issue', listLines: ({ title }) => [{ text: title }] },
    {
      title: 'Owner',
      width: 110,
      listLines: (issue) => [{ text: formatCellName(members.get(issue.owner_id)?.display_name) }],
    },
    {
      title: 'Severity',
      width: 64,
      listLines: ({ severity }) => [
        { text: ISSUE_SEVERITY_LABELS[severity], color: SEVERITY_COLORS[severity], weight: 'semibold' },
      ],
    },
    { title: 'Status', width: 56, listLines: ({ status }) => [{ text: ISSUE_STATUS_LABELS[status] }] },
  ]);
}

export async function drawInitiativePage(
  document: ReportDocument,
  data: PageData,
  category: string,
): Promise<void> {
  drawSummary(document, data, category);
  drawHealthReasons(document, data);
  drawStatusUpdate(document, data);
  drawIndicatorCharts(document, data);
  await drawMilestones(document, data);
  await drawOpenIssues(document, data);
}
