import { z } from 'zod';
import { addDays, type CalendarDate, type DateRange } from './dates';
import { hasApproval, isReviewOverdue } from './decisions';
import { sumHours } from './durations';
import type { Decision, Initiative } from './entities';
import { dateSchema, idSchema } from './fields';

const MAX_DAY_COUNT = 3660;

/** Both dates are inclusive, and an omitted date leaves that end open. `day_count` replaces both dates. */
export const alignmentQuerySchema = z
  .object({
    start_date: dateSchema,
    end_date: dateSchema,
    day_count: z.coerce.number().int().min(1).max(MAX_DAY_COUNT),
  })
  .partial()
  .refine(({ start_date: startDate, end_date: endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['end_date'],
    message: 'End date must be on or after the start date',
  })
  .refine((query) => !query.day_count || !(query.start_date ?? query.end_date), {
    path: ['day_count'],
    message: 'day_count cannot be combined with start_date or end_date',
  });
export type AlignmentQuery = z.infer<typeof alignmentQuerySchema>;

/** A period of `day_count` days ends on `currentDate`. */
export function getAlignmentPeriod(
  { day_count: dayCount, ...dates }: AlignmentQuery,
  currentDate: CalendarDate,
): Partial<DateRange> {
  return dayCount ? { start_date: addDays(currentDate, 1 - dayCount), end_date: currentDate } : dates;
}

const alignmentGapsSchema = z.strictObject({
  decision_ids_without_initiative: z.array(idSchema),
  initiative_ids_without_decision: z.array(idSchema),
  decision_ids_past_review: z.array(idSchema),
});
export type AlignmentGaps = z.infer<typeof alignmentGapsSchema>;

/** Records with hours in the period, the most hours first. */
const hoursListSchema = z.array(z.strictObject({ id: idSchema, hours: z.number() }));
type HoursList = z.infer<typeof hoursListSchema>;

export const alignmentSchema = alignmentGapsSchema.extend({
  total_hours: z.number(),
  aligned_hours: z.number(),
  /** An initiative counts in full under each of its decisions, so the sum can exceed `aligned_hours`. */
  hours_by_decision: hoursListSchema,
  hours_by_unaligned_initiative: hoursListSchema,
});
export type Alignment = z.infer<typeof alignmentSchema>;

export type AlignmentDecision = Pick<Decision, 'id' | 'status' | 'review_date'>;
type AlignmentInitiative = Pick<Initiative, 'id' | 'status' | 'decision_ids'>;
/** `hours` are those logged in the period. */
export type InitiativeHours = AlignmentInitiative & { hours: number };

const listIds = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

function createAlignedPredicate(
  decisions: readonly AlignmentDecision[],
): (initiative: AlignmentInitiative) => boolean {
  const approvedIds = new Set(listIds(decisions.filter(hasApproval)));
  return (initiative) => initiative.decision_ids.some((id) => approvedIds.has(id));
}

function sortByHours(items: HoursList): HoursList {
  return items
    .filter(({ hours }) => hours > 0)
    .map(({ id, hours }) => ({ id, hours }))
    .sort((first, second) => second.hours - first.hours);
}

export function findAlignmentGaps(
  decisions: readonly AlignmentDecision[],
  initiatives: readonly AlignmentInitiative[],
  currentDate: CalendarDate,
): AlignmentGaps {
  const isAligned = createAlignedPredicate(decisions);
  const activeInitiatives = initiatives.filter(({ status }) => status === 'active');
  const servedDecisionIds = new Set(activeInitiatives.flatMap((initiative) => initiative.decision_ids));
  return {
    decision_ids_without_initiative: listIds(
      decisions.filter(({ id, status }) => status === 'approved' && !servedDecisionIds.has(id)),
    ),
    initiative_ids_without_decision: listIds(
      activeInitiatives.filter((initiative) => !isAligned(initiative)),
    ),
    decision_ids_past_review: listIds(decisions.filter((decision) => isReviewOverdue(decision, currentDate))),
  };
}

export function calculateAlignment(
  decisions: readonly AlignmentDecision[],
  initiatives: readonly InitiativeHours[],
  currentDate: CalendarDate,
): Alignment {
  const isAligned = createAlignedPredicate(decisions);
  const hourValuesByDecisionId = new Map(decisions.filter(hasApproval).map(({ id }) => [id, [] as number[]]));
  for (const { decision_ids: decisionIds, hours } of initiatives) {
    for (const id of decisionIds) hourValuesByDecisionId.get(id)?.push(hours);
  }
  return {
    ...findAlignmentGaps(decisions, initiatives, currentDate),
    total_hours: sumHours(initiatives.map(({ hours }) => hours)),
    aligned_hours: sumHours(initiatives.filter(isAligned).map(({ hours }) => hours)),
    hours_by_decision: sortByHours(
      Array.from(hourValuesByDecisionId, ([id, hourValues]) => ({ id, hours: sumHours(hourValues) })),
    ),
    hours_by_unaligned_initiative: sortByHours(initiatives.filter((initiative) => !isAligned(initiative))),
  };
}
