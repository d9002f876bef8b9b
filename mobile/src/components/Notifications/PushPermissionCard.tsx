import type { ReactNode } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { Button, Card, Icon, Inline, Stack, Text } from '../Common';
import { usePushPermission } from './usePushPermission';

/** Explains push before the system's prompt, which iOS shows only once. */
export function PushPermissionCard(): ReactNode {
  const { status, requestPermission } = usePushPermission();
  const [isDismissed, setIsDismissed] = usePreference('isPushCardDismissed', false);
  if (status !== 'undetermined' || isDismissed) return null;
  return (
    <Card>
      <Inline gap={12} align="flex-start">
        <Icon name="bell-ring-outline" color="secondary" size={24} />
        <Stack gap={2} grow>
          <Text weight="semibold">Know when you are needed</Text>
          <Text size={14} color="textMuted">
            Get a push notification when you are assigned work or mentioned, and before a task is due.
          </Text>
        </Stack>
      </Inline>
      <Inline justify="flex-end">
        <Button label="Not now" variant="text" isCompact onPress={() => setIsDismissed(true)} />
        <Button label="Turn on" isCompact onPress={requestPermission} />
      </Inline>
    </Card>
  );
}
