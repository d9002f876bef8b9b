import type { ScreenDefinition } from '../../navigation/routes';
import { TaskDetailScreen } from './TaskDetailScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    TaskDetail: { taskId: string };
  }
}

export const taskScreens: ScreenDefinition[] = [
  { name: 'TaskDetail', path: 'tasks/:taskId', component: TaskDetailScreen },
];
