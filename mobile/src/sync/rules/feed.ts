import type { WriteRules } from './writeRules';

export const feedRules: WriteRules = {};
