import type { Health } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { HealthBadge, Inline, PendingBadge, Stack, Text } from '../Common';

interface RecordBadgesProps {
  recordId: string;
  health: Health | null;
}

/** Stacked, so that a queued write takes no width from the text beside them. */
export function RecordBadges({ recordId, health }: RecordBadgesProps): ReactNode {
  return (
    <Stack gap={4} align="flex-end">
      <HealthBadge health={health} />
      <PendingBadge id={recordId} />
    </Stack>
  );
}

/** The first line of the card of an initiative or a decision. */
export function CardTitle({
  title,
  size = 18,
  ...badgeProps
}: RecordBadgesProps & { title: string; size?: 16 | 18 }): ReactNode {
  return (
    <Inline align="flex-start">
      <Text size={size} weight="bold" numberOfLines={3} grow>
        {title}
      </Text>
      <RecordBadges {...badgeProps} />
    </Inline>
  );
}
