import { type Issue, issueDefinition } from '@throughline/domain/entities';
import { isIssueOpen } from '@throughline/domain/issues';
import { ISSUE_SEVERITY_LABELS, TASK_STATUS_LABELS } from '@throughline/domain/labels';
import { pick } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { EditorScreen, SegmentField, SelectField, TextField } from '../../components/Form';
import { RecordScreen } from '../../components/Layout';
import { useEntity } from '../../hooks/useEntities';
import { useInitiativeOptions } from '../../hooks/useInitiativeOptions';
import { useMemberOptions } from '../../hooks/useOptions';
import { useScope } from '../../hooks/useQueries';
import { useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import { createOptions, sortOptions } from '../../utils/options';

const FORM_FIELDS = [
  'initiative_id',
  'title',
  'description',
  'severity',
  'task_id',
  'owner_id',
  'resolution',
] as const;

function IssueForm({ issue, params }: { issue?: Issue; params?: RouteParams['IssueEditor'] }): ReactNode {
  const writes = useWrites();
  const form = useZodForm({
    schema: issueDefinition.createSchema,
    defaultValues: issue
      ? pick(issue, FORM_FIELDS)
      : {
          initiative_id: params?.initiativeId,
          task_id: params?.taskId ?? null,
          owner_id: null,
          title: '',
          description: '',
          severity: 'medium',
        },
    onSubmit: (values, changes) =>
      issue
        ? writes.updateRecord('issue', issue.id, changes)
        : // An omitted owner_id selects the default owner.
          writes.createRecord('issue', { ...values, owner_id: values.owner_id ?? undefined }),
  });
  const { control, setValue } = form;
  const [initiativeId, taskId, severity] = useWatch({
    control,
    name: ['initiative_id', 'task_id', 'severity'],
  });
  const initiativeOptions = useInitiativeOptions(initiativeId);
  const ownerOptions = useMemberOptions('member');
  const owner = useEntity('member', issue?.owner_id);
  const { records: tasks } = useScope('task', { initiative_id: initiativeId ?? [] });
  const taskOptions = sortOptions(
    tasks.map(({ id, title, status }) => ({
      value: id,
      label: title,
      description: TASK_STATUS_LABELS[status],
    })),
  );
  const task = useEntity('task', taskId);
  useEffect(() => {
    if (task && task.initiative_id !== initiativeId) setValue('task_id', null);
  }, [task, initiativeId, setValue]);

  return (
    <EditorScreen title={issue ? 'Edit issue' : 'New issue'} form={form}>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What is wrong?"
        autoFocus={!issue}
      />
      <SegmentField
        control={control}
        name="severity"
        label="Severity"
        options={createOptions(ISSUE_SEVERITY_LABELS)}
        hint={
          severity === 'critical' ? 'The initiative shows as Off track until this is resolved.' : undefined
        }
      />
      <TextField control={control} name="description" label="Description" multiline />
      {issue && !isIssueOpen(issue) && (
        <TextField control={control} name="resolution" label="Resolution note" multiline />
      )}
      {!issue && (
        <SelectField control={control} name="initiative_id" label="Initiative" options={initiativeOptions} />
      )}
      {initiativeId ? (
        <SelectField
          control={control}
          name="task_id"
          label="Linked task"
          options={taskOptions}
          emptyLabel="No task"
          unlistedLabel="A task that has not loaded yet"
        />
      ) : null}
      <SelectField
        control={control}
        name="owner_id"
        label="Owner"
        options={ownerOptions}
        emptyLabel={issue ? 'No owner' : 'The initiative’s owner'}
        unlistedLabel={owner?.display_name}
      />
    </EditorScreen>
  );
}

export function IssueEditorScreen({ route: { params } }: ScreenProps<'IssueEditor'>): ReactNode {
  if (!params?.issueId) return <IssueForm params={params} />;
  return (
    <RecordScreen isEditor entityName="issue" id={params.issueId}>
      {(issue) => <IssueForm issue={issue} />}
    </RecordScreen>
  );
}
