import { type Role, ROLES } from '@throughline/domain/entities';
import { ROLE_LABELS } from '@throughline/domain/labels';
import type { ColorName } from '../../theme';
import type { IconName } from '../../theme/appearances';
import type { Option } from '../../utils/options';

export const ROLE_APPEARANCES: Record<Role, { icon: IconName; color: ColorName; description: string }> = {
  viewer: {
    icon: 'eye-outline',
    color: 'textMuted',
    description: 'Follows the portfolio, posts and comments',
  },
  member: {
    icon: 'account-outline',
    color: 'secondary',
    description: 'Works on assigned tasks, logs time and raises issues',
  },
  leader: {
    icon: 'flag-outline',
    color: 'primary',
    description: 'Creates and runs initiatives, and records decisions',
  },
  admin: {
    icon: 'shield-account-outline',
    color: 'text',
    description: 'Edits everything, and manages people and settings',
  },
};

export const ROLE_OPTIONS: Option<Role>[] = ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  ...ROLE_APPEARANCES[role],
}));
