import type { ScreenDefinition } from '../../navigation/routes';
import { InitiativeEditorScreen } from './InitiativeEditorScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    InitiativeDetail: { initiativeId: string; segment?: 'overview' | 'issues' | 'feed' | 'history' };
    InitiativeEditor: { initiativeId?: string; decisionId?: string } | undefined;
  }
}

export const initiativeScreens: ScreenDefinition[] = [
  { name: 'InitiativeEditor', path: 'initiative-editor', component: InitiativeEditorScreen },
];
