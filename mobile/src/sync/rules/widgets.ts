import { assertCanAddWidget, getNextWidgetPosition } from '@throughline/domain/widgets';
import type { WriteRules } from './writeRules';

export const widgetRules: WriteRules = {
  widget: {
    validateWrite({ tables }, { previous }) {
      if (!previous) assertCanAddWidget(Object.values(tables.widget));
    },
    deriveFields: ({ tables }, { command, previous }) =>
      previous || 'position' in command.values
        ? {}
        : { position: getNextWidgetPosition(Object.values(tables.widget)) },
  },
};
