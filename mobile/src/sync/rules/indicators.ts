import type { WriteRules } from './writeRules';

export const indicatorRules: WriteRules = {};
