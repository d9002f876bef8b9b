import type { Initiative } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import type { DeletionSummary } from '@throughline/domain/initiativeReports';
import { canDeleteTimeEntries, createLockedEntriesError } from '@throughline/domain/initiatives';
import { ConnectionError, hasErrorCode } from '../../api/http';
import { useConfirm } from '../../hooks/useConfirm';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useCurrentMember, useIsOnline, useSession } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toast';

/** Without a `summary`, the initiative's counters give every figure but the number of issues. */
function describeDeletion(initiative: Initiative, summary: DeletionSummary | undefined): string {
  const { task_count: taskCount, logged_hours: loggedHours } = summary ?? initiative;
  const issues = summary ? formatCount(summary.issue_count, 'issue') : 'all issues';
  return (
    `This permanently removes “${initiative.name}” with ${formatCount(taskCount, 'task')}, ${issues} and ` +
    `${formatCount(loggedHours, 'logged hour')}, as well as its milestones, indicators and posts.` +
    (summary?.has_locked_entries ? ' Some of those hours are in submitted timesheets.' : '')
  );
}

/** Returns the action that confirms, deletes an initiative and leaves its screens. It offers to close it instead. */
export function useDeleteInitiative(onClosed?: () => void): (initiative: Initiative) => Promise<void> {
  const { api, writes } = useSession();
  const actor = useCurrentMember();
  const confirmAction = useConfirm();
  const deleteRecord = useDeleteRecord('initiative');
  const isOnline = useIsOnline();

  /** Resolves to undefined on a connection error, and for an initiative whose create is still queued. */
  function fetchSummary(id: string): Promise<DeletionSummary | undefined> {
    return api.fetchJson<DeletionSummary>(`/initiatives/${id}/deletion-summary`).catch((error: unknown) => {
      if (error instanceof ConnectionError || hasErrorCode(error, 'not_found')) return undefined;
      throw error;
    });
  }

  async function closeInitiative(id: string): Promise<void> {
    await writes.updateRecord('initiative', id, { status: 'closed' });
    showToast('Initiative closed', { tone: 'success' });
    onClosed?.();
  }

  async function explainLockedEntries({ id, status }: Initiative): Promise<void> {
    const message = getErrorMessage(createLockedEntriesError(id));
    if (status === 'closed') return showToast(message, { tone: 'error' });
    if (await confirmAction({ title: 'Close this initiative instead?', message, confirmLabel: 'Close it' }))
      await closeInitiative(id);
  }

  return async (initiative) => {
    const { id, status } = initiative;
    const summary = isOnline ? await fetchSummary(id) : undefined;
    if (!canDeleteTimeEntries(actor, summary?.has_locked_entries ?? false))
      return explainLockedEntries(initiative);
    const closeAction = { label: 'Close instead', onPress: () => closeInitiative(id) };
    await deleteRecord(
      id,
      describeDeletion(initiative, summary),
      status === 'closed' ? undefined : closeAction,
    );
  };
}
