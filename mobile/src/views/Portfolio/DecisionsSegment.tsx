import { useNavigation } from '@react-navigation/native';
import { type DecisionFilters, filterDecisions } from '@throughline/domain/decisions';
import type { ReactNode } from 'react';
import { Button, EmptyState, Fab, Notice, Skeleton, Stack } from '../../components/Common';
import {
  ALIGNMENT_PERIODS,
  AlignmentCard,
  AlignmentGapRows,
} from '../../components/Decisions/AlignmentSummary';
import { DecisionCard } from '../../components/Decisions/DecisionCard';
import { DecisionFilterBar } from '../../components/Decisions/DecisionFilterBar';
import { useAlignment, useDecisions } from '../../components/Decisions/useDecisions';
import { List } from '../../components/Layout';
import { NoMatchState } from '../../components/Portfolio/PortfolioEmptyState';
import { useCanWrite } from '../../hooks/useEntities';
import { usePreference } from '../../hooks/usePreference';
import { ENTITY_ICONS } from '../../theme/appearances';

const NO_FILTERS: DecisionFilters = {};

function RecentAlignment(): ReactNode {
  const navigation = useNavigation();
  const { label, dayCount } = ALIGNMENT_PERIODS.month;
  const { data, isLoading } = useAlignment(dayCount);
  if (isLoading) return <Skeleton cardCount={1} />;
  if (!data) return <Notice icon="cloud-off-outline" text="The hours per decision could not be loaded." />;
  return (
    <AlignmentCard alignment={data} periodLabel={label} onPress={() => navigation.navigate('Alignment')} />
  );
}

export function DecisionsSegment(): ReactNode {
  const navigation = useNavigation();
  const { decisions, gaps, status } = useDecisions();
  const [filters, setFilters] = usePreference('decisionFilters', NO_FILTERS);
  const canCreate = useCanWrite('decision', 'create');
  const hasDecisions = decisions.length > 0;
  const openEditor = (): void => navigation.navigate('DecisionEditor');

  const header = hasDecisions && (
    <Stack style={{ marginBottom: -4 }}>
      <Stack gap={12}>
        <RecentAlignment />
        <AlignmentGapRows gaps={gaps} />
      </Stack>
      <DecisionFilterBar decisions={decisions} filters={filters} onChange={setFilters} />
    </Stack>
  );
  const emptyState = hasDecisions ? (
    <NoMatchState title="No decisions match these filters" onClearFilters={() => setFilters(null)} />
  ) : (
    <EmptyState
      icon={ENTITY_ICONS.decision}
      title="No decisions yet"
      message="A decision records what was agreed and why, and shows how far its initiatives have carried it out."
    >
      {canCreate && <Button label="Record a decision" onPress={openEditor} />}
    </EmptyState>
  );
  return (
    <>
      <List
        status={status}
        data={filterDecisions(decisions, filters)}
        keyExtractor={({ id }) => id}
        hasFab={canCreate}
        header={header}
        emptyState={emptyState}
        renderItem={({ item }) => <DecisionCard decision={item} />}
      />
      {canCreate && <Fab label="New decision" onPress={openEditor} />}
    </>
  );
}
