import type { Initiative } from '@throughline/domain/entities';
import { formatDate } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useCustomFields } from '../../hooks/useCustomFields';
import { useCanWrite } from '../../hooks/useEntities';
import { useWrites } from '../../hooks/useSession';
import { Card, PropertyRow, RowGroup, Section, Text } from '../Common';
import { CustomFieldRow } from '../CustomFields/CustomFieldRow';

export function AboutSection({ initiative }: { initiative: Initiative }): ReactNode {
  const writes = useWrites();
  const canEdit = useCanWrite('initiative', 'update', initiative);
  const customFields = useCustomFields('initiative');
  return (
    <Section title="About">
      {initiative.description !== '' && (
        <Card>
          <Text size={14} selectable>
            {initiative.description}
          </Text>
        </Card>
      )}
      <RowGroup>
        <PropertyRow icon="calendar-start" label="Start date" value={formatDate(initiative.start_date)} />
        <PropertyRow icon="calendar-end" label="End date" value={formatDate(initiative.end_date)} />
        {customFields.map((field) => (
          <CustomFieldRow
            key={field.id}
            field={field}
            values={initiative.custom}
            onChange={
              canEdit ? (custom) => writes.updateRecord('initiative', initiative.id, { custom }) : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
