import { useNavigation } from '@react-navigation/native';
import type { Decision, Initiative } from '@throughline/domain/entities';
import { groupBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { Button, Card, Inline, Notice, PagedItems, RowGroup, Section } from '../Common';
import { LinkedInitiativeRow } from './LinkedInitiativeRow';
import { LinkInitiativesSheet } from './LinkInitiativesSheet';

const PAGE_SIZE = 10;

interface LinkedInitiativesSectionProps {
  decision: Decision;
  initiatives: readonly Initiative[];
}

export function LinkedInitiativesSection({
  decision,
  initiatives,
}: LinkedInitiativesSectionProps): ReactNode {
  const navigation = useNavigation();
  const canLink = useCanWrite('decision', 'update', decision);
  const canCreate = useCanWrite('initiative', 'create');
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const linkedIds = initiatives.map(({ id }) => id).sort();
  const indicators = useScope('indicator', { initiative_id: linkedIds }).records;
  const indicatorsByInitiativeId = groupBy(indicators, (indicator) => indicator.initiative_id);
  return (
    <Section title="Initiatives" detail={initiatives.length || undefined}>
      {initiatives.length === 0 ? (
        <Card>
          <Notice icon="link-off" text="No initiative carries out this decision yet." />
        </Card>
      ) : (
        <PagedItems items={initiatives} pageSize={PAGE_SIZE}>
          {(visibleInitiatives) => (
            <RowGroup>
              {visibleInitiatives.map((initiative) => (
                <LinkedInitiativeRow
                  key={initiative.id}
                  initiative={initiative}
                  indicators={indicatorsByInitiativeId[initiative.id]}
                />
              ))}
            </RowGroup>
          )}
        </PagedItems>
      )}
      {canCreate && (
        <Inline align="stretch">
          {canLink && (
            <Button
              variant="outline"
              icon="link-variant"
              label="Link existing"
              accessibilityLabel="Link existing initiatives"
              isCompact
              grow
              onPress={() => setIsLinkSheetOpen(true)}
            />
          )}
          <Button
            variant="outline"
            icon="plus"
            label="New initiative"
            isCompact
            grow
            onPress={() => navigation.navigate('InitiativeEditor', { decisionId: decision.id })}
          />
        </Inline>
      )}
      {isLinkSheetOpen && (
        <LinkInitiativesSheet
          decisionId={decision.id}
          linkedIds={linkedIds}
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </Section>
  );
}
