import type { Indicator } from '@throughline/domain/entities';
import { DIRECTION_LABELS, INDICATOR_KIND_LABELS } from '@throughline/domain/indicatorFormat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice, Section } from '../../components/Common';
import { AmountField, DateField, EditorScreen, SegmentField, TextField } from '../../components/Form';
import { useIndicatorForm } from '../../components/Indicators/useIndicatorForm';
import { RecordScreen } from '../../components/Layout';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEntity } from '../../hooks/useEntities';
import { useOrganisation } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { createOptions } from '../../utils/options';

const KIND_OPTIONS = createOptions({ KPI: 'KPI', KFI: 'KFI' });
const KIND_HINTS = {
  KPI: 'Missing its target puts the initiative at risk.',
  KFI: 'It does not change the initiative’s health.',
};

function IndicatorForm({
  initiativeId,
  indicator,
}: {
  initiativeId: string;
  indicator?: Indicator;
}): ReactNode {
  const { currency } = useOrganisation();
  const deleteIndicator = useDeleteRecord('indicator');
  const initiative = useEntity('initiative', initiativeId);
  const form = useIndicatorForm(initiativeId, indicator);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  return (
    <EditorScreen
      title={indicator ? 'Edit indicator' : 'New indicator'}
      form={form}
      deleteAction={
        indicator && {
          label: 'Delete indicator',
          onPress: () =>
            deleteIndicator(
              indicator.id,
              `This permanently removes “${indicator.name}” and all its measurements.`,
            ),
        }
      }
    >
      <TextField control={control} name="name" label="Name" autoFocus={!indicator} />
      {indicator && indicator.id === initiative?.spend_indicator_id ? (
        <Notice text="This indicator holds the total spend so far. Its target is the initiative’s budget." />
      ) : (
        <>
          <SegmentField
            control={control}
            name="kind"
            label="Kind"
            options={KIND_OPTIONS}
            hint={`${INDICATOR_KIND_LABELS[kind]}. ${KIND_HINTS[kind]}`}
          />
          <TextField
            control={control}
            name="unit"
            label="Unit"
            placeholder={`%, ${currency} or days`}
            autoCapitalize="none"
          />
          <AmountField control={control} name="target" label="Target" />
          <SegmentField
            control={control}
            name="direction"
            label="Direction"
            options={createOptions(DIRECTION_LABELS)}
          />
        </>
      )}
      <Section title="New measurement" detail="Optional" />
      <AmountField control={control} name="value" label="Measured value" />
      <DateField control={control} name="measured_on" label="Date" />
    </EditorScreen>
  );
}

export function IndicatorEditorScreen({ route: { params } }: ScreenProps<'IndicatorEditor'>): ReactNode {
  if (!params.indicatorId) return <IndicatorForm initiativeId={params.initiativeId} />;
  return (
    <RecordScreen isEditor entityName="indicator" id={params.indicatorId}>
      {(indicator) => <IndicatorForm initiativeId={indicator.initiative_id} indicator={indicator} />}
    </RecordScreen>
  );
}
