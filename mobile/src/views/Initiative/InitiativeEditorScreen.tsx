import { useNavigation } from '@react-navigation/native';
import { addDays } from '@throughline/domain/dates';
import { type Initiative, initiativeDefinition } from '@throughline/domain/entities';
import { INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { CustomFieldInputs } from '../../components/CustomFields/CustomFieldInputs';
import {
  AmountField,
  DateField,
  EditorScreen,
  MultiSelectField,
  SegmentField,
  SelectField,
  TextField,
} from '../../components/Form';
import { useDeleteInitiative } from '../../components/Initiative/useDeleteInitiative';
import { RecordScreen } from '../../components/Layout';
import { useEntities, useEntity } from '../../hooks/useEntities';
import { useMemberOptions, useOrgUnitOptions } from '../../hooks/useOptions';
import { useCurrentDate, useCurrentMember, useOrganisation, useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/routes';
import { createOptions, sortOptions } from '../../utils/options';
import { showToast } from '../../utils/toast';

const DEFAULT_DURATION_DAYS = 182;
const FORM_FIELDS = [
  'name',
  'description',
  'status',
  'owner_id',
  'org_unit_id',
  'start_date',
  'end_date',
  'budget',
  'decision_ids',
  'custom',
] as const;

function InitiativeForm({
  initiative,
  decisionId,
}: {
  initiative?: Initiative;
  decisionId?: string;
}): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const currentDate = useCurrentDate();
  const { currency } = useOrganisation();
  const [baseVersion] = useState(initiative?.version);
  const newInitiative = {
    ...initiativeDefinition.getDefaults(useCurrentMember().id),
    name: '',
    start_date: currentDate,
    end_date: addDays(currentDate, DEFAULT_DURATION_DAYS),
    decision_ids: decisionId ? [decisionId] : [],
  };
  const initialValues = pick(initiative ?? newInitiative, FORM_FIELDS);
  // The remembered filters of the Portfolio can hide the new initiative.
  const announceCreation = (initiativeId: string): void =>
    showToast('Initiative created', {
      tone: 'success',
      action: { label: 'Open', onPress: () => navigation.navigate('InitiativeDetail', { initiativeId }) },
    });
  const form = useZodForm({
    schema: initiativeDefinition.createSchema,
    defaultValues: initialValues,
    onSubmit: (values, changes) =>
      initiative
        ? writes.updateRecord('initiative', initiative.id, changes, { baseVersion })
        : writes.createRecord('initiative', values).then(announceCreation),
  });
  const { control } = form;
  const deleteInitiative = useDeleteInitiative(navigation.goBack);
  const ownerOptions = useMemberOptions('leader');
  const owner = useEntity('member', initiative?.owner_id);
  const unitOptions = useOrgUnitOptions();
  const decisionOptions = sortOptions(
    useEntities('decision')
      .filter(({ id, status }) => status !== 'withdrawn' || initialValues.decision_ids.includes(id))
      .map(({ id, title }) => ({ value: id, label: title })),
  );
  return (
    <EditorScreen
      title={initiative ? 'Edit initiative' : 'New initiative'}
      form={form}
      deleteAction={initiative && { label: 'Delete initiative', onPress: () => deleteInitiative(initiative) }}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!initiative} />
      <TextField control={control} name="description" label="Description" multiline />
      <SegmentField
        control={control}
        name="status"
        label="Status"
        options={createOptions(INITIATIVE_STATUS_LABELS)}
      />
      <DateField control={control} name="start_date" label="Start date" />
      <DateField control={control} name="end_date" label="End date" />
      <SelectField
        control={control}
        name="owner_id"
        label="Owner"
        options={ownerOptions}
        unlistedLabel={owner?.display_name}
      />
      <SelectField
        control={control}
        name="org_unit_id"
        label="Org unit"
        options={unitOptions}
        emptyLabel="No org unit"
      />
      <MultiSelectField
        control={control}
        name="decision_ids"
        label="Decisions it serves"
        options={decisionOptions}
      />
      <AmountField control={control} name="budget" label={`Budget (${currency})`} currency={currency} />
      <CustomFieldInputs control={control} entity="initiative" />
    </EditorScreen>
  );
}

export function InitiativeEditorScreen({ route: { params } }: ScreenProps<'InitiativeEditor'>): ReactNode {
  if (!params?.initiativeId) return <InitiativeForm decisionId={params?.decisionId} />;
  return (
    <RecordScreen isEditor entityName="initiative" id={params.initiativeId}>
      {(initiative) => <InitiativeForm initiative={initiative} />}
    </RecordScreen>
  );
}
