import { type ApiVersion, isApiVersionAtLeast } from './apiVersion';

/** Both bounds are inclusive, and an absent bound is open. */
export interface VersionRange {
  readonly since?: ApiVersion;
  readonly until?: ApiVersion;
}

export function isInVersionRange(apiVersion: ApiVersion, { since, until }: VersionRange): boolean {
  return (
    (since === undefined || isApiVersionAtLeast(apiVersion, since)) &&
    (until === undefined || isApiVersionAtLeast(until, apiVersion))
  );
}

export function filterByVersion<Item extends VersionRange>(
  items: readonly Item[],
  apiVersion: ApiVersion,
): Item[] {
  return items.filter((item) => isInVersionRange(apiVersion, item));
}
