import type { ScreenDefinition } from '../../navigation/routes';
import { IndicatorDetailScreen } from './IndicatorDetailScreen';
import { IndicatorEditorScreen } from './IndicatorEditorScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    IndicatorDetail: { indicatorId: string };
    IndicatorEditor: { initiativeId: string; indicatorId?: string };
  }
}

export const indicatorsScreens: ScreenDefinition[] = [
  { name: 'IndicatorDetail', path: 'indicators/:indicatorId', component: IndicatorDetailScreen },
  {
    name: 'IndicatorEditor',
    path: 'initiatives/:initiativeId/indicator-editor',
    component: IndicatorEditorScreen,
  },
];
