import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    IndicatorDetail: { indicatorId: string };
  }
}

export const indicatorsScreens: ScreenDefinition[] = [];
