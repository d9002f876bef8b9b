import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Import: { initiativeId?: string } | undefined;
  }
}

export const importScreens: ScreenDefinition[] = [];
