import type { ScreenDefinition } from '../../navigation/routes';

export const portfolioScreens: ScreenDefinition[] = [];
