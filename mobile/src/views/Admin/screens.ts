import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Admin: undefined;
  }
}

export const adminScreens: ScreenDefinition[] = [];
