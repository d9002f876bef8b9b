import type { TaskStatus } from '@throughline/domain/entities';
import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Board: { initiativeId: string; status?: TaskStatus; milestoneId?: string; due?: 'overdue' };
  }
}

export const boardScreens: ScreenDefinition[] = [];
