import { createTimelineWindow } from '@throughline/domain/timeline';
import { groupBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  GroupItem,
  IconButton,
  Inline,
  SelectSheet,
  Stack,
  Text,
  Touchable,
} from '../../components/Common';
import { List, usePagePadding } from '../../components/Layout';
import { PortfolioEmptyState } from '../../components/Portfolio/PortfolioEmptyState';
import { PortfolioToolbar } from '../../components/Portfolio/PortfolioToolbar';
import { TimelineAxis } from '../../components/Portfolio/TimelineAxis';
import { TimelineLegend, TimelineRow } from '../../components/Portfolio/TimelineRow';
import { useFilteredPortfolio } from '../../hooks/usePortfolio';
import { usePreference } from '../../hooks/usePreference';
import { useScope } from '../../hooks/useQueries';
import { useCurrentDate } from '../../hooks/useSession';
import { formatDate } from '../../utils/format';
import { createOptions } from '../../utils/options';

/** Labels by month count. */
const SPAN_LABELS: Record<string, string> = { 6: '6 months', 12: '1 year', 24: '2 years', 48: '4 years' };
/** Milestones are loaded for the page of rows in view and the pages beside it, not for the whole portfolio. */
const MILESTONE_PAGE_SIZE = 25;

export function TimelineSegment(): ReactNode {
  const portfolio = useFilteredPortfolio();
  const { initiatives } = portfolio;
  const pagePadding = usePagePadding();
  const [monthCount, setMonthCount] = usePreference('timelineMonthCount', 12);
  const [monthOffset, setMonthOffset] = useState(0);
  const [isSpanSheetOpen, setIsSpanSheetOpen] = useState(false);
  const timelineWindow = createTimelineWindow(useCurrentDate(), monthCount, monthOffset);
  const periodLabel = `${formatDate(timelineWindow.startDate, 'monthYear')} – ${formatDate(timelineWindow.endDate, 'monthYear')}`;

  const [pageIndex, setPageIndex] = useState(0);
  const rowIndex = Math.min(pageIndex * MILESTONE_PAGE_SIZE, initiatives.length);
  const nearbyInitiatives = initiatives.slice(
    Math.max(0, rowIndex - MILESTONE_PAGE_SIZE),
    rowIndex + 2 * MILESTONE_PAGE_SIZE,
  );
  const milestones = useScope('milestone', { initiative_id: nearbyInitiatives.map(({ id }) => id).sort() });
  const milestonesByInitiativeId = groupBy(milestones.records, (milestone) => milestone.initiative_id);

  return (
    <>
      <Stack gap={12} style={{ paddingHorizontal: pagePadding, paddingTop: 12 }}>
        {portfolio.allInitiatives.length > 0 && <PortfolioToolbar portfolio={portfolio} />}
        {initiatives.length > 0 && (
          <GroupItem isFirst isLast={false}>
            <Inline gap={0} style={styles.controls}>
              <IconButton
                icon="chevron-left"
                label="Earlier months"
                onPress={() => setMonthOffset(monthOffset - monthCount / 2)}
              />
              <Touchable
                aria-label={`${periodLabel}. Back to today`}
                disabled={monthOffset === 0}
                onPress={() => setMonthOffset(0)}
                style={styles.period}
              >
                <Text size={14} weight="semibold" align="center">
                  {periodLabel}
                </Text>
                {monthOffset !== 0 && (
                  <Text size={12} color="secondary" align="center">
                    Back to today
                  </Text>
                )}
              </Touchable>
              <IconButton
                icon="chevron-right"
                label="Later months"
                onPress={() => setMonthOffset(monthOffset + monthCount / 2)}
              />
              <Chip
                label={SPAN_LABELS[monthCount] ?? ''}
                accessibilityLabel={`Time span: ${SPAN_LABELS[monthCount]}`}
                trailingIcon="menu-down"
                onPress={() => setIsSpanSheetOpen(true)}
              />
            </Inline>
            <View style={styles.axis}>
              <TimelineAxis timelineWindow={timelineWindow} />
            </View>
          </GroupItem>
        )}
      </Stack>
      <List
        status={portfolio.status}
        data={initiatives}
        keyExtractor={({ id }) => id}
        gap={0}
        contentContainerStyle={{ paddingHorizontal: pagePadding, paddingBottom: 24 }}
        onViewableItemsChanged={({ viewableItems }) =>
          setPageIndex(Math.floor((viewableItems[0]?.index ?? 0) / MILESTONE_PAGE_SIZE))
        }
        emptyState={<PortfolioEmptyState portfolio={portfolio} />}
        ListFooterComponent={initiatives.length > 0 ? TimelineLegend : null}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={false} isLast={index === initiatives.length - 1}>
            <TimelineRow
              initiative={item}
              milestones={milestonesByInitiativeId[item.id]}
              timelineWindow={timelineWindow}
            />
          </GroupItem>
        )}
      />
      {isSpanSheetOpen && (
        <SelectSheet
          title="Time span"
          options={createOptions(SPAN_LABELS)}
          value={String(monthCount)}
          onSelect={(value) => setMonthCount(Number(value))}
          onClose={() => setIsSpanSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: 4, paddingRight: 8 },
  period: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  axis: { paddingHorizontal: 16, paddingTop: 4, overflow: 'hidden' },
});
