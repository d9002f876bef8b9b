import { type Task, taskDefinition } from '@throughline/domain/entities';
import { type ReactNode, useState } from 'react';
import { useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { DurationField, FormSheet } from '../Form';

export function EstimateSheet({ task, onClose }: { task: Task; onClose(): void }): ReactNode {
  const writes = useWrites();
  const [baseVersion] = useState(task.version);
  const form = useZodForm({
    schema: taskDefinition.updateSchema,
    defaultValues: { estimate_hours: task.estimate_hours },
    onSubmit: (_values, changes) => writes.updateRecord('task', task.id, changes, { baseVersion }),
  });
  return (
    <FormSheet title="Estimate" subtitle={task.title} form={form} onClose={onClose}>
      <DurationField
        control={form.control}
        name="estimate_hours"
        label="Estimated time"
        hint="Leave it empty for no estimate."
        autoFocus
        selectTextOnFocus
        onSubmitEditing={async () => (await form.submitForm()) && onClose()}
      />
    </FormSheet>
  );
}
