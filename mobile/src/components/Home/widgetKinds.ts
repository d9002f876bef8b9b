import type { WidgetKind, WidgetScope } from '@throughline/domain/entities';
import { ENTITY_ICONS, type IconName } from '../../theme/appearances';

interface WidgetKindDetails {
  label: string;
  description: string;
  icon: IconName;
  isHalfWidth?: boolean;
}

export const WIDGET_KIND_DETAILS: Record<WidgetKind, WidgetKindDetails> = {
  kpi_tile: {
    label: 'KPI tile',
    description: 'An indicator’s latest value against its target',
    icon: 'speedometer',
    isHalfWidth: true,
  },
  trend: {
    label: 'Trend line',
    description: 'How an indicator moves over time',
    icon: ENTITY_ICONS.indicator,
  },
  task_counts: {
    label: 'Task counts',
    description: 'How many tasks have each status',
    icon: ENTITY_ICONS.task,
  },
  overdue: {
    label: 'Overdue tasks',
    description: 'What is late, the oldest first',
    icon: 'clock-alert-outline',
  },
  open_issues: {
    label: 'Open issues',
    description: 'Unresolved issues by severity',
    icon: ENTITY_ICONS.issue,
    isHalfWidth: true,
  },
};

export const WIDGET_SCOPE_LABELS: Record<WidgetScope, string> = {
  member: 'Mine',
  initiative: 'One initiative',
  organisation: 'Whole organisation',
};
