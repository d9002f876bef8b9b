import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Common';
import { PushManager } from '../components/Notifications/PushManager';
import { TimerBar } from '../components/Time/TimerBar';
import { WorkPrefetcher } from '../components/Time/WorkPrefetcher';
import { useAppSelector } from '../hooks/useSession';
import { colors } from '../theme';
import type { IconName } from '../theme/appearances';
import { FeedScreen } from '../views/Feed/FeedScreen';
import { HomeScreen } from '../views/Home/HomeScreen';
import { MoreScreen } from '../views/More/MoreScreen';
import { MyTasksScreen } from '../views/MyTasks/MyTasksScreen';
import { PortfolioScreen } from '../views/Portfolio/PortfolioScreen';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 58;

export const TABS: {
  name: keyof TabParams;
  title: string;
  path: string;
  icon: IconName;
  component: ComponentType;
}[] = [
  { name: 'Home', title: 'Home', path: '', icon: 'view-dashboard-outline', component: HomeScreen },
  {
    name: 'Portfolio',
    title: 'Portfolio',
    path: 'portfolio',
    icon: 'briefcase-outline',
    component: PortfolioScreen,
  },
  {
    name: 'MyTasks',
    title: 'My Tasks',
    path: 'my-tasks',
    icon: 'checkbox-marked-circle-outline',
    component: MyTasksScreen,
  },
  { name: 'Feed', title: 'Feed', path: 'feed', icon: 'forum-outline', component: FeedScreen },
  { name: 'More', title: 'More', path: 'more', icon: 'dots-horizontal', component: MoreScreen },
];

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <TimerBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function Tabs(): ReactNode {
  const insets = useSafeAreaInsets();
  const failedCount = useAppSelector((state) => state.queue.failed.length);
  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { fontSize: 12, lineHeight: 16, marginHorizontal: -4 },
          tabBarLabelPosition: 'below-icon',
          tabBarBadgeStyle: { color: colors.background },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ name, title, icon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={24} color={focused ? 'primary' : 'textMuted'} />
              ),
              tabBarBadge: name === 'More' && failedCount > 0 ? failedCount : undefined,
            }}
          />
        ))}
      </Tab.Navigator>
      <PushManager />
      <WorkPrefetcher />
    </>
  );
}
