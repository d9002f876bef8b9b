import type { Initiative } from '@throughline/domain/entities';
import { assertMeasurementDate, createSpendIndicatorInput } from '@throughline/domain/indicators';
import type { ReactNode } from 'react';
import { useCurrentDate, useOrganisation, useWrites } from '../../hooks/useSession';
import { MeasurementSheet, type MeasurementValues } from '../Indicators/MeasurementSheet';

/** Adds a measurement to the initiative's spend indicator, which the first use creates. */
export function RecordSpendSheet({
  initiative,
  onClose,
}: {
  initiative: Initiative;
  onClose(): void;
}): ReactNode {
  const writes = useWrites();
  const currentDate = useCurrentDate();
  const { currency } = useOrganisation();

  async function createSpendIndicator(): Promise<string> {
    const id = await writes.createRecord('indicator', createSpendIndicatorInput(initiative, currency));
    await writes.updateRecord('initiative', initiative.id, { spend_indicator_id: id });
    return id;
  }

  async function recordSpend(values: MeasurementValues): Promise<void> {
    // Checked before the first write, so that a refused date leaves no indicator behind.
    assertMeasurementDate(values.measured_on, currentDate);
    const indicatorId = initiative.spend_indicator_id ?? (await createSpendIndicator());
    await writes.createRecord('measurement', { ...values, indicator_id: indicatorId });
  }

  return (
    <MeasurementSheet
      title="Record spend"
      subtitle={initiative.name}
      unit={currency}
      isSpend
      onSubmit={recordSpend}
      onClose={onClose}
    />
  );
}
