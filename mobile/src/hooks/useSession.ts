import type { CalendarDate } from '@throughline/domain/dates';
import type { Member, Organisation } from '@throughline/domain/entities';
import { isEqual } from 'es-toolkit';
import { createContext, use } from 'react';
import { useSelector } from 'react-redux';
import type { AppAdapters } from '../adapters';
import type { RootState } from '../store';
import { selectCurrentMember } from '../store/selectors';
import type { Session } from '../sync/Session';
import type { SyncEngine } from '../sync/SyncEngine';
import type { Writes } from '../sync/writes';

export const AppContext = createContext<{ engine: SyncEngine; adapters: AppAdapters } | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (!value) throw new Error(`${name} is not available to this component`);
  return value;
}

export function useAdapters(): AppAdapters {
  return requireValue(use(AppContext), 'AppContext').adapters;
}

export function useSyncEngine(): SyncEngine {
  return requireValue(use(AppContext), 'AppContext').engine;
}

/** Only for components that are mounted while signed in. */
export function useSession(): Session {
  const engine = useSyncEngine();
  return requireValue(
    useAppSelector(() => engine.getSession()),
    'session',
  );
}

export function useWrites(): Writes {
  return useSession().writes;
}

export function useCurrentMember(): Member {
  return requireValue(useAppSelector(selectCurrentMember, isEqual), 'member');
}

export function useOrganisation(): Organisation {
  return requireValue(
    useAppSelector((state) => state.session.account?.organisation, isEqual),
    'organisation',
  );
}

/** The device's date. It changes at local midnight. */
export function useCurrentDate(): CalendarDate {
  return useAppSelector((state) => state.session.currentDate);
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.session.isOnline);
}
