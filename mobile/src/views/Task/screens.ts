import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    TaskDetail: { taskId: string };
  }
}

export const taskScreens: ScreenDefinition[] = [];
