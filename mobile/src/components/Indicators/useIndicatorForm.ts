import { type Indicator, INDICATOR_KINDS } from '@throughline/domain/entities';
import { amountSchema, createTextSchema, dateSchema, nameSchema } from '@throughline/domain/fields';
import { assertMeasurementDate } from '@throughline/domain/indicators';
import { MAX_NAME_LENGTH } from '@throughline/domain/limits';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { z } from 'zod';
import { useCurrentDate, useWrites } from '../../hooks/useSession';
import { useZodForm, type ZodForm } from '../../hooks/useZodForm';

const INDICATOR_FIELDS = ['name', 'kind', 'unit', 'target'] as const;

const formSchema = z.object({
  name: nameSchema,
  kind: z.enum(INDICATOR_KINDS),
  unit: createTextSchema(MAX_NAME_LENGTH),
  target: amountSchema,
  direction: z.enum(['higher', 'lower']),
  value: amountSchema.nullable(),
  measured_on: dateSchema,
});
type FormValues = z.infer<typeof formSchema>;

/** The form that creates or updates an indicator and, where a value is entered, adds a measurement. */
export function useIndicatorForm(
  initiativeId: string,
  indicator: Indicator | undefined,
): ZodForm<FormValues> {
  const writes = useWrites();
  const currentDate = useCurrentDate();
  const [baseVersion] = useState(indicator?.version);

  async function saveIndicator(values: FormValues, changes: Partial<FormValues>): Promise<string> {
    const direction = { higher_is_better: values.direction === 'higher' };
    if (!indicator) {
      const input = { ...pick(values, INDICATOR_FIELDS), ...direction, initiative_id: initiativeId };
      return writes.createRecord('indicator', input);
    }
    const fieldChanges = { ...pick(changes, INDICATOR_FIELDS), ...(changes.direction && direction) };
    await writes.updateRecord('indicator', indicator.id, fieldChanges, { baseVersion });
    return indicator.id;
  }

  return useZodForm({
    schema: formSchema,
    defaultValues: {
      ...(indicator ? pick(indicator, INDICATOR_FIELDS) : { name: '', kind: 'KPI', unit: '' }),
      direction: indicator?.higher_is_better === false ? 'lower' : 'higher',
      value: null,
      measured_on: currentDate,
    },
    async onSubmit(values, changes) {
      const { value, measured_on: measuredOn } = values;
      if (value === null) return saveIndicator(values, changes);
      // Checked before the first write, so that correcting the date does not create a second indicator.
      assertMeasurementDate(measuredOn, currentDate);
      const indicatorId = await saveIndicator(values, changes);
      return writes.createRecord('measurement', {
        indicator_id: indicatorId,
        value,
        measured_on: measuredOn,
      });
    },
  });
}
