import type { Initiative } from '@throughline/domain/entities';
import { filterInitiatives, type PortfolioFilters, sortInitiatives } from '@throughline/domain/portfolio';
import { useEntities } from '../../hooks/useEntities';
import { usePreference } from '../../hooks/usePreference';
import { type QueryStatus, useScope } from '../../hooks/useQueries';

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
