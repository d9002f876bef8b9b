import type { ScreenDefinition } from '../../navigation/routes';
import { InitiativeDetailScreen } from './InitiativeDetailScreen';
import { InitiativeEditorScreen } from './InitiativeEditorScreen';
import { StatusUpdateEditorScreen } from './StatusUpdateEditorScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    InitiativeDetail: { initiativeId: string; segment?: 'overview' | 'issues' | 'feed' | 'history' };
    InitiativeEditor: { initiativeId?: string; decisionId?: string } | undefined;
    StatusUpdateEditor: { initiativeId: string };
  }
}

export const initiativeScreens: ScreenDefinition[] = [
  { name: 'InitiativeDetail', path: 'initiatives/:initiativeId', component: InitiativeDetailScreen },
  { name: 'InitiativeEditor', path: 'initiative-editor', component: InitiativeEditorScreen },
  {
    name: 'StatusUpdateEditor',
    path: 'initiatives/:initiativeId/status-update-editor',
    component: StatusUpdateEditorScreen,
  },
];
