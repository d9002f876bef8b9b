import { useNavigation } from '@react-navigation/native';
import type { CustomField } from '@throughline/domain/entities';
import { joinDetails } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { ActionMenu, type MenuAction, Row } from '../Common';
import { FIELD_ENTITY_LABELS, FIELD_TYPE_ICONS, FIELD_TYPE_LABELS } from '../CustomFields/fieldTypes';
import { useCustomFieldActions } from './useCustomFieldActions';

export function FieldDefinitionRow({ field }: { field: CustomField }): ReactNode {
  const navigation = useNavigation();
  const { setArchived, deleteField } = useCustomFieldActions();
  const openEditor = (): void => navigation.navigate('CustomFieldEditor', { fieldId: field.id });
  const actions: MenuAction[] = [
    { label: 'Edit', icon: 'pencil-outline', onPress: openEditor },
    field.archived
      ? { label: 'Restore', icon: 'archive-arrow-up-outline', onPress: () => setArchived(field, false) }
      : {
          label: 'Archive',
          description: 'Hides the field and keeps its values',
          icon: 'archive-outline',
          onPress: () => setArchived(field, true),
        },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => deleteField(field) },
  ];
  const details = [
    field.archived && FIELD_ENTITY_LABELS[field.entity],
    FIELD_TYPE_LABELS[field.type],
    field.options.join(', '),
  ];
  return (
    <Row
      icon={FIELD_TYPE_ICONS[field.type]}
      iconColor={field.archived ? 'textMuted' : 'secondary'}
      title={field.label}
      titleColor={field.archived ? 'textMuted' : 'text'}
      subtitle={joinDetails(details)}
      trailing={null}
      trailingControl={
        <ActionMenu
          title={field.label}
          label={`Actions for ${field.label}`}
          color="textMuted"
          actions={actions}
        />
      }
      onPress={openEditor}
    />
  );
}
