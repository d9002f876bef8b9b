import type { ScreenDefinition } from '../../navigation/routes';
import { UnitInitiativesScreen } from './UnitInitiativesScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    /** Without `orgUnitId` it lists the initiatives that have no unit. */
    UnitInitiatives: { orgUnitId?: string } | undefined;
  }
}

export const portfolioScreens: ScreenDefinition[] = [
  { name: 'UnitInitiatives', path: 'unit-initiatives', component: UnitInitiativesScreen },
];
