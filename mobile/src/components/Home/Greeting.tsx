import { formatDate } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useCurrentDate, useCurrentMember } from '../../hooks/useSession';
import { Stack, Text } from '../Common';

function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function Greeting(): ReactNode {
  const [firstName] = useCurrentMember().display_name.split(/\s/);
  const currentDate = useCurrentDate();
  const greeting = getGreeting(useNow().getHours());
  return (
    <Stack gap={0} grow>
      <Text role="heading" size={18} weight="bold" numberOfLines={3}>{`${greeting}, ${firstName}`}</Text>
      <Text size={14} color="textMuted">
        {formatDate(currentDate, 'long')}
      </Text>
    </Stack>
  );
}
