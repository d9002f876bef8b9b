import { useNavigation } from '@react-navigation/native';
import { HEALTH_LABELS, INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import type { PortfolioFilters } from '@throughline/domain/portfolio';
import { isNil, omitBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { useOrgUnitOptions } from '../../hooks/useOptions';
import { useShareFile } from '../../hooks/useShareFile';
import { createOptions } from '../../utils/options';
import { ActionMenu, FilterBar, FilterChip, Inline, Stack } from '../Common';
import { CustomFieldFilterChips } from '../CustomFields/CustomFieldFilterChips';
import { HealthSummary } from './HealthSummary';
import { MemberFilterChip } from './MemberFilterChip';
import type { FilteredPortfolio } from './useFilteredPortfolio';

function PortfolioMenu({ filters }: { filters: PortfolioFilters }): ReactNode {
  const navigation = useNavigation();
  const shareFile = useShareFile();
  const canImport = useCanWrite('initiative', 'create');
  const params = omitBy({ ...filters, custom: filters.custom && JSON.stringify(filters.custom) }, isNil);
  return (
    <ActionMenu
      title="Portfolio"
      subtitle="The report and the export follow your filters."
      actions={[
        {
          label: 'Steering report (PDF)',
          icon: 'file-pdf-box',
          onPress: () => shareFile('/reports/portfolio.pdf', params),
        },
        {
          label: 'Export initiatives (CSV)',
          icon: 'file-export-outline',
          onPress: () => shareFile('/exports/initiatives.csv', params),
        },
        canImport && {
          label: 'Import initiatives',
          icon: 'file-import-outline',
          onPress: () => navigation.navigate('Import'),
        },
      ]}
    />
  );
}

/** The filters, the health summary and the menu that the initiative list and the timeline share. */
export function PortfolioToolbar({
  portfolio: { initiatives, allInitiatives, filters, setFilters },
}: {
  portfolio: FilteredPortfolio;
}): ReactNode {
  const unitOptions = useOrgUnitOptions();
  return (
    <Stack gap={0} style={{ marginVertical: -4 }}>
      <FilterBar>
        <FilterChip
          label="Org unit"
          options={unitOptions}
          value={filters.org_unit_id}
          onChange={(unitId) => setFilters({ ...filters, org_unit_id: unitId })}
        />
        <FilterChip
          label="Status"
          options={createOptions(INITIATIVE_STATUS_LABELS)}
          value={filters.status}
          onChange={(status) => setFilters({ ...filters, status })}
        />
        <MemberFilterChip
          label="Owner"
          memberIds={allInitiatives.map((initiative) => initiative.owner_id)}
          value={filters.owner_id}
          onChange={(ownerId) => setFilters({ ...filters, owner_id: ownerId })}
        />
        <FilterChip
          label="Health"
          options={createOptions(HEALTH_LABELS)}
          value={filters.health}
          onChange={(health) => setFilters({ ...filters, health })}
        />
        <CustomFieldFilterChips
          entity="initiative"
          filters={filters.custom ?? {}}
          onChange={(custom) => setFilters({ ...filters, custom })}
        />
      </FilterBar>
      <Inline gap={0} style={{ marginRight: -12 }}>
        <Stack grow>
          <HealthSummary initiatives={initiatives} />
        </Stack>
        <PortfolioMenu filters={filters} />
      </Inline>
    </Stack>
  );
}
