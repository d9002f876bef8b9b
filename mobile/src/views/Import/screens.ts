import type { ScreenDefinition } from '../../navigation/routes';
import { ImportScreen } from './ImportScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Import: { initiativeId?: string } | undefined;
  }
}

export const importScreens: ScreenDefinition[] = [
  { name: 'Import', path: 'import', component: ImportScreen },
];
