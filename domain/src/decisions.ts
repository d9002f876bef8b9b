import { round, sumBy } from 'es-toolkit';
import type { CalendarDate } from './dates';
import { sumHours } from './durations';
import { type Decision, type DecisionStatus, type Health, HEALTH_LEVELS, type Initiative } from './entities';
import { calculateProgress } from './initiatives';
import { getHealthRank, getReportedHealth } from './portfolio';

export type Rollup = Pick<
  Decision,
  'progress' | 'health' | 'task_count' | 'done_task_count' | 'total_budget' | 'actual_spend' | 'logged_hours'
>;

/** A null or absent filter matches every decision. */
export interface DecisionFilters {
  status?: DecisionStatus | null;
  health?: Health | null;
  sponsor_id?: string | null;
  committee?: string | null;
}

const STATUS_ORDER: readonly DecisionStatus[] = ['approved', 'proposed', 'completed', 'withdrawn'];

/** Totals a set of distinct initiatives: those of a decision, an org unit or the whole portfolio. */
export function calculateRollup(initiatives: readonly Initiative[]): Rollup {
  const taskCount = sumBy(initiatives, (initiative) => initiative.task_count);
  const doneTaskCount = sumBy(initiatives, (initiative) => initiative.done_task_count);
  const fundedInitiatives = initiatives.filter(({ status }) => status !== 'draft');
  const healthRanks = initiatives.map(getReportedHealth).map(getHealthRank);
  return {
    progress: calculateProgress(doneTaskCount, taskCount),
    health: HEALTH_LEVELS[Math.max(-1, ...healthRanks)] ?? null,
    task_count: taskCount,
    done_task_count: doneTaskCount,
    total_budget: round(
      sumBy(fundedInitiatives, (initiative) => initiative.budget ?? 0),
      2,
    ),
    actual_spend: round(
      sumBy(fundedInitiatives, (initiative) => initiative.actual_spend ?? 0),
      2,
    ),
    logged_hours: sumHours(initiatives.map((initiative) => initiative.logged_hours)),
  };
}

/** Returns `decisions` with their links and roll-ups recomputed from the `decision_ids` of `initiatives`. */
export function rollUpDecisions(
  decisions: readonly Decision[],
  initiatives: readonly Initiative[],
): Decision[] {
  const initiativesByDecisionId = new Map(decisions.map(({ id }) => [id, [] as Initiative[]]));
  for (const initiative of initiatives) {
    for (const id of initiative.decision_ids) initiativesByDecisionId.get(id)?.push(initiative);
  }
  return decisions.map((decision) => {
    const linkedInitiatives = initiativesByDecisionId.get(decision.id) ?? [];
    return {
      ...decision,
      ...calculateRollup(linkedInitiatives),
      initiative_ids: linkedInitiatives.map(({ id }) => id).sort(),
    };
  });
}

export function hasApproval({ status }: Pick<Decision, 'status'>): boolean {
  return status === 'approved' || status === 'completed';
}

/**
 * An approval records `memberId`, and `writeDate` where the decision has no date yet.
 * A return to `proposed` clears the approver; a withdrawal keeps it.
 */
export function deriveApproval(
  previous: Pick<Decision, 'status'> | null,
  decision: Pick<Decision, 'status' | 'decided_on'>,
  memberId: string,
  writeDate: CalendarDate,
): Partial<Pick<Decision, 'approved_by' | 'decided_on'>> {
  if (decision.status === 'proposed') return { approved_by: null };
  if (!hasApproval(decision) || (previous && hasApproval(previous))) return {};
  return { approved_by: memberId, decided_on: decision.decided_on ?? writeDate };
}

/** A completed or withdrawn decision needs no review. */
export function isReviewOverdue(
  { status, review_date: reviewDate }: Pick<Decision, 'status' | 'review_date'>,
  currentDate: CalendarDate,
): boolean {
  return (status === 'proposed' || status === 'approved') && reviewDate !== null && reviewDate < currentDate;
}

export function filterDecisions(decisions: readonly Decision[], filters: DecisionFilters): Decision[] {
  const fields = (Object.keys(filters) as (keyof DecisionFilters)[]).filter((field) => filters[field]);
  return decisions.filter((decision) => fields.every((field) => decision[field] === filters[field]));
}

/** Approved decisions first; within a status the worst health, then the most recent. */
export function sortDecisions(decisions: readonly Decision[]): Decision[] {
  const getTime = (decision: Decision): number => Date.parse(decision.decided_on ?? decision.created_at);
  return [...decisions].sort(
    (first, second) =>
      STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
      getHealthRank(second.health) - getHealthRank(first.health) ||
      getTime(second) - getTime(first),
  );
}
