import type { Health } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { HealthBadge, Inline, PendingBadge, Stack, Text } from '../Common';

interface CardTitleProps {
  recordId: string;
  title: string;
  health: Health | null;
  size?: 16 | 18;
}

/** The first line of the card of an initiative or a decision. */
export function CardTitle({ recordId, title, health, size = 18 }: CardTitleProps): ReactNode {
  return (
    <Inline align="flex-start">
      <Text size={size} weight="bold" numberOfLines={3} grow>
        {title}
      </Text>
      <Stack gap={4} align="flex-end">
        <HealthBadge health={health} />
        <PendingBadge id={recordId} />
      </Stack>
    </Inline>
  );
}
