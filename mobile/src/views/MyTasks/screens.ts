import type { TaskStatus } from '@throughline/domain/entities';
import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    TaskList:
      { initiativeId?: string; assigneeId?: string; status?: TaskStatus; due?: 'overdue' } | undefined;
  }
}

export const myTasksScreens: ScreenDefinition[] = [];
