import { useNavigation } from '@react-navigation/native';
import type { Indicator, Measurement } from '@throughline/domain/entities';
import { formatNumber } from '@throughline/domain/format';
import { INDICATOR_KIND_LABELS } from '@throughline/domain/indicatorFormat';
import { sortMeasurements } from '@throughline/domain/indicators';
import { type ReactNode, useState } from 'react';
import { Button, EmptyState, GroupItem, IconButton, PendingBadge, Section } from '../../components/Common';
import { CorrectMeasurementSheet } from '../../components/Indicators/CorrectMeasurementSheet';
import { IndicatorSummary } from '../../components/Indicators/IndicatorSummary';
import { MeasurementRow } from '../../components/Indicators/MeasurementRow';
import { MeasurementSheet } from '../../components/Indicators/MeasurementSheet';
import { Header, List, RecordScreen, Screen } from '../../components/Layout';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { useWrites } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { ENTITY_ICONS } from '../../theme/appearances';

function IndicatorDetail({ indicator }: { indicator: Indicator }): ReactNode {
  const { id, unit, initiative_id: initiativeId } = indicator;
  const navigation = useNavigation();
  const writes = useWrites();
  const canEdit = useCanWrite('indicator', 'update', indicator);
  const isSpend = useEntity('initiative', initiativeId)?.spend_indicator_id === id;
  const { records, ...status } = useScope('measurement', { indicator_id: id });
  const [sheet, setSheet] = useState<'create' | Measurement | null>(null);
  const sheetProps = { isSpend, onClose: () => setSheet(null) };
  const createLabel = isSpend ? 'Record spend' : 'Add measurement';
  const header = (
    <Header title="Indicator" subtitle={INDICATOR_KIND_LABELS[indicator.kind]}>
      <PendingBadge id={id} />
      {canEdit && (
        <IconButton
          icon="pencil-outline"
          label="Edit indicator"
          onPress={() => navigation.navigate('IndicatorEditor', { initiativeId, indicatorId: id })}
        />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <List
        data={sortMeasurements(records).reverse()}
        status={status}
        gap={0}
        keyExtractor={(measurement) => measurement.id}
        header={
          <IndicatorSummary indicator={indicator} isSpend={isSpend}>
            {canEdit && <Button icon="plus" label={createLabel} onPress={() => setSheet('create')} />}
            {records.length > 0 && <Section title="Measurements" detail={formatNumber(records.length)} />}
          </IndicatorSummary>
        }
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === records.length - 1}>
            <MeasurementRow
              measurement={item}
              unit={unit}
              onPress={canEdit ? () => setSheet(item) : undefined}
            />
          </GroupItem>
        )}
        emptyState={
          <EmptyState
            icon={ENTITY_ICONS.indicator}
            title="No measurements yet"
            message={
              canEdit ? 'Add the first value to start the chart.' : 'The initiative’s owner adds them.'
            }
          />
        }
      />
      {sheet === 'create' ? (
        <MeasurementSheet
          {...sheetProps}
          title={createLabel}
          subtitle={indicator.name}
          unit={unit}
          onSubmit={(values) => writes.createRecord('measurement', { ...values, indicator_id: id })}
        />
      ) : (
        sheet && <CorrectMeasurementSheet {...sheetProps} indicator={indicator} measurement={sheet} />
      )}
    </Screen>
  );
}

export function IndicatorDetailScreen({ route }: ScreenProps<'IndicatorDetail'>): ReactNode {
  return (
    <RecordScreen entityName="indicator" id={route.params.indicatorId}>
      {(indicator) => <IndicatorDetail indicator={indicator} />}
    </RecordScreen>
  );
}
