import type { Measurement } from '@throughline/domain/entities';
import { formatDate } from '@throughline/domain/format';
import { formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { Icon, PendingBadge, Row } from '../Common';

interface MeasurementRowProps {
  measurement: Measurement;
  unit: string;
  onPress?(): void;
}

export function MeasurementRow({ measurement, unit, onPress }: MeasurementRowProps): ReactNode {
  const author = useEntity('member', measurement.entered_by);
  return (
    <Row
      testID="measurement"
      title={formatIndicatorValue(measurement.value, unit, { isExact: true })}
      subtitle={formatDate(measurement.measured_on) + (author ? ` · ${author.display_name}` : '')}
      badge={<PendingBadge id={measurement.id} />}
      trailing={onPress && <Icon name="pencil-outline" />}
      onPress={onPress}
    />
  );
}
