import { formatHours, sumHours } from '@throughline/domain/durations';
import type { Task } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import { sumEntryHours } from '@throughline/domain/timesheets';
import { orderBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { Button, Card, Inline, ProgressBar, QueryFallback, RowGroup, Section, Text } from '../Common';
import { LogTimeSheet } from './LogTimeSheet';
import { StartTimerButton } from './StartTimerButton';
import { TimeEntryRow } from './TimeEntryRow';
import { TimeEntrySheet } from './TimeEntrySheet';
import { TimerBar } from './TimerBar';
import { useTimer } from './useTimer';

const INITIAL_ENTRY_COUNT = 3;
const ENTRY_COUNT_STEP = 20;

function EstimateProgress({
  loggedHours,
  estimateHours,
}: {
  loggedHours: number;
  estimateHours: number;
}): ReactNode {
  const isOverEstimate = loggedHours > estimateHours;
  const difference = formatHours(Math.abs(estimateHours - loggedHours));
  return (
    <Card style={{ gap: 0 }}>
      <Text size={12} color={isOverEstimate ? 'warning' : 'textMuted'}>
        {isOverEstimate ? `${difference} over the estimate` : `${difference} of the estimate left`}
      </Text>
      <ProgressBar
        label="Estimate used"
        percent={(loggedHours / estimateHours) * 100}
        color={isOverEstimate ? 'warning' : 'primary'}
      />
    </Card>
  );
}

export function TaskTimeSection({ task }: { task: Task }): ReactNode {
  const scope = useScope('time_entry', { task_id: task.id });
  const canLogTime = useCanWrite('time_entry', 'create');
  const { timer } = useTimer();
  const [isLogging, setIsLogging] = useState(false);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);

  const { logged_hours: loggedHours, estimate_hours: estimateHours } = task;
  const entries = orderBy(scope.records, ['work_date', 'created_at'], ['desc']);
  const openEntry = entries.find(({ id }) => id === openEntryId);
  const nextCount = Math.min(entries.length - visibleCount, ENTRY_COUNT_STEP);
  const unlistedHours = sumHours([loggedHours, -sumEntryHours(entries)]);
  const detail = `${formatHours(loggedHours)} ${estimateHours ? `of ${formatHours(estimateHours)}` : 'logged'}`;

  return (
    <Section title="Time" detail={detail}>
      {timer?.task.id === task.id && <TimerBar isInline />}
      {canLogTime && (
        <Inline>
          <Button icon="clock-plus-outline" label="Log time" grow onPress={() => setIsLogging(true)} />
          <StartTimerButton task={task} />
        </Inline>
      )}
      {(loggedHours > 0 || entries.length > 0) && (
        <RowGroup>
          {estimateHours ? (
            <EstimateProgress loggedHours={loggedHours} estimateHours={estimateHours} />
          ) : null}
          {entries.slice(0, visibleCount).map((entry) => (
            <TimeEntryRow key={entry.id} entry={entry} onPress={() => setOpenEntryId(entry.id)} />
          ))}
          {nextCount > 0 && (
            <Button
              variant="text"
              isCompact
              label={`Show ${formatCount(nextCount, 'earlier entry', 'earlier entries')}`}
              onPress={() => setVisibleCount(visibleCount + ENTRY_COUNT_STEP)}
            />
          )}
        </RowGroup>
      )}
      {unlistedHours > 0 && (
        <QueryFallback status={scope} isCompact>
          <Text size={12} color="textMuted">
            {`The total includes ${formatHours(unlistedHours)} logged by other members.`}
          </Text>
        </QueryFallback>
      )}
      {isLogging && <LogTimeSheet task={task} onClose={() => setIsLogging(false)} />}
      {openEntry && <TimeEntrySheet entry={openEntry} onClose={() => setOpenEntryId(null)} />}
    </Section>
  );
}
