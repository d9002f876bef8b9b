import { expect, test } from 'vitest';
import { createTimer, getMeasuredHours, setTimerRunning } from './timer';

const TASK = { id: 'task', title: 'Freight contracts' };
const createTime = (hour: number, minute = 0) => new Date(2027, 0, 7, hour, minute);

test('a resumed timer leaves out the pause and keeps its first date', () => {
  const stoppedTimer = setTimerRunning(createTimer(TASK, createTime(22)), false, createTime(22, 30));
  const timer = setTimerRunning(setTimerRunning(stoppedTimer, true, createTime(24)), false, createTime(25));
  expect([getMeasuredHours(timer), timer.workDate]).toEqual([1.5, '2027-01-07']);
});

test('stopping a stopped timer adds nothing', () => {
  const timer = setTimerRunning(createTimer(TASK, createTime(9)), false, createTime(10));
  expect(setTimerRunning(timer, false, createTime(12))).toEqual(timer);
});

test('a clock that was set back measures the minimum of one minute', () => {
  expect(getMeasuredHours(setTimerRunning(createTimer(TASK, createTime(9)), false, createTime(8)))).toBe(
    1 / 60,
  );
});
