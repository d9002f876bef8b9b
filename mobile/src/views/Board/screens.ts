import type { TaskStatus } from '@throughline/domain/entities';
import type { ScreenDefinition } from '../../navigation/routes';
import { BoardScreen } from './BoardScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Board: { initiativeId: string; status?: TaskStatus; milestoneId?: string; due?: 'overdue' };
  }
}

export const boardScreens: ScreenDefinition[] = [
  { name: 'Board', path: 'initiatives/:initiativeId/board', component: BoardScreen },
];
