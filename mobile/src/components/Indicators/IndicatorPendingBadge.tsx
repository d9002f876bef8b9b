import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useSession';
import { selectPendingIds, selectTables } from '../../store/selectors';
import { PendingBadge } from '../Common';

/** Shown while the indicator or one of its measurements has a queued write. */
export function IndicatorPendingBadge({ indicatorId }: { indicatorId: string }): ReactNode {
  const measurementId = useAppSelector((state) =>
    [...selectPendingIds(state)].find(
      (id) => selectTables(state).measurement[id ?? '']?.indicator_id === indicatorId,
    ),
  );
  return <PendingBadge id={measurementId ?? indicatorId} />;
}
