import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ConnectionNotice } from '../../components/Account/ConnectionNotice';
import { FieldDefinitionRow } from '../../components/Admin/FieldDefinitionRow';
import { Button, EmptyState, Fab, QueryFallback, RowGroup, Section } from '../../components/Common';
import { FIELD_ENTITY_LABELS } from '../../components/CustomFields/fieldTypes';
import { Header, Screen, ScrollContent } from '../../components/Layout';
import { useScope } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';
import { createOptions } from '../../utils/options';

const SECTIONS = createOptions({ ...FIELD_ENTITY_LABELS, archived: 'Archived' });

export function CustomFieldsScreen({ navigation }: ScreenProps<'CustomFields'>): ReactNode {
  const scope = useScope('custom_field');
  const fieldsBySection = groupBy(scope.records, (field) => (field.archived ? 'archived' : field.entity));
  const openEditor = (): void => navigation.navigate('CustomFieldEditor');
  return (
    <Screen header={<Header title="Custom fields" />}>
      <ScrollContent style={{ paddingBottom: sizes.fabClearance }}>
        <ConnectionNotice />
        {scope.records.length === 0 && (
          <QueryFallback status={scope}>
            <EmptyState
              icon="tag-plus-outline"
              title="No custom fields yet"
              message="Add what your company tracks on initiatives and tasks, such as a cost centre or a priority."
            >
              <Button label="Add your first field" onPress={openEditor} />
            </EmptyState>
          </QueryFallback>
        )}
        {SECTIONS.filter(({ value }) => value in fieldsBySection).map(({ value, label }) => (
          <Section key={value} title={label} detail={fieldsBySection[value].length}>
            <RowGroup>
              {fieldsBySection[value].map((field) => (
                <FieldDefinitionRow key={field.id} field={field} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
      <Fab label="New custom field" onPress={openEditor} />
    </Screen>
  );
}
