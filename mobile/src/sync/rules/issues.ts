import type { WriteRules } from './writeRules';

export const issueRules: WriteRules = {};
