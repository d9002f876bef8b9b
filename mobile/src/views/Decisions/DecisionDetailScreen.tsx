import type { Decision } from '@throughline/domain/entities';
import { sortInitiatives } from '@throughline/domain/portfolio';
import type { ReactNode } from 'react';
import { CommentThread } from '../../components/Comments/CommentThread';
import { Card, PagedItems, Section, Skeleton, Text } from '../../components/Common';
import { AttentionSection } from '../../components/Decisions/AttentionSection';
import { DecisionActions } from '../../components/Decisions/DecisionActions';
import { DecisionHeading } from '../../components/Decisions/DecisionHeading';
import { LinkedInitiativesSection } from '../../components/Decisions/LinkedInitiativesSection';
import { HistorySection } from '../../components/History/HistorySection';
import { LatestStatusUpdate } from '../../components/Initiative/LatestStatusUpdate';
import { Header, RecordScreen, Screen, ScrollContent } from '../../components/Layout';
import { RollupCard } from '../../components/Portfolio/Rollup';
import { useScope } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';

const STATUS_UPDATE_PAGE_SIZE = 3;

function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text size={14} selectable>
          {text}
        </Text>
      </Card>
    </Section>
  );
}

function DecisionDetail({ decision }: { decision: Decision }): ReactNode {
  const { records, isLoading } = useScope('initiative');
  const initiatives = sortInitiatives(
    records.filter((initiative) => initiative.decision_ids.includes(decision.id)),
  );
  const updatedInitiatives = initiatives.filter((initiative) => initiative.last_status_update_at);
  return (
    <Screen
      header={
        <Header title="Decision">
          <DecisionActions decision={decision} />
        </Header>
      }
    >
      <ScrollContent>
        <DecisionHeading decision={decision} />
        {initiatives.length > 0 && (
          <>
            <RollupCard title="Execution" initiatives={initiatives} />
            <AttentionSection initiatives={initiatives} />
          </>
        )}
        {isLoading ? (
          <Skeleton cardCount={2} />
        ) : (
          <LinkedInitiativesSection decision={decision} initiatives={initiatives} />
        )}
        <TextSection title="Why we decided this" text={decision.rationale} />
        <TextSection title="Expected outcome" text={decision.expected_outcome} />
        {updatedInitiatives.length > 0 && (
          <Section title="Latest status updates">
            <PagedItems items={updatedInitiatives} pageSize={STATUS_UPDATE_PAGE_SIZE}>
              {(visibleInitiatives) =>
                visibleInitiatives.map(({ id }) => <LatestStatusUpdate key={id} initiativeId={id} />)
              }
            </PagedItems>
          </Section>
        )}
        <CommentThread targetType="decision" targetId={decision.id} title="Discussion" />
        <HistorySection filter={{ entity_type: 'decision', entity_id: decision.id }} />
      </ScrollContent>
    </Screen>
  );
}

export function DecisionDetailScreen({ route: { params } }: ScreenProps<'DecisionDetail'>): ReactNode {
  return (
    <RecordScreen entityName="decision" id={params.decisionId}>
      {(decision) => <DecisionDetail decision={decision} />}
    </RecordScreen>
  );
}
