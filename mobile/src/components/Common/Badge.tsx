import type { Health } from '@throughline/domain/entities';
import { HEALTH_LABELS } from '@throughline/domain/labels';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsPending } from '../../hooks/useEntities';
import { useIsOnline } from '../../hooks/useSession';
import { type ColorName, colors, radii } from '../../theme';
import { HEALTH_APPEARANCES, type IconName } from '../../theme/appearances';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

/** An online write is normally confirmed sooner, and a badge for it would only flicker. */
const PENDING_BADGE_DELAY_MS = 600;

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'secondary', icon }: BadgeProps): ReactNode {
  return (
    <Inline gap={4} style={styles.badge}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text size={12} weight="semibold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Inline>
  );
}

/** A small icon and label, for the details line of a card. */
export function IconLabel({
  label,
  color = 'textMuted',
  icon,
  accessibilityLabel,
}: BadgeProps & { icon: IconName; accessibilityLabel?: string }): ReactNode {
  return (
    <Inline
      gap={4}
      style={styles.iconLabel}
      {...(accessibilityLabel && { accessible: true, role: 'img', 'aria-label': accessibilityLabel })}
    >
      <Icon name={icon} color={color} size={14} />
      <Text size={12} color={color} numberOfLines={1}>
        {label}
      </Text>
    </Inline>
  );
}

export function HealthBadge({ health }: { health: Health | null }): ReactNode {
  return health && <Badge label={HEALTH_LABELS[health]} {...HEALTH_APPEARANCES[health]} />;
}

function DelayedPendingBadge(): ReactNode {
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PENDING_BADGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    (hasDelayElapsed || !isOnline) && <Badge label="pending" color="warning" icon="cloud-upload-outline" />
  );
}

/** Shown while the record or checklist item `id` has a queued write. */
export function PendingBadge({ id }: { id: string }): ReactNode {
  return useIsPending(id) && <DelayedPendingBadge />;
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: colors.background,
    borderRadius: radii.badge,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  iconLabel: { flexShrink: 1 },
});
