/** Firmware 4.3 is Rotorflight 2.0, 4.5 is 2.2, and 4.6 is 2.3. */
const MINOR_OFFSET = 3;

export function formatRelease({ major, minor }: { major: number; minor: number }): string {
  return major === 4 && minor >= MINOR_OFFSET ? `2.${minor - MINOR_OFFSET}` : `${major}.${minor}`;
}

/** Returns the minor number of the 4.x firmware of a `release` such as `2.3`. */
export function getFirmwareMinor(release: string): number {
  return Number(release.split('.')[1]) + MINOR_OFFSET;
}
