import type { ReactNode } from 'react';
import type { PushPermissionStatus } from '../../adapters/pushService';
import { useAdapters } from '../../hooks/useSession';
import { Badge, Row } from '../Common';
import { usePushPermission } from './usePushPermission';

const STATUS_DESCRIPTIONS: Record<PushPermissionStatus, string> = {
  granted: 'Change this in your device settings',
  undetermined: 'Tap to hear about assignments and mentions',
  denied: 'Allow them in your device settings',
  unavailable: 'Not available here. The list in the app still fills.',
};

export function PushPermissionRow(): ReactNode {
  const { pushService } = useAdapters();
  const { status, requestPermission } = usePushPermission();
  const changePermission = status === 'undetermined' ? requestPermission : pushService.openSettings;
  return (
    <Row
      icon="bell-ring-outline"
      iconColor="secondary"
      title="Push notifications"
      subtitle={STATUS_DESCRIPTIONS[status]}
      badge={
        status === 'granted' ? <Badge label="On" color="success" /> : <Badge label="Off" color="textMuted" />
      }
      onPress={status === 'unavailable' ? undefined : changePermission}
    />
  );
}
