import { sortInitiatives } from '@throughline/domain/portfolio';
import type { ReactNode } from 'react';
import { EmptyState, Notice } from '../../components/Common';
import { DecisionCard } from '../../components/Decisions/DecisionCard';
import { ALIGNMENT_GAP_NAMES, ALIGNMENT_GAP_TEXTS } from '../../components/Decisions/decisionText';
import { useDecisions } from '../../components/Decisions/useDecisions';
import { Header, List, Screen } from '../../components/Layout';
import { InitiativeCard } from '../../components/Portfolio/InitiativeCard';
import { useEntities } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routes';

export function AlignmentGapScreen({ route: { params } }: ScreenProps<'AlignmentGap'>): ReactNode {
  // A deep link can carry any string.
  const gap = ALIGNMENT_GAP_NAMES.find((name) => name === params?.gap) ?? 'decision_ids_without_initiative';
  const { title, icon, advice, emptyTitle } = ALIGNMENT_GAP_TEXTS[gap];
  const { decisions, gaps, status } = useDecisions();
  const gapIds = new Set(gaps[gap]);
  const records = [...decisions, ...sortInitiatives(useEntities('initiative'))].filter(({ id }) =>
    gapIds.has(id),
  );
  return (
    <Screen header={<Header title={title} />}>
      <List
        status={status}
        data={records}
        keyExtractor={({ id }) => id}
        header={records.length > 0 && <Notice icon={icon} text={advice} />}
        emptyState={<EmptyState icon="check-circle-outline" title={emptyTitle} />}
        renderItem={({ item }) =>
          'title' in item ? <DecisionCard decision={item} /> : <InitiativeCard initiative={item} />
        }
      />
    </Screen>
  );
}
