import type { WriteRules } from './writeRules';

export const timeRules: WriteRules = {};
