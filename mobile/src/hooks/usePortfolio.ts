import { type Alignment, type AlignmentGaps, findAlignmentGaps } from '@throughline/domain/alignment';
import { addDays } from '@throughline/domain/dates';
import { rollUpDecisions, sortDecisions } from '@throughline/domain/decisions';
import type { Decision, Initiative } from '@throughline/domain/entities';
import { filterInitiatives, type PortfolioFilters, sortInitiatives } from '@throughline/domain/portfolio';
import { useEntities } from './useEntities';
import { usePreference } from './usePreference';
import { type QueryStatus, useReport, useScope } from './useQueries';
import { useCurrentDate } from './useSession';

const NO_FILTERS: PortfolioFilters = {};

export interface FilteredPortfolio {
  /** Filtered, with the worst health first. */
  initiatives: Initiative[];
  allInitiatives: readonly Initiative[];
  status: QueryStatus;
  filters: PortfolioFilters;
  /** Null clears every filter. */
  setFilters(filters: PortfolioFilters | null): void;
}

/** The initiatives that match the filters remembered on this device. */
export function useFilteredPortfolio(): FilteredPortfolio {
  const { records, ...status } = useScope('initiative');
  const [filters, setFilters] = usePreference('portfolioFilters', NO_FILTERS);
  const definitions = { units: useEntities('org_unit'), customFields: useEntities('custom_field') };
  const initiatives = sortInitiatives(filterInitiatives(records, filters, definitions));
  return { initiatives, allInitiatives: records, status, filters, setFilters };
}

/** The server emits no decision event when a linked initiative changes, so roll-ups are computed from the store. */
export function useDecisions(): { decisions: Decision[]; gaps: AlignmentGaps; status: QueryStatus } {
  const { records, ...status } = useScope('decision');
  const initiatives = useEntities('initiative');
  const decisions = sortDecisions(rollUpDecisions(records, initiatives));
  return { decisions, gaps: findAlignmentGaps(decisions, initiatives, useCurrentDate()), status };
}

/** The hours of the last `dayCount` days, today included. */
export function useAlignment(dayCount: number): QueryStatus & { data: Alignment | undefined } {
  const currentDate = useCurrentDate();
  const period = { start_date: addDays(currentDate, 1 - dayCount), end_date: currentDate };
  return useReport('/alignment', period, ['decision', 'initiative', 'time_entry']);
}
