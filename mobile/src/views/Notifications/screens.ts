import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Notifications: undefined;
  }
}

export const notificationsScreens: ScreenDefinition[] = [];
