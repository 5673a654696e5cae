import { common } from './common';
import { errors } from './errors';

export const english = {
  common,
  errors,
} as const;
