import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME } from '../config';
import type { ScreenDefinition, StackParams } from './routes';
import { TABS } from './Tabs';

export function createLinking(screens: readonly ScreenDefinition[]): LinkingOptions<StackParams> {
  const tabPaths = { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) };
  return {
    prefixes: [`${APP_SCHEME}://`],
    config: {
      // Lies under a deep-linked screen, so that Back has a destination.
      initialRouteName: screens[0]?.name,
      screens: Object.fromEntries(screens.map(({ name, path }) => [name, name === 'Tabs' ? tabPaths : path])),
    },
  };
}
