import { useNavigation } from '@react-navigation/native';
import type { CustomField } from '@throughline/domain/entities';
import { ENTITY_LABELS } from '@throughline/domain/labels';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ConnectionNotice } from '../../components/Account/ConnectionNotice';
import { OptionListField } from '../../components/Admin/OptionListField';
import { useCustomFieldActions } from '../../components/Admin/useCustomFieldActions';
import { useCustomFieldForm } from '../../components/Admin/useCustomFieldForm';
import { FIELD_ENTITY_LABELS, FIELD_TYPE_LABELS } from '../../components/CustomFields/fieldTypes';
import { EditorScreen, PickerField, SegmentField, TextField } from '../../components/Form';
import { RecordScreen } from '../../components/Layout';
import type { ScreenProps } from '../../navigation/routes';
import { createOptions } from '../../utils/options';

function CustomFieldForm({ field }: { field?: CustomField }): ReactNode {
  const navigation = useNavigation();
  const { deleteField } = useCustomFieldActions();
  const form = useCustomFieldForm(field);
  const { control } = form;
  const [type, entity] = useWatch({ control, name: ['type', 'entity'] });
  return (
    <EditorScreen
      title={field ? `${upperFirst(ENTITY_LABELS[entity])} field` : 'New field'}
      form={form}
      deleteAction={
        field && {
          label: 'Delete field',
          onPress: async () => (await deleteField(field)) && navigation.goBack(),
        }
      }
    >
      <ConnectionNotice />
      <TextField
        control={control}
        name="label"
        label="Label"
        placeholder="For example, Cost centre"
        autoFocus={!field}
      />
      {!field && (
        <SegmentField
          control={control}
          name="entity"
          label="Applies to"
          options={createOptions(FIELD_ENTITY_LABELS)}
        />
      )}
      <PickerField
        control={control}
        name="type"
        label="Type"
        options={createOptions(FIELD_TYPE_LABELS)}
        hint={`A choice field also becomes a filter on ${entity === 'task' ? 'the Board' : 'Portfolio'}.`}
      />
      {type === 'choice' && <OptionListField control={control} />}
    </EditorScreen>
  );
}

export function CustomFieldEditorScreen({ route: { params } }: ScreenProps<'CustomFieldEditor'>): ReactNode {
  if (!params?.fieldId) return <CustomFieldForm />;
  return (
    <RecordScreen isEditor entityName="custom_field" id={params.fieldId}>
      {(field) => <CustomFieldForm field={field} />}
    </RecordScreen>
  );
}
