import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { ENTITY_ICONS } from '../../theme/appearances';
import { Button, EmptyState } from '../Common';
import type { FilteredPortfolio } from './useFilteredPortfolio';

export function NoMatchState({
  title,
  onClearFilters,
}: {
  title: string;
  onClearFilters(): void;
}): ReactNode {
  return (
    <EmptyState icon="filter-remove-outline" title={title}>
      <Button variant="outline" label="Clear filters" onPress={onClearFilters} />
    </EmptyState>
  );
}

export function PortfolioEmptyState({ portfolio }: { portfolio: FilteredPortfolio }): ReactNode {
  const navigation = useNavigation();
  const canCreate = useCanWrite('initiative', 'create');
  if (portfolio.allInitiatives.length > 0) {
    return (
      <NoMatchState
        title="No initiatives match these filters"
        onClearFilters={() => portfolio.setFilters(null)}
      />
    );
  }
  return (
    <EmptyState
      icon={ENTITY_ICONS.initiative}
      title="No initiatives yet"
      message={
        canCreate
          ? 'An initiative holds the tasks, milestones and indicators that carry out a decision.'
          : 'They appear here as soon as a leader creates one.'
      }
    >
      {canCreate && (
        <>
          <Button label="Create an initiative" onPress={() => navigation.navigate('InitiativeEditor')} />
          <Button variant="text" label="Import initiatives" onPress={() => navigation.navigate('Import')} />
        </>
      )}
    </EmptyState>
  );
}
