import { common } from './common';
import { controls } from './controls';
import { errors } from './errors';
import { safetyWarnings } from './safetyWarnings';

export const english = {
  common,
  controls,
  errors,
  safetyWarnings,
} as const;
