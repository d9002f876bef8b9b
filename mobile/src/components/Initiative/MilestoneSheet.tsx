import { type Initiative, type Milestone, milestoneDefinition } from '@throughline/domain/entities';
import { formatDate } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { DateField, FormSheet, TextField } from '../Form';

interface MilestoneSheetProps {
  initiative: Initiative;
  /** Without it the sheet creates a milestone. */
  milestone?: Milestone;
  onClose(): void;
}

export function MilestoneSheet({ initiative, milestone, onClose }: MilestoneSheetProps): ReactNode {
  const { id: initiativeId, name, end_date: endDate } = initiative;
  const writes = useWrites();
  const [baseVersion] = useState(milestone?.version);
  const form = useZodForm({
    schema: milestoneDefinition.createSchema,
    defaultValues: {
      initiative_id: initiativeId,
      title: milestone?.title ?? '',
      due: milestone?.due ?? endDate,
    },
    onSubmit: (values, changes) =>
      milestone
        ? writes.updateRecord('milestone', milestone.id, changes, { baseVersion })
        : writes.createRecord('milestone', values),
  });
  const { control } = form;
  const isAfterEnd = useWatch({ control, name: 'due' }) > endDate;
  return (
    <FormSheet
      title={milestone ? 'Edit milestone' : 'New milestone'}
      subtitle={name}
      form={form}
      onClose={onClose}
    >
      <TextField control={control} name="title" label="Title" autoFocus={!milestone} />
      <DateField
        control={control}
        name="due"
        label="Due date"
        hint={isAfterEnd ? `This is after the initiative ends on ${formatDate(endDate)}.` : undefined}
      />
    </FormSheet>
  );
}
