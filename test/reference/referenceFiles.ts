import path from 'node:path';

export function getReferencePath(...segments: string[]) {
  return path.resolve(process.env.REFERENCE_DIRECTORY, ...segments);
}
