import { type ReactNode, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { Button } from '../Common';
import type { TaskReference } from './timer';
import { TimerSheet } from './TimerSheet';
import { useTimer } from './useTimer';

/** Where another task has the timer, its time is logged first. */
export function StartTimerButton({ task }: { task: TaskReference }): ReactNode {
  const { timer, startTimer, stopTimer } = useTimer();
  const confirmAction = useConfirm();
  const [isSwitching, setIsSwitching] = useState(false);

  async function requestStart(): Promise<void> {
    if (!timer) return startTimer(task);
    const isConfirmed = await confirmAction({
      title: 'Switch the timer?',
      message: `The timer holds time for “${timer.task.title}”. Log that first, and it restarts on this task.`,
      confirmLabel: 'Log and switch',
    });
    if (!isConfirmed) return;
    stopTimer();
    setIsSwitching(true);
  }

  return (
    <>
      {timer?.task.id !== task.id && (
        <Button variant="outline" icon="play" label="Start timer" grow onPress={requestStart} />
      )}
      {isSwitching && timer && (
        <TimerSheet timer={timer} nextTask={task} onClose={() => setIsSwitching(false)} />
      )}
    </>
  );
}
