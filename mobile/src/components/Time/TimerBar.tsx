import { useNavigation } from '@react-navigation/native';
import { systemClock } from '@throughline/domain/dates';
import { formatHours, toHours } from '@throughline/domain/durations';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { colors, radii, sizes } from '../../theme';
import { Icon, IconButton, Inline, Stack, Text, Touchable } from '../Common';
import { getElapsedMs, type Timer } from './timer';
import { TimerSheet } from './TimerSheet';
import { useTimer } from './useTimer';

const TICK_INTERVAL_MS = 1000;

function ElapsedTime({ timer }: { timer: Timer }): ReactNode {
  const [now, setNow] = useState(systemClock.now);
  const isRunning = timer.startedAt !== null;
  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(systemClock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);
  const seconds = Math.floor(getElapsedMs(timer, now) / 1000);
  return (
    <Text weight="bold" style={styles.elapsedTime}>
      {formatHours(toHours(Math.floor(seconds / 60)))}
      <Text size={12} color="secondary">{`:${String(seconds % 60).padStart(2, '0')}`}</Text>
    </Text>
  );
}

/** Shows the device's timer, if there is one. `isInline` is for the screen of the timer's own task. */
export function TimerBar({ isInline = false }: { isInline?: boolean }): ReactNode {
  const navigation = useNavigation();
  const { timer, stopTimer, resumeTimer } = useTimer();
  const task = useEntity('task', timer?.task.id);
  const [isLogging, setIsLogging] = useState(false);
  if (!timer) return null;
  const isRunning = timer.startedAt !== null;

  const summary = (
    <>
      <Icon
        name={isRunning ? 'timer-outline' : 'timer-pause-outline'}
        color={isRunning ? 'success' : 'warning'}
      />
      <Stack gap={0} grow>
        <Text size={14} numberOfLines={1}>
          {isInline ? 'Timer' : (task ?? timer.task).title}
        </Text>
        {!isRunning && (
          <Text size={12} color="secondary" numberOfLines={1}>
            Not logged yet
          </Text>
        )}
      </Stack>
      <ElapsedTime timer={timer} />
    </>
  );
  return (
    <Inline gap={0} testID="timer-bar" style={[styles.bar, isInline && { borderRadius: radii.card }]}>
      {isInline ? (
        <Inline style={styles.summary}>{summary}</Inline>
      ) : (
        <Touchable
          style={styles.summary}
          onPress={() => navigation.navigate('TaskDetail', { taskId: timer.task.id })}
        >
          {summary}
        </Touchable>
      )}
      {!isRunning && <IconButton icon="play" label="Resume timer" onPress={resumeTimer} />}
      <IconButton
        icon={isRunning ? 'stop-circle' : 'clock-plus-outline'}
        label={isRunning ? 'Stop timer' : 'Log the timer'}
        size={isRunning ? 28 : 24}
        onPress={() => {
          stopTimer();
          setIsLogging(true);
        }}
      />
      {isLogging && <TimerSheet timer={timer} onClose={() => setIsLogging(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: 8, backgroundColor: colors.surfaceElevated },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.control,
    paddingLeft: sizes.pagePadding,
    paddingRight: 4,
  },
  elapsedTime: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
