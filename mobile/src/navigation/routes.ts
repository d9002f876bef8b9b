import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = {
  Home: undefined;
  Portfolio: { segment?: 'initiatives' | 'decisions' | 'units' | 'timeline' } | undefined;
  MyTasks: undefined;
  Feed: undefined;
  More: undefined;
};

/** The parameters of each route. Every area adds its own in views/<Area>/screens.ts. They are strings, as in a deep link. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof RouteParams]: RouteParams[Name] };
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<StackParams, Name>;

/** `path` is the deep link. Parameters that it does not name go into the query string. */
export type ScreenDefinition = {
  [Name in keyof RouteParams]: { name: Name; path: string; component: ComponentType<ScreenProps<Name>> };
}[keyof RouteParams];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
