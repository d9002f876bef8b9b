import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Search: undefined;
  }
}

export const searchScreens: ScreenDefinition[] = [];
