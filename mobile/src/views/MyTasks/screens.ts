import type { TaskListFilter } from '../../components/MyTasks/useTaskList';
import type { ScreenDefinition } from '../../navigation/routes';
import { TaskListScreen } from './TaskListScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    TaskList: TaskListFilter | undefined;
  }
}

export const myTasksScreens: ScreenDefinition[] = [
  { name: 'TaskList', path: 'task-list', component: TaskListScreen },
];
