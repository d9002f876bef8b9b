import type { WriteRules } from './writeRules';

export const decisionRules: WriteRules = {};
