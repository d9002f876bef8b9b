import type { DecisionFilters } from '@throughline/domain/decisions';
import type { Decision } from '@throughline/domain/entities';
import { DECISION_STATUS_LABELS, HEALTH_LABELS } from '@throughline/domain/labels';
import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { createOptions, sortOptions } from '../../utils/options';
import { FilterBar, FilterChip } from '../Common';
import { MemberFilterChip } from '../Portfolio/MemberFilterChip';

interface DecisionFilterBarProps {
  /** Unfiltered; they supply the sponsors and committees to choose from. */
  decisions: readonly Decision[];
  filters: DecisionFilters;
  onChange(filters: DecisionFilters): void;
}

export function DecisionFilterBar({ decisions, filters, onChange }: DecisionFilterBarProps): ReactNode {
  const committees = uniq(compact([...decisions, filters].map(({ committee }) => committee)));
  return (
    <FilterBar>
      <FilterChip
        label="Status"
        options={createOptions(DECISION_STATUS_LABELS)}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterChip
        label="Health"
        options={createOptions(HEALTH_LABELS)}
        value={filters.health}
        onChange={(health) => onChange({ ...filters, health })}
      />
      <MemberFilterChip
        label="Sponsor"
        memberIds={decisions.map((decision) => decision.sponsor_id)}
        value={filters.sponsor_id}
        onChange={(sponsorId) => onChange({ ...filters, sponsor_id: sponsorId })}
      />
      {committees.length > 0 && (
        <FilterChip
          label="Committee"
          options={sortOptions(committees.map((committee) => ({ value: committee, label: committee })))}
          value={filters.committee}
          onChange={(committee) => onChange({ ...filters, committee })}
        />
      )}
    </FilterBar>
  );
}
