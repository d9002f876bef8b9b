import { useNavigation } from '@react-navigation/native';
import type { Initiative } from '@throughline/domain/entities';
import { formatCompactNumber, formatMoney, formatShortDate, joinDetails } from '@throughline/domain/format';
import { describeBudgetShare } from '@throughline/domain/indicatorFormat';
import { type ReactNode, useState } from 'react';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useCurrentDate, useOrganisation } from '../../hooks/useSession';
import { Button, Card, Icon, Inline, ProgressBar, Section, Stat, Text } from '../Common';
import { IndicatorPendingBadge } from '../Indicators/IndicatorPendingBadge';
import { RecordSpendSheet } from './RecordSpendSheet';

/** A larger amount would wrap in half the width of a small phone. */
const MAX_EXACT_AMOUNT = 10_000_000;

function SpendSummary({ initiative }: { initiative: Initiative }): ReactNode {
  const { budget, actual_spend: spend, spend_indicator_id: indicatorId } = initiative;
  const { currency } = useOrganisation();
  if (spend === null || indicatorId === null) return null;
  const { label, percent, color } = describeBudgetShare(spend, budget);
  const isOverspent = color === 'error';
  const balance =
    budget !== null && `${formatMoney(Math.abs(budget - spend), currency)} ${isOverspent ? 'over' : 'left'}`;
  return (
    <>
      {percent !== null && (
        <ProgressBar
          label="Budget used"
          percent={percent}
          color={isOverspent ? color : 'primary'}
          showsPercent={false}
        />
      )}
      <Inline>
        <Text size={14} color={color} grow>
          {joinDetails([label, balance])}
        </Text>
        <IndicatorPendingBadge indicatorId={indicatorId} />
      </Inline>
    </>
  );
}

export function BudgetSection({ initiative }: { initiative: Initiative }): ReactNode {
  const { budget, actual_spend: spend, spend_indicator_id: indicatorId } = initiative;
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { currency } = useOrganisation();
  const canRecord = useCanWrite('measurement', 'create', { initiative_id: initiative.id });
  const spendDate = useEntity('indicator', indicatorId)?.latest_measured_on;
  const [isRecording, setIsRecording] = useState(false);
  const formatAmount = (amount: number | null): string =>
    amount === null
      ? '—'
      : (amount < MAX_EXACT_AMOUNT ? formatMoney : formatCompactNumber)(Math.round(amount), currency);
  return (
    <Section
      title="Spend"
      detail={spendDate ? `As of ${formatShortDate(spendDate, currentDate)}` : undefined}
    >
      <Card
        testID="initiative-spend"
        onPress={indicatorId ? () => navigation.navigate('IndicatorDetail', { indicatorId }) : undefined}
      >
        <Inline>
          <Stat value={formatAmount(spend)} label={spend === null ? 'no spend recorded' : 'spent'} />
          <Stat value={formatAmount(budget)} label="budget" />
          {indicatorId !== null && <Icon name="chevron-right" />}
        </Inline>
        <SpendSummary initiative={initiative} />
      </Card>
      {canRecord && (
        <Button
          variant="outline"
          icon="plus"
          label="Record spend"
          isCompact
          onPress={() => setIsRecording(true)}
        />
      )}
      {isRecording && <RecordSpendSheet initiative={initiative} onClose={() => setIsRecording(false)} />}
    </Section>
  );
}
