import { StackActions, useNavigation } from '@react-navigation/native';
import { type Decision, decisionDefinition } from '@throughline/domain/entities';
import { DECISION_STATUS_LABELS } from '@throughline/domain/labels';
import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { describeDecisionDeletion } from '../../components/Decisions/decisionText';
import { DateField, EditorScreen, SelectField, TextField } from '../../components/Form';
import { RecordScreen } from '../../components/Layout';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEntity } from '../../hooks/useEntities';
import { useMemberOptions } from '../../hooks/useOptions';
import { useCurrentMember, useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/routes';
import { createOptions } from '../../utils/options';

const FORM_FIELDS = [
  'title',
  'rationale',
  'expected_outcome',
  'status',
  'decided_on',
  'committee',
  'sponsor_id',
  'review_date',
] as const;

function DecisionForm({ decision }: { decision?: Decision }): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const deleteDecision = useDeleteRecord('decision');
  const sponsorOptions = useMemberOptions();
  const sponsor = useEntity('member', decision?.sponsor_id);
  const [newId] = useState(randomUUID);
  const [baseVersion] = useState(decision?.version);
  const newDecision = { ...decisionDefinition.getDefaults(useCurrentMember().id), title: '' };
  const form = useZodForm({
    schema: decisionDefinition.createSchema,
    defaultValues: pick(decision ?? newDecision, FORM_FIELDS),
    onSubmit: (values, changes) =>
      decision
        ? writes.updateRecord('decision', decision.id, changes, { baseVersion })
        : writes.createRecord('decision', { ...values, id: newId }),
  });
  const { control } = form;
  const openNewDecision = (): void =>
    navigation.dispatch(StackActions.replace('DecisionDetail', { decisionId: newId }));
  return (
    <EditorScreen
      title={decision ? 'Edit decision' : 'New decision'}
      form={form}
      onSaved={decision ? undefined : openNewDecision}
      deleteAction={
        decision && {
          label: 'Delete decision',
          onPress: () => deleteDecision(decision.id, describeDecisionDeletion(decision)),
        }
      }
    >
      <TextField control={control} name="title" label="Title" autoFocus={!decision} />
      <TextField
        control={control}
        name="rationale"
        label="Rationale"
        placeholder="Why this, and why now?"
        multiline
      />
      <TextField
        control={control}
        name="expected_outcome"
        label="Expected outcome"
        placeholder="What will be different once it is carried out?"
        multiline
      />
      <SelectField
        control={control}
        name="status"
        label="Status"
        options={createOptions(DECISION_STATUS_LABELS)}
      />
      <DateField
        control={control}
        name="decided_on"
        label="Decision date"
        hint="Left empty, it becomes the day of approval."
        isClearable
      />
      <TextField
        control={control}
        name="committee"
        label="Committee"
        placeholder="For example, Executive board"
      />
      <SelectField
        control={control}
        name="sponsor_id"
        label="Sponsor"
        options={sponsorOptions}
        emptyLabel="No sponsor"
        unlistedLabel={sponsor?.display_name}
      />
      <DateField control={control} name="review_date" label="Review date" isClearable />
    </EditorScreen>
  );
}

export function DecisionEditorScreen({ route: { params } }: ScreenProps<'DecisionEditor'>): ReactNode {
  if (!params?.decisionId) return <DecisionForm />;
  return (
    <RecordScreen isEditor entityName="decision" id={params.decisionId}>
      {(decision) => <DecisionForm decision={decision} />}
    </RecordScreen>
  );
}
