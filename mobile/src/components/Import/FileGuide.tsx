import { formatNumber } from '@throughline/domain/format';
import type { ImportEntityName } from '@throughline/domain/imports';
import { COUNT_LIMITS, MAX_UPLOAD_BYTES } from '@throughline/domain/limits';
import type { ReactNode } from 'react';
import { useCustomFields } from '../../hooks/useCustomFields';
import type { IconName } from '../../theme/appearances';
import { Badge, Card, Icon, Inline, Notice, Row, RowGroup, Section, Stack, Text } from '../Common';

interface ColumnHint {
  icon: IconName;
  title: string;
  subtitle?: string;
  isRequired?: boolean;
}

const COLUMN_HINTS: Record<ImportEntityName, ColumnHint[]> = {
  task: [
    { icon: 'format-title', title: 'Title', subtitle: 'Or Summary, Task name, Card name', isRequired: true },
    { icon: 'account-outline', title: 'Assignee', subtitle: 'A member’s name or e-mail address' },
    { icon: 'circle-half-full', title: 'Status', subtitle: 'To do, In progress, Blocked, Done or similar' },
    { icon: 'calendar-outline', title: 'Due date', subtitle: '2027-03-31, 31/03/2027 or 31 Mar 2027' },
    { icon: 'clock-outline', title: 'Estimate', subtitle: 'In hours: 1.5, 1:30 or 90m' },
    { icon: 'text', title: 'Description, Milestone, Checklist' },
  ],
  initiative: [
    { icon: 'format-title', title: 'Name', subtitle: 'Or Initiative, Project, Title', isRequired: true },
    {
      icon: 'calendar-outline',
      title: 'Start date, End date',
      subtitle: '2027-03-31 or 31 Mar 2027',
      isRequired: true,
    },
    { icon: 'account-outline', title: 'Owner', subtitle: 'A leader’s name or e-mail address; otherwise you' },
    { icon: 'circle-half-full', title: 'Status', subtitle: 'Draft, Active, On hold, Closed or similar' },
    { icon: 'text', title: 'Description, Org unit, Budget' },
  ],
};

/** Says what an import file may contain. */
export function FileGuide({ entityName }: { entityName: ImportEntityName }): ReactNode {
  const customLabels = useCustomFields(entityName).map(({ label }) => label);
  return (
    <>
      <Card>
        <Inline gap={12}>
          <Icon name="file-table-outline" size={32} color="primary" />
          <Stack gap={0} grow>
            <Text weight="semibold">Start from a spreadsheet</Text>
            <Text size={12} color="textMuted">
              CSV or XLSX, up to {MAX_UPLOAD_BYTES / 2 ** 20} MB and {formatNumber(COUNT_LIMITS.import_rows)}{' '}
              rows
            </Text>
          </Stack>
        </Inline>
        <Text size={14} color="textMuted">
          Use one row per {entityName}, under a row of column names.
          {entityName === 'task' && ' A file exported from Jira, Asana, Planner or Trello works too.'}
        </Text>
      </Card>
      <Section title="Columns it can have">
        <RowGroup>
          {COLUMN_HINTS[entityName].map(({ isRequired, ...hint }) => (
            <Row key={hint.title} {...hint} titleSize={14} badge={isRequired && <Badge label="Required" />} />
          ))}
          {customLabels.length > 0 && (
            <Row icon="tune" title="Your custom fields" titleSize={14} subtitle={customLabels.join(', ')} />
          )}
        </RowGroup>
      </Section>
      <Notice text="You check a preview before anything is saved. Importing a file again creates no duplicates." />
    </>
  );
}
