import { useState } from 'react';
import { type BoardFilters, EMPTY_FILTERS, hasFieldFilter } from './boardFilters';

interface BoardFilterState {
  filters: BoardFilters;
  isSearchOpen: boolean;
  areFiltersOpen: boolean;
  updateFilters(changes: Partial<BoardFilters>): void;
  toggleSearch(): void;
  toggleFilters(): void;
}

/** Closing the search field or the filter bar clears it, so that no hidden control hides cards. */
export function useBoardFilters(initialFilters: Partial<BoardFilters>): BoardFilterState {
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, ...initialFilters });
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [areFiltersOpen, setAreFiltersOpen] = useState(hasFieldFilter(filters));
  return {
    filters,
    isSearchOpen,
    areFiltersOpen,
    updateFilters: (changes) => setFilters((currentFilters) => ({ ...currentFilters, ...changes })),
    toggleSearch: () => {
      setIsSearchOpen(!isSearchOpen);
      setFilters({ ...filters, query: '' });
    },
    toggleFilters: () => {
      setAreFiltersOpen(!areFiltersOpen);
      setFilters({ ...EMPTY_FILTERS, query: filters.query });
    },
  };
}
