import type { Indicator, Measurement } from '@throughline/domain/entities';
import { formatDate } from '@throughline/domain/format';
import { formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import { type ReactNode, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useWrites } from '../../hooks/useSession';
import { Button } from '../Common';
import { MeasurementSheet } from './MeasurementSheet';

interface CorrectMeasurementSheetProps {
  indicator: Indicator;
  measurement: Measurement;
  isSpend: boolean;
  onClose(): void;
}

export function CorrectMeasurementSheet({ indicator, ...props }: CorrectMeasurementSheetProps): ReactNode {
  const { id, version, value, measured_on: date } = props.measurement;
  const writes = useWrites();
  const confirmAction = useConfirm();
  const [baseVersion] = useState(version);

  async function deleteMeasurement(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this measurement?',
      message: `${formatIndicatorValue(value, indicator.unit, { isExact: true })} on ${formatDate(date)}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writes.deleteRecord('measurement', id);
    props.onClose();
  }

  return (
    <MeasurementSheet
      {...props}
      title="Correct measurement"
      subtitle={indicator.name}
      unit={indicator.unit}
      onSubmit={(_values, changes) => writes.updateRecord('measurement', id, changes, { baseVersion })}
    >
      <Button
        variant="danger"
        icon="trash-can-outline"
        label="Delete measurement"
        onPress={deleteMeasurement}
      />
    </MeasurementSheet>
  );
}
