import type { Indicator, Measurement } from '@throughline/domain/entities';
import { formatDate } from '@throughline/domain/format';
import { formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import { type ReactNode, useState } from 'react';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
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
  const deleteMeasurement = useDeleteRecord('measurement');
  const [baseVersion] = useState(version);
  const summary = `${formatIndicatorValue(value, indicator.unit, { isExact: true })} on ${formatDate(date)}`;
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
        onPress={async () => (await deleteMeasurement(id, summary)) && props.onClose()}
      />
    </MeasurementSheet>
  );
}
