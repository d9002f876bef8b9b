import { addDays, getWeekStart } from '@throughline/domain/dates';
import type { EntityName, Filter } from '@throughline/domain/entities';
import { hasRole } from '@throughline/domain/permissions';
import { uniq } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useTable } from '../../hooks/useEntities';
import { useCurrentDate, useCurrentMember, useSession } from '../../hooks/useSession';
import {
  createOpenTaskFilter,
  createRecentlyDoneFilter,
  createSubmissionFilter,
  createWeekEntryFilter,
} from './workQueries';

/** Unlike `useScope`, it stays subscribed under other screens, so the cache never evicts the scope. */
function usePrefetch<Name extends EntityName>(entityName: Name, filter: Filter<Name>): void {
  const { queries } = useSession();
  const serializedFilter = JSON.stringify(filter);
  useEffect(
    () => queries.subscribeToQuery({ entityName, filter: JSON.parse(serializedFilter) }),
    [queries, entityName, serializedFilter],
  );
}

function MemberWorkPrefetcher({ memberId }: { memberId: string }): ReactNode {
  const currentDate = useCurrentDate();
  const previousWeekStart = addDays(getWeekStart(currentDate), -7);
  const loggedTaskIds = Object.values(useTable('time_entry'))
    .filter((entry) => entry.member_id === memberId && entry.work_date >= previousWeekStart)
    .map((entry) => entry.task_id);
  usePrefetch('task', createOpenTaskFilter(memberId));
  usePrefetch('task', createRecentlyDoneFilter(memberId, currentDate));
  usePrefetch('task', { id: uniq(loggedTaskIds).sort() });
  usePrefetch('time_entry', createWeekEntryFilter(memberId, currentDate));
  usePrefetch('time_entry', createWeekEntryFilter(memberId, previousWeekStart));
  usePrefetch('timesheet_submission', createSubmissionFilter(memberId));
  return null;
}

/** Keeps what My Tasks and the Timesheet need on the device, so that they work offline without having been opened. */
export function WorkPrefetcher(): ReactNode {
  const member = useCurrentMember();
  return hasRole(member, 'member') && <MemberWorkPrefetcher memberId={member.id} />;
}
