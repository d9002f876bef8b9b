import { type Alignment, type AlignmentGaps, findAlignmentGaps } from '@throughline/domain/alignment';
import { rollUpDecisions, sortDecisions } from '@throughline/domain/decisions';
import type { Decision } from '@throughline/domain/entities';
import { useEntities } from '../../hooks/useEntities';
import { type QueryStatus, useReport, useScope } from '../../hooks/useQueries';
import { useCurrentDate } from '../../hooks/useSession';

/** The server emits no decision event when a linked initiative changes, so roll-ups are computed from the store. */
export function useDecisions(): { decisions: Decision[]; gaps: AlignmentGaps; status: QueryStatus } {
  const { records, ...status } = useScope('decision');
  const initiatives = useEntities('initiative');
  const decisions = sortDecisions(rollUpDecisions(records, initiatives));
  return { decisions, gaps: findAlignmentGaps(decisions, initiatives, useCurrentDate()), status };
}

/** The request names no date, so its cached response is still found offline on a later day. */
export function useAlignment(dayCount: number): QueryStatus & { data: Alignment | undefined } {
  return useReport('/alignment', { day_count: dayCount }, ['decision', 'initiative', 'time_entry']);
}
