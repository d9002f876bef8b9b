import { StackActions, useNavigation } from '@react-navigation/native';
import type { PushPayload } from '@throughline/domain/notifications';
import { noop } from 'es-toolkit';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import {
  useAdapters,
  useCurrentMember,
  useIsOnline,
  useOrganisation,
  useSession,
  useSyncEngine,
} from '../../hooks/useSession';
import { getRecordRoute } from '../../navigation/recordRoutes';
import { selectCurrentMember } from '../../store/selectors';
import { usePushPermission } from './usePushPermission';

/** Runs `action` now and at each return to the foreground, ignoring failures. Returns the function that unsubscribes. */
function runInForeground(action: () => Promise<unknown>): () => void {
  action().catch(noop);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') action().catch(noop);
  });
  return () => subscription.remove();
}

/** Registration repeats, because tokens change and a sign-out on another device clears the member's token. */
function useTokenRegistration(): void {
  const { pushService } = useAdapters();
  const session = useSession();
  const isOnline = useIsOnline();
  const { plan } = useOrganisation();
  const { status, refreshStatus } = usePushPermission();
  const handleForeground = useEffectEvent(refreshStatus);
  useEffect(() => runInForeground(() => handleForeground()), []);

  const canRegister = status === 'granted' && isOnline && plan === 'full';
  useEffect(() => {
    if (!canRegister) return;
    return runInForeground(async () => {
      const data = { push_token: await pushService.fetchToken() };
      await session.sendOnlineWrite({ method: 'PATCH', url: '/me', data });
    });
  }, [canRegister, pushService, session]);
}

function usePushMessages(): void {
  const { pushService } = useAdapters();
  const { store } = useSyncEngine();
  const session = useSession();
  const navigation = useNavigation();
  const memberId = useCurrentMember().id;

  const handleTap = useEffectEvent(({ id, target_type: targetType, target_id: targetId }: PushPayload) => {
    navigation.dispatch(StackActions.push(...getRecordRoute(targetType, targetId)));
    // The queue accepts only loaded records, and a notification that arrived in the background is not loaded yet.
    void session
      .sendOnlineWrite({ method: 'PATCH', url: `/notifications/${id}`, data: { read: true } })
      .catch(() => session.writes.updateRecord('notification', id, { read: true }, { isBackground: true }));
  });

  useEffect(() => {
    const unsubscribeFromMessages = pushService.subscribeToMessages(memberId, (payload) =>
      handleTap(payload),
    );
    return () => {
      unsubscribeFromMessages();
      const hasMembershipEnded = selectCurrentMember(store.getState())?.id !== memberId;
      if (hasMembershipEnded) pushService.dismissMessages().catch(noop);
    };
  }, [pushService, store, memberId]);
}

export function PushManager(): ReactNode {
  useTokenRegistration();
  usePushMessages();
  return null;
}
