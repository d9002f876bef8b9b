import { formatHours } from '@throughline/domain/durations';
import type { CreateInput } from '@throughline/domain/entities';
import { formatDate, formatMoney, joinDetails } from '@throughline/domain/format';
import type { ImportProblem, ImportResult } from '@throughline/domain/imports';
import { INITIATIVE_STATUS_LABELS, TASK_STATUS_LABELS } from '@throughline/domain/labels';
import { isNotNil } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { useOrganisation } from '../../hooks/useSession';
import { ENTITY_ICONS, INITIATIVE_STATUS_COLORS, TASK_STATUS_APPEARANCES } from '../../theme/appearances';
import { Badge, Icon, Inline, Row, Stack, Text } from '../Common';
import { describeLocation } from './questions';

type PreviewRowProps = { row: ImportResult['preview_rows'][number] };

const DUPLICATE_BADGE = <Badge label="Already here" color="textMuted" />;

export function TaskPreviewRow({ row }: PreviewRowProps): ReactNode {
  const task = row.values as CreateInput<'task'>;
  const { status = 'todo', due, estimate_hours: estimateHours } = task;
  const assignee = useEntity('member', task.assignee_id);
  const details = [
    TASK_STATUS_LABELS[status],
    assignee?.display_name ?? 'Unassigned',
    due && formatDate(due),
    isNotNil(estimateHours) && `${formatHours(estimateHours)} h`,
  ];
  return (
    <Row
      icon={TASK_STATUS_APPEARANCES[status].icon}
      iconColor={TASK_STATUS_APPEARANCES[status].color}
      title={task.title}
      titleSize={14}
      subtitle={joinDetails(details)}
      badge={row.is_duplicate && DUPLICATE_BADGE}
    />
  );
}

export function InitiativePreviewRow({ row }: PreviewRowProps): ReactNode {
  const initiative = row.values as CreateInput<'initiative'>;
  const { status = 'draft', budget } = initiative;
  const { currency } = useOrganisation();
  const owner = useEntity('member', initiative.owner_id);
  const details = [
    `${formatDate(initiative.start_date)} – ${formatDate(initiative.end_date)}`,
    isNotNil(budget) && formatMoney(budget, currency),
    INITIATIVE_STATUS_LABELS[status],
    owner?.display_name,
  ];
  return (
    <Row
      icon={ENTITY_ICONS.initiative}
      iconColor={INITIATIVE_STATUS_COLORS[status]}
      title={initiative.name}
      titleSize={14}
      subtitle={joinDetails(details)}
      badge={row.is_duplicate && DUPLICATE_BADGE}
    />
  );
}

export function ProblemRow({
  problem,
  color,
}: {
  problem: ImportProblem;
  color: 'error' | 'warning';
}): ReactNode {
  return (
    <Inline gap={12} style={styles.problem} testID={`import-${color}`}>
      <Icon name={color === 'error' ? 'alert-circle-outline' : 'alert-outline'} color={color} />
      <Stack gap={0} grow>
        <Text size={12} color="textMuted">
          {describeLocation(problem)}
        </Text>
        <Text size={14}>{problem.message}</Text>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ problem: { paddingHorizontal: 16, paddingVertical: 10 } });
