import { setImmediate } from 'node:timers/promises';
import { calculateRollup } from '@throughline/domain/decisions';
import type { Decision, Initiative } from '@throughline/domain/entities';
import {
  formatCount,
  formatDate,
  formatHourTotal,
  formatNumber,
  joinDetails,
} from '@throughline/domain/format';
import { DECISION_STATUS_LABELS, INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { countByHealth, getReportedHealth } from '@throughline/domain/portfolio';
import {
  drawFigures,
  drawHeading,
  drawHealthBadge,
  drawHealthDistribution,
  drawProgressBar,
  drawTitle,
  HEALTH_BADGE_WIDTH,
} from './blocks';
import { createBudgetFigure, createProgressFigure, listHealthReasonLines } from './figures';
import { drawInitiativePage } from './initiativePage';
import type { ReportDocument } from './ReportDocument';
import type { ReportData } from './repository';
import { drawTable, formatCellName, type TextLine } from './table';

const MAX_LISTED_REASON_COUNT = 4;
const DETAIL_STYLE = { size: 7.5, color: 'textMuted' } as const;

function drawTotals(document: ReportDocument, { initiatives, organisation }: ReportData): void {
  const rollup = calculateRollup(initiatives);
  const activeCount = initiatives.filter(({ status }) => status === 'active').length;
  drawFigures(document, [
    {
      label: 'Initiatives',
      value: formatNumber(initiatives.length),
      detail: `${formatNumber(activeCount)} active`,
    },
    createProgressFigure(rollup),
    {
      ...createBudgetFigure(rollup.total_budget, rollup.actual_spend, organisation.currency),
      label: 'Budget, without drafts',
    },
    { label: 'Time logged', value: formatHourTotal(rollup.logged_hours), detail: 'To date' },
  ]);
  if (initiatives.length > 0) drawHealthDistribution(document, countByHealth(initiatives));
}

function listNameLines(initiative: Initiative, { healthCauses }: ReportData): TextLine[] {
  const reasons = listHealthReasonLines(initiative, healthCauses);
  const hiddenCount = reasons.length - MAX_LISTED_REASON_COUNT;
  return [
    { text: initiative.name, weight: 'semibold' },
    ...reasons.slice(0, MAX_LISTED_REASON_COUNT).map((line) => ({ ...DETAIL_STYLE, ...line })),
    ...(hiddenCount > 0 ? [{ ...DETAIL_STYLE, text: formatCount(hiddenCount, 'more reason') }] : []),
  ];
}

/** Draws the table of all initiatives, then a page for each detailed one. */
async function drawInitiatives(document: ReportDocument, data: ReportData, emptyText: string): Promise<void> {
  const { initiatives, details, members, units } = data;
  if (initiatives.length === 0) {
    drawHeading(document, 'Initiatives');
    return document.appendText(emptyText, { color: 'textMuted' });
  }
  const coverage = details.length < initiatives.length ? `the first ${details.length}` : 'each';
  const detail = `Worst health first. Details follow for ${coverage}.`;
  await drawTable(document, { heading: 'Initiatives', detail, rows: initiatives }, [
    { title: 'Initiative', listLines: (initiative) => listNameLines(initiative, data) },
    {
      title: 'Owner',
      width: 84,
      listLines: (initiative) => [
        { text: formatCellName(members.get(initiative.owner_id)?.display_name) },
        { ...DETAIL_STYLE, text: formatCellName(units.get(initiative.org_unit_id)?.name ?? 'No org unit') },
      ],
    },
    {
      title: 'Status',
      width: 72,
      listLines: (initiative) => [
        { text: INITIATIVE_STATUS_LABELS[initiative.status] },
        { ...DETAIL_STYLE, text: `To ${formatDate(initiative.end_date)}` },
      ],
    },
    {
      title: 'Progress',
      width: 72,
      drawCell: ({ progress }, box) => drawProgressBar(document, progress, box),
    },
    {
      title: 'Health',
      width: HEALTH_BADGE_WIDTH,
      drawCell: (initiative, { x, y }) =>
        drawHealthBadge(document, getReportedHealth(initiative) ?? 'closed', x, y - 1.5),
    },
  ]);

  for (const [index, initiativeDetails] of details.entries()) {
    document.addPage();
    document.pdf.outline.addItem(initiativeDetails.initiative.name);
    const category = `Initiative ${index + 1} of ${formatNumber(initiatives.length)}`;
    await drawInitiativePage(document, { ...data, ...initiativeDetails }, category);
    await setImmediate();
  }
}

export async function drawPortfolioPages(
  document: ReportDocument,
  data: ReportData,
  filterText: string,
): Promise<void> {
  drawTitle(document, {
    category: 'Steering report',
    title: 'Portfolio',
    subtitle: filterText || 'All initiatives',
  });
  drawTotals(document, data);
  await drawInitiatives(
    document,
    data,
    filterText ? 'No initiative matches these filters.' : 'No initiatives yet.',
  );
}

export async function drawDecisionPages(
  document: ReportDocument,
  data: ReportData,
  decision: Decision,
): Promise<void> {
  const facts = [
    DECISION_STATUS_LABELS[decision.status],
    decision.decided_on && `Decided on ${formatDate(decision.decided_on)}`,
    decision.committee,
    decision.sponsor_id && `Sponsor: ${data.members.get(decision.sponsor_id)?.display_name}`,
    decision.review_date && `Review on ${formatDate(decision.review_date)}`,
  ];
  drawTitle(document, {
    category: 'Steering report · Decision',
    title: decision.title,
    subtitle: joinDetails(facts),
    health: decision.health,
  });
  drawTotals(document, data);
  const paragraphs = {
    'Why we decided this': decision.rationale,
    'Expected outcome': decision.expected_outcome,
  };
  for (const [heading, text] of Object.entries(paragraphs).filter(([, value]) => value)) {
    drawHeading(document, heading);
    document.appendText(text, { isParagraph: true });
  }
  await drawInitiatives(document, data, 'No initiative carries out this decision yet.');
}
