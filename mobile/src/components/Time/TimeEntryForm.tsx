import { formatHours } from '@throughline/domain/durations';
import { type TimeEntry, timeEntryDefinition } from '@throughline/domain/entities';
import { sumEntryHours } from '@throughline/domain/timesheets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../../hooks/useZodForm';
import { Button, Chip, Inline, Notice, Text } from '../Common';
import { DateField, DurationField, FormSheet, TextField } from '../Form';
import { useSubmission, useWeekEntries } from './workQueries';

const PRESET_HOURS = [0.25, 0.5, 1, 2, 4, 8];

type EntryValues = Pick<TimeEntry, 'work_date' | 'hours' | 'note'>;
const entryValuesSchema = timeEntryDefinition.updateSchema.required() as unknown as z.ZodType<EntryValues>;

interface TimeEntryFormProps {
  title: string;
  /** The initial values. A new entry has no `id`. */
  entry: Pick<TimeEntry, 'member_id' | 'task_title' | 'work_date'> & Partial<TimeEntry>;
  durationHint?: string;
  onSubmit(values: EntryValues, changes: Partial<EntryValues>): Promise<unknown>;
  onClose(): void;
  /** Adds a button that saves the form and then calls this function. */
  onCopy?(): void;
  /** Further actions, above Save. */
  children?: ReactNode;
}

export function TimeEntryForm({
  title,
  entry,
  durationHint,
  onSubmit,
  onClose,
  onCopy,
  children,
}: TimeEntryFormProps): ReactNode {
  const form = useZodForm({
    schema: entryValuesSchema,
    // DurationField holds null while it is empty.
    defaultValues: {
      work_date: entry.work_date,
      hours: entry.hours ?? (null as never),
      note: entry.note ?? '',
    },
    onSubmit,
  });
  const { control } = form;
  const [workDate, hours] = useWatch({ control, name: ['work_date', 'hours'] });
  const weekEntries = useWeekEntries(entry.member_id, workDate);
  const { submission } = useSubmission(entry.member_id, workDate);
  const otherEntries = weekEntries.records.filter(({ id }) => id !== entry.id);
  const dayTotal = formatHours(sumEntryHours(otherEntries, workDate));
  const isTotalComplete = !weekEntries.isLoading && !weekEntries.errorMessage;

  return (
    <FormSheet title={title} subtitle={entry.task_title} form={form} onClose={onClose}>
      <DateField control={control} name="work_date" label="Date" isLabelHidden />
      <DurationField control={control} name="hours" label="Duration" hint={durationHint} isLabelHidden />
      <Inline gap={4}>
        {PRESET_HOURS.map((presetHours) => (
          <Chip
            key={presetHours}
            label={formatHours(presetHours)}
            isSelected={presetHours === hours}
            grow
            onPress={() => form.setValue('hours', presetHours, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </Inline>
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Note (optional)"
        isLabelHidden
        multiline
        style={{ minHeight: 0, maxHeight: 120 }}
      />
      {submission ? (
        <Notice icon="lock-outline" color="warning" text="This day is in a submitted week." />
      ) : (
        <Text size={14} color="textMuted">
          {`${isTotalComplete ? '' : 'At least '}${dayTotal} ${entry.id ? 'in other entries' : 'already logged'} on this day`}
        </Text>
      )}
      {children && (
        <Inline justify="space-evenly" gap={0} wrap>
          {onCopy && (
            <Button
              variant="text"
              icon="content-copy"
              label="Copy to other days"
              isCompact
              onPress={async () => (await form.submitForm()) && onCopy()}
            />
          )}
          {children}
        </Inline>
      )}
    </FormSheet>
  );
}
