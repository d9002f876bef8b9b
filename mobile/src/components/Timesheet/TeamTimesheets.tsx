import type { CalendarDate } from '@throughline/domain/dates';
import { formatHours, sumHours } from '@throughline/domain/durations';
import { formatNumber } from '@throughline/domain/format';
import { matchesSearchQuery } from '@throughline/domain/text';
import type { TimesheetSummary } from '@throughline/domain/timesheets';
import { type ReactNode, useState } from 'react';
import { useTable } from '../../hooks/useEntities';
import { useReport } from '../../hooks/useQueries';
import { sortOptions } from '../../utils/options';
import { Avatar, Card, Chip, EmptyState, GroupItem, Inline, Row, SearchInput, Stat, Text } from '../Common';
import { List, usePagePadding } from '../Layout';
import { TIMESHEET_PADDING } from './DayColumns';

interface TeamTimesheetsProps {
  weekStart: CalendarDate;
  onSelectMember(memberId: string): void;
}

/** Each member's total and submission state for one week. Only for admins. */
export function TeamTimesheets({ weekStart, onSelectMember }: TeamTimesheetsProps): ReactNode {
  const members = useTable('member');
  const pagePadding = usePagePadding(TIMESHEET_PADDING);
  const report = useReport<{ items: TimesheetSummary[] }>('/timesheet-summaries', { week_start: weekStart }, [
    'time_entry',
    'timesheet_submission',
    'member',
  ]);
  const [query, setQuery] = useState('');
  const [hidesSubmitted, setHidesSubmitted] = useState(false);

  const summaries = sortOptions(
    (report.data?.items ?? []).map((summary) => ({
      ...summary,
      label: members[summary.member_id]?.display_name ?? '',
    })),
  );
  const submittedCount = summaries.filter((summary) => summary.submission_id).length;
  const visibleSummaries = summaries.filter(
    (summary) => matchesSearchQuery(summary.label, query) && !(hidesSubmitted && summary.submission_id),
  );

  const header = (
    <>
      <Card>
        <Inline>
          <Stat
            label="Submitted"
            value={`${formatNumber(submittedCount)} of ${formatNumber(summaries.length)}`}
          />
          <Stat
            label="Hours logged"
            value={formatHours(sumHours(summaries.map((summary) => summary.total_hours)))}
          />
        </Inline>
      </Card>
      <Inline>
        <SearchInput
          label="Search members"
          placeholder="Search"
          fillColor="surface"
          grow
          value={query}
          onChangeText={setQuery}
        />
        <Chip
          role="checkbox"
          label="Not submitted"
          isSelected={hidesSubmitted}
          onPress={() => setHidesSubmitted(!hidesSubmitted)}
        />
      </Inline>
    </>
  );
  return (
    <List
      data={visibleSummaries}
      gap={0}
      contentContainerStyle={{ paddingHorizontal: pagePadding, paddingBottom: 24 }}
      keyExtractor={(summary) => summary.member_id}
      renderItem={({ item: summary, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === visibleSummaries.length - 1}>
          <Row
            leading={<Avatar name={summary.label} size={36} />}
            title={summary.label}
            subtitle={
              <Text size={12} color={summary.submission_id ? 'success' : 'textMuted'}>
                {summary.submission_id ? 'Submitted' : 'Not submitted'}
              </Text>
            }
            badge={
              <Text weight="bold" color={summary.total_hours > 0 ? 'text' : 'textMuted'}>
                {formatHours(summary.total_hours)}
              </Text>
            }
            onPress={() => onSelectMember(summary.member_id)}
          />
        </GroupItem>
      )}
      status={report}
      header={report.data && header}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title="No members match"
          message="Change the search or the filter."
        />
      }
    />
  );
}
