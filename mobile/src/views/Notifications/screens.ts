import type { ScreenDefinition } from '../../navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Notifications: undefined;
  }
}

export const notificationsScreens: ScreenDefinition[] = [
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
];
