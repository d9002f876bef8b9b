import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Segments } from '../../components/Common';
import { Screen, TabHeader, usePagePadding } from '../../components/Layout';
import type { TabParams } from '../../navigation/routes';
import { DecisionsSegment } from './DecisionsSegment';
import { InitiativesSegment } from './InitiativesSegment';
import { TimelineSegment } from './TimelineSegment';
import { UnitsSegment } from './UnitsSegment';

const SEGMENTS = [
  { value: 'initiatives', label: 'Initiatives', Content: InitiativesSegment },
  { value: 'decisions', label: 'Decisions', Content: DecisionsSegment },
  { value: 'units', label: 'Units', Content: UnitsSegment },
  { value: 'timeline', label: 'Timeline', Content: TimelineSegment },
] as const;

export function PortfolioScreen(): ReactNode {
  const navigation = useNavigation<NavigationProp<TabParams, 'Portfolio'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Portfolio'>>();
  const { value, Content } = SEGMENTS.find((segment) => segment.value === params?.segment) ?? SEGMENTS[0];
  return (
    <Screen header={<TabHeader title="Portfolio" />}>
      <View style={{ paddingHorizontal: usePagePadding(), paddingTop: 12 }}>
        <Segments
          label="Portfolio views"
          options={SEGMENTS}
          value={value}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      </View>
      <Content />
    </Screen>
  );
}
