import { isEqual, range } from 'es-toolkit';
import { CHANNEL_MAP_LETTERS } from '../settings/identifiers/channels';
import { getNumber, type SettingValues } from '../settings/settingValues';

/** The 0-based receiver channel of roll, pitch, yaw, collective, throttle and AUX 1 to 3. */
export type ChannelMap = readonly number[];

export const CHANNEL_MAP_KEYS = CHANNEL_MAP_LETTERS.map((letter) => `map.${letter}`);

/** The control on each receiver channel, in the letters of the CLI's `map`. */
export const CHANNEL_ORDERS = {
  rotorflight: 'AETRC123',
  expressLrs: 'AECR1T23',
  futaba: 'AETR1C23',
  spektrum: 'TAER1C23',
} as const;

export type ChannelOrderId = keyof typeof CHANNEL_ORDERS;

export const CHANNEL_ORDER_IDS = Object.keys(CHANNEL_ORDERS) as ChannelOrderId[];

export function parseChannelOrder(order: string): ChannelMap {
  return CHANNEL_MAP_LETTERS.map((letter) => order.indexOf(letter));
}

export function findChannelOrderId(map: ChannelMap): ChannelOrderId | undefined {
  return CHANNEL_ORDER_IDS.find((id) => isEqual(parseChannelOrder(CHANNEL_ORDERS[id]), map));
}

export function getChannelMap(values: SettingValues): ChannelMap | undefined {
  const map = CHANNEL_MAP_KEYS.flatMap((key) => getNumber(values, key) ?? []);
  return map.length === CHANNEL_MAP_KEYS.length ? map : undefined;
}

export function getChannelMapValues(map: ChannelMap): SettingValues {
  return Object.fromEntries(
    map.map((channel, index) => [`map.${CHANNEL_MAP_LETTERS[index] ?? ''}`, channel]),
  );
}

export function isPermutation(map: ChannelMap): boolean {
  return range(map.length).every((channel) => map.includes(channel));
}

/**
 * Moves a control to a receiver channel. The control that was there takes the vacated channel. The
 * result is a permutation even if `map` is not.
 */
export function assignChannel(map: ChannelMap, controlIndex: number, channel: number): ChannelMap {
  const keptChannels = map.map((oldChannel, index) => {
    if (index === controlIndex) return channel;
    const isValid = oldChannel < map.length && map.indexOf(oldChannel) === index;
    return isValid && oldChannel !== channel ? oldChannel : null;
  });
  const freeChannels = range(map.length).filter((candidate) => !keptChannels.includes(candidate));
  return keptChannels.map((keptChannel) => keptChannel ?? freeChannels.shift() ?? channel);
}
