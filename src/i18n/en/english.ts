import { common } from './common';
import { errors } from './errors';
import { safetyWarnings } from './safetyWarnings';

export const english = {
  common,
  errors,
  safetyWarnings,
} as const;
