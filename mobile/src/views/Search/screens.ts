import type { ScreenDefinition } from '../../navigation/routes';
import { SearchScreen } from './SearchScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Search: undefined;
  }
}

export const searchScreens: ScreenDefinition[] = [
  { name: 'Search', path: 'search', component: SearchScreen },
];
