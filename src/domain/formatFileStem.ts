import { deburr, kebabCase } from 'es-toolkit';

const MAX_FILE_STEM_LENGTH = 40;

/** Reduces `name` to lower-case ASCII letters, digits and hyphens. The result can be empty. */
export function formatFileStem(name: string): string {
  return kebabCase(deburr(name).replace(/[^A-Za-z0-9]/g, ' ')).slice(0, MAX_FILE_STEM_LENGTH);
}
