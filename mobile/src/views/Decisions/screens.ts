import type { AlignmentGapName } from '../../components/Decisions/decisionText';
import type { ScreenDefinition } from '../../navigation/routes';
import { AlignmentGapScreen } from './AlignmentGapScreen';
import { AlignmentScreen } from './AlignmentScreen';
import { DecisionDetailScreen } from './DecisionDetailScreen';
import { DecisionEditorScreen } from './DecisionEditorScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    DecisionDetail: { decisionId: string };
    DecisionEditor: { decisionId?: string } | undefined;
    Alignment: undefined;
    AlignmentGap: { gap?: AlignmentGapName } | undefined;
  }
}

export const decisionsScreens: ScreenDefinition[] = [
  { name: 'DecisionDetail', path: 'decisions/:decisionId', component: DecisionDetailScreen },
  { name: 'DecisionEditor', path: 'decision-editor', component: DecisionEditorScreen },
  { name: 'Alignment', path: 'alignment', component: AlignmentScreen },
  { name: 'AlignmentGap', path: 'alignment-gap', component: AlignmentGapScreen },
];
