import type { Measurement } from '@throughline/domain/entities';
import { amountSchema, dateSchema } from '@throughline/domain/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useCurrentDate, useOrganisation } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { SheetProps } from '../Common';
import { AmountField, DateField, FormSheet } from '../Form';

const measurementFormSchema = z.object({ value: amountSchema, measured_on: dateSchema });
export type MeasurementValues = z.infer<typeof measurementFormSchema>;

interface MeasurementSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  unit: string;
  isSpend: boolean;
  /** The measurement to correct. */
  measurement?: Measurement;
  onSubmit(values: MeasurementValues, changes: Partial<MeasurementValues>): Promise<unknown>;
  /** Shown after the fields. */
  children?: ReactNode;
}

export function MeasurementSheet({
  unit,
  isSpend,
  measurement,
  onSubmit,
  children,
  ...sheetProps
}: MeasurementSheetProps): ReactNode {
  const currentDate = useCurrentDate();
  const { currency } = useOrganisation();
  const form = useZodForm({
    schema: measurementFormSchema,
    defaultValues: { value: measurement?.value, measured_on: measurement?.measured_on ?? currentDate },
    onSubmit,
  });
  return (
    <FormSheet {...sheetProps} form={form}>
      <AmountField
        control={form.control}
        name="value"
        label={(isSpend ? 'Total spend so far' : 'Value') + (unit && ` (${unit})`)}
        hint={isSpend ? 'Everything spent since the start, not only the latest amount.' : undefined}
        currency={isSpend ? currency : undefined}
        autoFocus={!measurement}
      />
      <DateField control={form.control} name="measured_on" label="Date" />
      {children}
    </FormSheet>
  );
}
