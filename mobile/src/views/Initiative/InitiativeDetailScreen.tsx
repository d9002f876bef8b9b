import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Segments } from '../../components/Common';
import { PostList } from '../../components/Feed/PostList';
import { HistoryList } from '../../components/History/HistoryList';
import { InitiativeHeader } from '../../components/Initiative/InitiativeHeader';
import { InitiativeOverview } from '../../components/Initiative/InitiativeOverview';
import { IssueList } from '../../components/Issues/IssueList';
import { RecordScreen, Screen, usePagePadding } from '../../components/Layout';
import type { ScreenProps } from '../../navigation/routes';
import { createOptions } from '../../utils/options';

const SEGMENT_OPTIONS = createOptions({
  overview: 'Overview',
  issues: 'Issues',
  feed: 'Feed',
  history: 'History',
});

export function InitiativeDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'InitiativeDetail'>): ReactNode {
  const { initiativeId } = params;
  const pagePadding = usePagePadding();
  // A deep link can carry any text.
  const segment = SEGMENT_OPTIONS.find(({ value }) => value === params.segment)?.value ?? 'overview';
  return (
    <RecordScreen entityName="initiative" id={initiativeId}>
      {(initiative) => (
        <Screen header={<InitiativeHeader initiative={initiative} />}>
          <View style={{ paddingHorizontal: pagePadding, paddingTop: 12, paddingBottom: 4 }}>
            <Segments
              label="Initiative sections"
              options={SEGMENT_OPTIONS}
              value={segment}
              onChange={(value) => navigation.setParams({ segment: value })}
            />
          </View>
          {segment === 'overview' && <InitiativeOverview initiative={initiative} />}
          {segment === 'issues' && <IssueList initiativeId={initiativeId} />}
          {segment === 'feed' && <PostList initiativeId={initiativeId} />}
          {segment === 'history' && <HistoryList initiativeId={initiativeId} />}
        </Screen>
      )}
    </RecordScreen>
  );
}
