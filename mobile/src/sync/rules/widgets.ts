import type { WriteRules } from './writeRules';

export const widgetRules: WriteRules = {};
