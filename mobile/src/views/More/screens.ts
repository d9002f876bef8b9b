import type { ScreenDefinition } from '../../navigation/routes';
import { NotSavedScreen } from './NotSavedScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    NotSaved: undefined;
  }
}

export const moreScreens: ScreenDefinition[] = [
  { name: 'NotSaved', path: 'not-saved', component: NotSavedScreen },
];
