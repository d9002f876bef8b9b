import { useNavigation } from '@react-navigation/native';
import type { Indicator, Initiative } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { ENTITY_ICONS } from '../../theme/appearances';
import { Badge, Button, Card, Inline, Notice, QueryFallback, Section, Text } from '../Common';
import { IndicatorChart } from './IndicatorChart';
import { IndicatorPendingBadge } from './IndicatorPendingBadge';
import { IndicatorValue } from './IndicatorValue';

function IndicatorCard({ indicator }: { indicator: Indicator }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('IndicatorDetail', { indicatorId: indicator.id })}>
      <Inline>
        <Text numberOfLines={2} grow>
          {indicator.name}
        </Text>
        <IndicatorPendingBadge indicatorId={indicator.id} />
        <Badge label={indicator.kind} />
      </Inline>
      <IndicatorValue indicator={indicator} />
      <IndicatorChart indicator={indicator} />
    </Card>
  );
}

/** Leaves out the spend indicator, which the budget section shows. */
export function IndicatorsSection({ initiative }: { initiative: Initiative }): ReactNode {
  const navigation = useNavigation();
  const filter = { initiative_id: initiative.id };
  const canCreate = useCanWrite('indicator', 'create', filter);
  const { records, ...status } = useScope('indicator', filter);
  const indicators = records.filter(({ id }) => id !== initiative.spend_indicator_id);
  return (
    <Section title="Indicators" detail={indicators.length || undefined}>
      {indicators.map((indicator) => (
        <IndicatorCard key={indicator.id} indicator={indicator} />
      ))}
      {indicators.length === 0 && (
        <QueryFallback status={status} isCompact>
          <Card>
            <Notice
              icon={ENTITY_ICONS.indicator}
              text="No indicators yet. They track results against a target."
            />
          </Card>
        </QueryFallback>
      )}
      {canCreate && (
        <Button
          variant="outline"
          icon="plus"
          label="Add indicator"
          isCompact
          onPress={() => navigation.navigate('IndicatorEditor', { initiativeId: initiative.id })}
        />
      )}
    </Section>
  );
}
