import type { ScreenDefinition } from '../../navigation/routes';

export const homeScreens: ScreenDefinition[] = [];
