import type { StoredLog } from '../../domain/blackbox/storedLog';
import type { ColorName } from '../../theme/colors';

export const SIDES = ['from', 'to'] as const;

export type Side = (typeof SIDES)[number];

export type Pair<Item> = Readonly<Record<Side, Item>>;

/** The widths tell the flights apart without colour. */
export const SIDE_LINES: Pair<{ readonly color: ColorName; readonly width: number }> = {
  from: { color: 'textSecondary', width: 1.25 },
  to: { color: 'accent', width: 2.25 },
};

/**
 * Returns the chosen flights. A side without one takes the other side's neighbour in `logs`, which
 * is newest first. Returns null for fewer than two flights.
 */
export function selectFlightPair(
  logs: readonly StoredLog[],
  logIds: Partial<Pair<string>>,
): Pair<StoredLog> | null {
  const to = logs.find(({ id }) => id === logIds.to) ?? logs[0];
  if (!to) return null;
  const index = logs.indexOf(to);
  const from = logs.find(({ id }) => id === logIds.from && id !== to.id) ?? logs[index + 1];
  if (from) return { from, to };
  const newerLog = logs[index - 1];
  return newerLog ? { from: to, to: newerLog } : null;
}

/** Choosing the other side's flight swaps the two. */
export function replaceFlight(pair: Pair<StoredLog>, side: Side, logId: string): Pair<string> {
  const otherSide = side === 'from' ? 'to' : 'from';
  const otherId = pair[otherSide].id === logId ? pair[side].id : pair[otherSide].id;
  return side === 'from' ? { from: logId, to: otherId } : { from: otherId, to: logId };
}
