import type { ScreenDefinition } from '../../navigation/routes';
import { TimesheetScreen } from './TimesheetScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Timesheet: { weekStart?: string; memberId?: string } | undefined;
  }
}

export const timesheetScreens: ScreenDefinition[] = [
  { name: 'Timesheet', path: 'timesheet', component: TimesheetScreen },
];
