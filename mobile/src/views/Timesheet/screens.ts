import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Timesheet: { weekStart?: string; memberId?: string } | undefined;
  }
}

export const timesheetScreens: ScreenDefinition[] = [];
