import { useCallback } from 'react';
import { useAppSelector, useSession } from './useSession';

/** State that survives a restart and is erased at sign-out. Setting null restores `defaultValue`. */
export function usePreference<Value>(
  name: string,
  defaultValue: Value,
): [Value, (value: Value | null) => void] {
  const session = useSession();
  const value = useAppSelector((state) => state.preferences[name] as Value | undefined);
  return [
    value ?? defaultValue,
    useCallback((newValue) => session.setPreference(name, newValue), [session, name]),
  ];
}
