import type { Indicator } from '@throughline/domain/entities';
import { useCloseRecordScreens } from '../../hooks/useCloseRecordScreens';
import { useConfirm } from '../../hooks/useConfirm';
import { useWrites } from '../../hooks/useSession';

/** Returns the action that confirms, deletes an indicator and leaves its screens. */
export function useDeleteIndicator(): (indicator: Indicator) => Promise<void> {
  const writes = useWrites();
  const confirmAction = useConfirm();
  const closeRecordScreens = useCloseRecordScreens();
  return async ({ id, name }) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this indicator?',
      message: `This permanently removes “${name}” and all its measurements.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writes.deleteRecord('indicator', id);
    closeRecordScreens(id);
  };
}
