import type { Initiative } from '@throughline/domain/entities';
import { formatHourTotal } from '@throughline/domain/format';
import type { MemberHours } from '@throughline/domain/initiativeReports';
import { type ReactNode, useState } from 'react';
import { useCanWrite, useTable } from '../../hooks/useEntities';
import { useReport } from '../../hooks/useQueries';
import {
  Button,
  Card,
  Icon,
  Inline,
  MemberAvatar,
  ProgressBar,
  QueryFallback,
  Section,
  Stack,
  Stat,
  Text,
} from '../Common';

const COLLAPSED_ROW_COUNT = 6;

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

function MemberHoursCard({ initiativeId }: { initiativeId: string }): ReactNode {
  const members = useTable('member');
  const [isExpanded, setIsExpanded] = useState(false);
  const { data, ...status } = useReport<MemberHours>(
    `/initiatives/${initiativeId}/member-hours`,
    {},
    ['task', 'time_entry'],
    initiativeId,
  );
  const items = data?.items ?? [];
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <QueryFallback status={status} isCompact>
      {items.length > 0 && (
        <Card testID="member-hours" style={{ gap: 12 }}>
          {visibleItems.map(({ member_id: memberId, ...hours }) => (
            <Inline key={memberId} gap={12}>
              {memberId ? (
                <MemberAvatar memberId={memberId} size={28} />
              ) : (
                <Icon name="account-outline" size={28} />
              )}
              <Stack gap={4} grow>
                <Inline>
                  <Text size={14} numberOfLines={1} grow>
                    {members[memberId ?? '']?.display_name ?? 'Unassigned'}
                  </Text>
                  <Text size={14} color="textMuted">
                    {formatHourTotal(hours.logged_hours)}
                    {hours.estimate_hours > 0 && ` of ${formatHourTotal(hours.estimate_hours)}`}
                  </Text>
                </Inline>
                <HoursBar hours={hours} showsPercent={false} />
              </Stack>
            </Inline>
          ))}
          {visibleItems.length < items.length && (
            <Button
              variant="text"
              label={`Show all ${items.length}`}
              isCompact
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Card>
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
