import type { PushPermissionStatus } from '../../adapters/pushService';
import { usePreference } from '../../hooks/usePreference';
import { useAdapters } from '../../hooks/useSession';

interface PushPermission {
  /** The last known status. PushManager refreshes it whenever the app enters the foreground. */
  status: PushPermissionStatus;
  refreshStatus(): Promise<void>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<void>;
}

export function usePushPermission(): PushPermission {
  const { pushService } = useAdapters();
  const [status, setStatus] = usePreference<PushPermissionStatus>('pushPermission', 'unavailable');
  return {
    status,
    async refreshStatus() {
      const newStatus = await pushService.getPermissionStatus();
      if (newStatus !== status) setStatus(newStatus);
    },
    requestPermission: async () => setStatus(await pushService.requestPermission()),
  };
}
