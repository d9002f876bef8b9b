import { systemClock } from '@throughline/domain/dates';
import { assertFullPlan } from '@throughline/domain/permissions';
import { usePreference } from '../../hooks/usePreference';
import { useOrganisation } from '../../hooks/useSession';
import { createTimer, setTimerRunning, type TaskReference, type Timer } from './timer';

interface TimerControls {
  timer: Timer | null;
  /** Replaces the current timer. Throws on the limited plan, where its time could not be saved. */
  startTimer(task: TaskReference): void;
  stopTimer(): void;
  resumeTimer(): void;
  setTimerTask(task: TaskReference): void;
  clearTimer(): void;
}

/** The one timer of this device. */
export function useTimer(): TimerControls {
  const [timer, setTimer] = usePreference<Timer | null>('timer', null);
  const { plan } = useOrganisation();
  return {
    timer,
    startTimer: (task) => {
      assertFullPlan(plan);
      setTimer(createTimer(task, systemClock.now()));
    },
    stopTimer: () => setTimer(timer && setTimerRunning(timer, false, systemClock.now())),
    resumeTimer: () => setTimer(timer && setTimerRunning(timer, true, systemClock.now())),
    setTimerTask: ({ id, title }) => setTimer(timer && { ...timer, task: { id, title } }),
    clearTimer: () => setTimer(null),
  };
}
