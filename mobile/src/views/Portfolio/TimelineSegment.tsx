import { createTimelineWindow } from '@throughline/domain/timeline';
import { groupBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { GroupItem, Stack } from '../../components/Common';
import { List, usePagePadding } from '../../components/Layout';
import { PortfolioEmptyState } from '../../components/Portfolio/PortfolioEmptyState';
import { PortfolioToolbar } from '../../components/Portfolio/PortfolioToolbar';
import { TimelineHeader } from '../../components/Portfolio/TimelineHeader';
import { TimelineLegend, TimelineRow } from '../../components/Portfolio/TimelineRow';
import { useFilteredPortfolio } from '../../components/Portfolio/useFilteredPortfolio';
import { usePreference } from '../../hooks/usePreference';
import { useScope } from '../../hooks/useQueries';
import { useCurrentDate } from '../../hooks/useSession';

/** Milestones are loaded for the page of rows in view and the pages beside it, not for the whole portfolio. */
const MILESTONE_PAGE_SIZE = 25;

export function TimelineSegment(): ReactNode {
  const portfolio = useFilteredPortfolio();
  const { initiatives } = portfolio;
  const pagePadding = usePagePadding();
  const [monthCount, setMonthCount] = usePreference('timelineMonthCount', 12);
  const [monthOffset, setMonthOffset] = useState(0);
  const timelineWindow = createTimelineWindow(useCurrentDate(), monthCount, monthOffset);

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
          <TimelineHeader
            timelineWindow={timelineWindow}
            monthOffset={monthOffset}
            onChangeMonthOffset={setMonthOffset}
            onChangeMonthCount={setMonthCount}
          />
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
    </>
  );
}
