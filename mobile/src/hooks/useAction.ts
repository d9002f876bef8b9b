import { useRef, useState } from 'react';
import { runAction } from '../utils/toast';

/** Wraps an event handler: it ignores calls while one is running, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): [(...args: Args) => Promise<void>, boolean] {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  async function startAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await runAction(() => {
      const result = action(...args);
      if (result instanceof Promise) setIsRunning(true);
      return result;
    });
    isRunningRef.current = false;
    setIsRunning(false);
  }
  return [startAction, isRunning];
}
