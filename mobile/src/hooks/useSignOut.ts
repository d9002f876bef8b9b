import { formatCount } from '@throughline/domain/format';
import { selectPendingWriteCount } from '../store/selectors';
import { useConfirm } from './useConfirm';
import { useSyncEngine } from './useSession';

/** Returns the sign-out action, which asks first when it would erase unsaved writes. */
export function useSignOut(): () => Promise<void> {
  const engine = useSyncEngine();
  const confirmAction = useConfirm();
  return async () => {
    const state = engine.store.getState();
    const unsavedCount = selectPendingWriteCount(state) + state.queue.failed.length;
    const isConfirmed =
      unsavedCount === 0 ||
      (await confirmAction({
        title: 'Sign out and lose changes?',
        message: `Signing out erases ${formatCount(unsavedCount, 'change')} that the server has not saved.`,
        confirmLabel: 'Sign out',
        isDestructive: true,
      }));
    if (isConfirmed) await engine.signOut();
  };
}
