import { formatHours, MINUTES_PER_DAY, toMinutes } from '@throughline/domain/durations';
import { type ReactNode, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useRecord } from '../../hooks/useQueries';
import { Button, Notice, Sheet } from '../Common';
import { LogTimeSheet, showLoggedToast } from './LogTimeSheet';
import { TaskPickerSheet } from './TaskPickerSheet';
import { getMeasuredHours, type TaskReference, type Timer } from './timer';
import { useTimer } from './useTimer';

interface TimerSheetProps {
  /** A stopped timer. */
  timer: Timer;
  /** The task whose timer starts once this one is logged or discarded. */
  nextTask?: TaskReference;
  onClose(): void;
}

/** Logs the time of a timer. The timer is kept until its entry is queued or the member discards it. */
export function TimerSheet({ timer, nextTask, onClose }: TimerSheetProps): ReactNode {
  const { startTimer, setTimerTask, clearTimer } = useTimer();
  const confirmAction = useConfirm();
  const { record: task, isLoading, errorMessage } = useRecord('task', timer.task.id);
  const [isPickingTask, setIsPickingTask] = useState(false);
  const hours = getMeasuredHours(timer);
  const duration = formatHours(hours);
  const isOverOneDay = toMinutes(hours) > MINUTES_PER_DAY;

  function finishTimer(): void {
    clearTimer();
    onClose();
    if (nextTask) startTimer(nextTask);
  }

  async function discardTimer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard the timer?',
      message: `Its ${duration} will not be logged.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) finishTimer();
  }

  const discardButton = <Button variant="danger" label="Discard timer" isCompact onPress={discardTimer} />;
  if (isPickingTask)
    return (
      <TaskPickerSheet
        title={`Log ${duration} on`}
        onSelect={setTimerTask}
        onClose={() => setIsPickingTask(false)}
      />
    );
  if (!task && !isLoading && !errorMessage) {
    return (
      <Sheet title="This task was deleted" subtitle={timer.task.title} onClose={onClose}>
        <Notice
          icon="timer-outline"
          text={`The timer holds ${duration}, which you can log on another task.`}
        />
        {discardButton}
        <Button label="Choose a task" onPress={() => setIsPickingTask(true)} />
      </Sheet>
    );
  }
  return (
    <LogTimeSheet
      task={task ?? timer.task}
      workDate={timer.workDate}
      hours={isOverOneDay ? undefined : hours}
      durationHint={
        isOverOneDay ? `The timer ran for ${duration}, over 24 hours. Enter the time you worked.` : undefined
      }
      onSaved={(savedHours) => {
        showLoggedToast(savedHours);
        finishTimer();
      }}
      onClose={onClose}
    >
      {discardButton}
    </LogTimeSheet>
  );
}
