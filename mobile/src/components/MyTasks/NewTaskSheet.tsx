import { useNavigation } from '@react-navigation/native';
import { taskDefinition } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { useMemberOptions } from '../../hooks/useOptions';
import { useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { createNameOptions } from '../../utils/options';
import { showToast } from '../../utils/toast';
import { DateField, DurationField, FormSheet, SelectField, TextField } from '../Form';
import { useManagedInitiatives } from './useManagedInitiatives';

interface NewTaskSheetProps {
  /** Preselected where the member may add tasks to it. */
  initiativeId: string | null;
  assigneeId: string | null;
  onClose(): void;
}

export function NewTaskSheet({ initiativeId, assigneeId, onClose }: NewTaskSheetProps): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const initiatives = useManagedInitiatives();
  const memberOptions = useMemberOptions('member');
  const initiative =
    initiatives.length === 1 ? initiatives[0] : initiatives.find(({ id }) => id === initiativeId);
  const form = useZodForm({
    schema: taskDefinition.createSchema,
    defaultValues: {
      title: '',
      initiative_id: initiative?.id ?? '',
      assignee_id: assigneeId,
      due: null,
      estimate_hours: null,
    },
    async onSubmit(values) {
      const taskId = await writes.createRecord('task', values);
      showToast('Task added', {
        tone: 'success',
        action: { label: 'Open', onPress: () => navigation.navigate('TaskDetail', { taskId }) },
      });
    },
  });
  const { control } = form;
  return (
    <FormSheet title="New task" submitLabel="Add task" form={form} onClose={onClose}>
      <TextField control={control} name="title" label="Title" autoFocus />
      <SelectField
        control={control}
        name="initiative_id"
        label="Initiative"
        options={createNameOptions(initiatives)}
      />
      <SelectField
        control={control}
        name="assignee_id"
        label="Assignee"
        options={memberOptions}
        emptyLabel="Unassigned"
      />
      <DateField control={control} name="due" label="Due date" isClearable />
      <DurationField control={control} name="estimate_hours" label="Estimate" />
    </FormSheet>
  );
}
