import type { Initiative } from '@throughline/domain/entities';
import { formatHourTotal } from '@throughline/domain/format';
import type { MemberHours } from '@throughline/domain/initiativeReports';
import type { ReactNode } from 'react';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useReport } from '../../hooks/useQueries';
import {
  Card,
  Icon,
  Inline,
  MemberAvatar,
  PagedItems,
  ProgressBar,
  QueryFallback,
  Section,
  Stack,
  Stat,
  Text,
} from '../Common';

const PAGE_SIZE = 8;

type Hours = Pick<Initiative, 'logged_hours' | 'estimate_hours'>;

function HoursBar({ hours, showsPercent }: { hours: Hours; showsPercent: boolean }): ReactNode {
  const { logged_hours: loggedHours, estimate_hours: estimateHours } = hours;
  if (estimateHours === 0) return null;
  return (
    <ProgressBar
      label="Estimate used"
      percent={(loggedHours * 100) / estimateHours}
      color={loggedHours > estimateHours ? 'warning' : 'primary'}
      showsPercent={showsPercent}
    />
  );
}

function MemberHoursRow({ hours }: { hours: MemberHours['items'][number] }): ReactNode {
  const member = useEntity('member', hours.member_id);
  return (
    <Inline gap={12}>
      {member ? <MemberAvatar memberId={member.id} size={28} /> : <Icon name="account-outline" size={28} />}
      <Stack gap={4} grow>
        <Inline>
          <Text size={14} numberOfLines={1} grow>
            {member?.display_name ?? 'Unassigned'}
          </Text>
          <Text size={14} color="textMuted">
            {formatHourTotal(hours.logged_hours)}
            {hours.estimate_hours > 0 && ` of ${formatHourTotal(hours.estimate_hours)}`}
          </Text>
        </Inline>
        <HoursBar hours={hours} showsPercent={false} />
      </Stack>
    </Inline>
  );
}

function MemberHoursCard({ initiativeId }: { initiativeId: string }): ReactNode {
  const { data, ...status } = useReport<MemberHours>(
    `/initiatives/${initiativeId}/member-hours`,
    {},
    ['task', 'time_entry'],
    initiativeId,
  );
  return (
    <QueryFallback status={status} isCompact>
      {data && data.items.length > 0 && (
        <PagedItems items={data.items} pageSize={PAGE_SIZE}>
          {(visibleItems) => (
            <Card testID="member-hours" style={{ gap: 12 }}>
              {visibleItems.map((hours) => (
                <MemberHoursRow key={hours.member_id} hours={hours} />
              ))}
            </Card>
          )}
        </PagedItems>
      )}
    </QueryFallback>
  );
}

export function HoursSection({ initiative }: { initiative: Initiative }): ReactNode {
  const canReadEntries = useCanWrite('initiative', 'update', initiative);
  const { logged_hours: loggedHours, estimate_hours: estimateHours } = initiative;
  if (loggedHours === 0 && estimateHours === 0) return null;
  return (
    <Section title="Hours">
      <Card>
        <Inline>
          <Stat value={formatHourTotal(loggedHours)} label="logged" />
          <Stat value={estimateHours > 0 ? formatHourTotal(estimateHours) : '—'} label="estimated" />
        </Inline>
        <HoursBar hours={initiative} showsPercent />
      </Card>
      {canReadEntries && <MemberHoursCard initiativeId={initiative.id} />}
    </Section>
  );
}
