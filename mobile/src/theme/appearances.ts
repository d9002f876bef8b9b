import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {
  DecisionStatus,
  Health,
  InitiativeStatus,
  IssueSeverity,
  TaskStatus,
} from '@throughline/domain/entities';
import type { ColorName } from '.';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Appearance {
  icon: IconName;
  color: ColorName;
}

export const HEALTH_APPEARANCES: Record<Health, Appearance> = {
  green: { icon: 'check-circle', color: 'success' },
  amber: { icon: 'alert', color: 'warning' },
  red: { icon: 'alert-octagon', color: 'error' },
};

export const TASK_STATUS_APPEARANCES: Record<TaskStatus, Appearance> = {
  todo: { icon: 'circle-outline', color: 'textMuted' },
  in_progress: { icon: 'circle-half-full', color: 'warning' },
  blocked: { icon: 'minus-circle-outline', color: 'error' },
  done: { icon: 'check-circle', color: 'success' },
};

export const INITIATIVE_STATUS_COLORS: Record<InitiativeStatus, ColorName> = {
  draft: 'textMuted',
  active: 'primary',
  on_hold: 'warning',
  closed: 'success',
};
export const DECISION_STATUS_COLORS: Record<DecisionStatus, ColorName> = {
  proposed: 'warning',
  approved: 'primary',
  completed: 'success',
  withdrawn: 'textMuted',
};
export const ISSUE_SEVERITY_COLORS: Record<IssueSeverity, ColorName> = {
  low: 'textMuted',
  medium: 'secondary',
  high: 'warning',
  critical: 'error',
};

export const ENTITY_ICONS = {
  decision: 'gavel',
  initiative: 'briefcase-outline',
  milestone: 'flag-outline',
  task: 'checkbox-marked-circle-outline',
  indicator: 'chart-line',
  issue: 'alert-circle-outline',
  post: 'forum-outline',
  comment: 'comment-outline',
  time_entry: 'clock-outline',
} as const satisfies Record<string, IconName>;
