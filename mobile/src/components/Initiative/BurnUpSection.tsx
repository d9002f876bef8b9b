import { calculateBurnUpSeries, calculateScheduleVariance } from '@throughline/domain/burnUp';
import type { CalendarDate } from '@throughline/domain/dates';
import type { Initiative } from '@throughline/domain/entities';
import { formatCount, formatNumber } from '@throughline/domain/format';
import type { BurnUp } from '@throughline/domain/initiativeReports';
import type { ReactNode } from 'react';
import { useReport } from '../../hooks/useQueries';
import { useCurrentDate } from '../../hooks/useSession';
import { ChartLegend, type LegendEntry } from '../Charts/ChartLegend';
import { LineChart } from '../Charts/LineChart';
import { Card, QueryFallback, Section } from '../Common';

const LINE_STYLES = {
  done: { label: 'Done', color: 'primary' },
  scope: { label: 'All tasks', color: 'light' },
  schedule: { label: 'Schedule', color: 'textMuted', isDashed: true },
} satisfies Record<string, LegendEntry>;

function describeScheduleVariance(initiative: Initiative, currentDate: CalendarDate): string | undefined {
  if (initiative.status !== 'active' || currentDate < initiative.start_date) return undefined;
  const variance = calculateScheduleVariance(initiative, currentDate);
  if (variance === 0) return 'On schedule';
  return `${formatCount(Math.abs(variance), 'task')} ${variance > 0 ? 'ahead of' : 'behind'} schedule`;
}

export function BurnUpSection({ initiative }: { initiative: Initiative }): ReactNode {
  const currentDate = useCurrentDate();
  const { data = { items: [] }, ...status } = useReport<BurnUp>(
    `/initiatives/${initiative.id}/burn-up`,
    {},
    ['task'],
    initiative.id,
  );
  const { done, scope, schedule } = calculateBurnUpSeries(initiative, data, currentDate);
  const getTaskCount = (date: CalendarDate): number => scope.find((point) => point.date === date)?.value ?? 0;
  return (
    <Section title="Burn-up" detail={describeScheduleVariance(initiative, currentDate)}>
      <QueryFallback status={status} isCompact>
        <Card>
          <ChartLegend entries={Object.values(LINE_STYLES)} />
          <LineChart
            label="Chart of done tasks against the schedule"
            points={done}
            referenceLines={[
              { ...LINE_STYLES.scope, points: scope },
              { ...LINE_STYLES.schedule, points: schedule },
            ]}
            isInteractive
            formatTicks={(values) =>
              values.map((value) => (Number.isInteger(value) ? formatNumber(value) : ''))
            }
            describePoint={({ date, value }) =>
              `${formatNumber(value)} of ${formatCount(getTaskCount(date), 'task')} done`
            }
          />
        </Card>
      </QueryFallback>
    </Section>
  );
}
