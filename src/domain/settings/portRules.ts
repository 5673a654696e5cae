import { SERIAL_PORT_IDS, USB_PORT_ID } from './identifiers/serialPorts';
import type { LinkType } from '../hardware';
import type { SettingChange, SettingKey, SettingValues } from './settingValues';
import { getNumber } from './settingValues';

/** Bits of a port's `function_mask`. */
const MSP = 1 << 0;
const RECEIVER = 1 << 6;
const BLACKBOX = 1 << 7;
const IBUS_TELEMETRY = 1 << 12;
/** FrSky Hub, LTM and MAVLink only transmit. */
const ONE_WAY_TELEMETRY = (1 << 2) | (1 << 4) | (1 << 9);
/** HoTT and SmartPort. */
const TWO_WAY_TELEMETRY = (1 << 3) | (1 << 5);

const MAX_MSP_PORT_COUNT = 3;
const SOFT_SERIAL_PORT_IDS = [30, 31];

/** Values of `serialrx_provider`. One-way protocols leave the port's transmit pin free. */
const IBUS_PROVIDER = 7;
const ONE_WAY_PROVIDERS = [0, 1, 2, 3, 4, 5, 6, IBUS_PROVIDER, 15, 18];

const RECEIVER_PROTOCOL_KEYS = [
  'serialrx_provider',
  'serialrx_inverted',
  'serialrx_halfduplex',
  'serialrx_pinswap',
];
const LINK_FEATURE_KEYS = ['feature.RX_SERIAL', 'feature.TELEMETRY'];
const OTHER_RECEIVER_FEATURE_KEYS = [
  'feature.RX_PPM',
  'feature.RX_PARALLEL_PWM',
  'feature.RX_MSP',
  'feature.RX_SPI',
];

/** One key of each message that the rules need. */
export const PORT_RULE_KEYS: readonly SettingKey[] = [
  `serial.${USB_PORT_ID}.function_mask`,
  'serialrx_provider',
  'feature.RX_SERIAL',
];

export interface PortProblem {
  readonly kind: 'usbWithoutMsp' | 'tooManyMspPorts' | 'invalidSharing';
  readonly portId: number;
}

export function isPortRuleKey(key: SettingKey): boolean {
  return /^(serial\.|serialrx_|feature\.)/.test(key);
}

function getFunctionMask(values: SettingValues, portId: number): number | undefined {
  return getNumber(values, `serial.${portId}.function_mask`);
}

function hasFunction(values: SettingValues, portId: number, functionBit: number): boolean {
  return ((getFunctionMask(values, portId) ?? 0) & functionBit) !== 0;
}

function isSharingValid(mask: number, provider: number): boolean {
  const functionCount = mask.toString(2).replaceAll('0', '').length;
  if (functionCount !== 2) return functionCount < 2;
  if (mask & MSP) return (mask & (BLACKBOX | ONE_WAY_TELEMETRY | TWO_WAY_TELEMETRY)) !== 0;
  if (!(mask & RECEIVER)) return false;
  if (mask & IBUS_TELEMETRY) return provider === IBUS_PROVIDER;
  return (mask & ONE_WAY_TELEMETRY) !== 0 && ONE_WAY_PROVIDERS.includes(provider);
}

/** Every key that `findPortProblems` reads. */
export const PORT_PROBLEM_KEYS: readonly SettingKey[] = [
  'serialrx_provider',
  ...SERIAL_PORT_IDS.map((portId) => `serial.${portId}.function_mask`),
];

/** With any of these, a store resets every port, including the receiver's. */
export function findPortProblems(values: SettingValues): PortProblem[] {
  const provider = getNumber(values, 'serialrx_provider') ?? -1;
  const problems: PortProblem[] = SERIAL_PORT_IDS.filter(
    (portId) => !isSharingValid(getFunctionMask(values, portId) ?? 0, provider),
  ).map((portId) => ({ kind: 'invalidSharing', portId }));

  if (
    getFunctionMask(values, USB_PORT_ID) !== undefined &&
    !hasFunction(values, USB_PORT_ID, MSP)
  ) {
    problems.push({ kind: 'usbWithoutMsp', portId: USB_PORT_ID });
  }
  const mspPortIds = SERIAL_PORT_IDS.filter((portId) => hasFunction(values, portId, MSP));
  if (mspPortIds.length > MAX_MSP_PORT_COUNT) {
    problems.push({ kind: 'tooManyMspPorts', portId: mspPortIds[0] ?? USB_PORT_ID });
  }
  return problems;
}

/** MSP does not say which UART a dongle is on, so every UART with MSP counts as the link's. */
export function listLinkPortIds(values: SettingValues, linkType: LinkType): number[] {
  if (linkType === 'usb') return [USB_PORT_ID];
  const linkFunction = linkType === 'uart' ? MSP : RECEIVER;
  return SERIAL_PORT_IDS.filter(
    (portId) => portId !== USB_PORT_ID && hasFunction(values, portId, linkFunction),
  );
}

function isCuttingReceiverLink({ key, newValue }: SettingChange): boolean {
  // The controller opens only the first port that has the receiver function.
  const addsReceiverPort = key.endsWith('.function_mask') && (Number(newValue) & RECEIVER) !== 0;
  return (
    addsReceiverPort ||
    RECEIVER_PROTOCOL_KEYS.includes(key) ||
    (LINK_FEATURE_KEYS.includes(key) && newValue === 0) ||
    (OTHER_RECEIVER_FEATURE_KEYS.includes(key) && newValue !== 0)
  );
}

/** Returns the changes after which the controller would no longer answer on `linkType`. */
export function findLinkCuttingChanges(
  values: SettingValues,
  changes: readonly SettingChange[],
  linkType: LinkType,
): SettingChange[] {
  const portIds = listLinkPortIds(values, linkType);
  const protectedKeys = portIds.flatMap((portId) => [
    `serial.${portId}.function_mask`,
    ...(linkType === 'uart' ? [`serial.${portId}.msp_baud`] : []),
    ...(SOFT_SERIAL_PORT_IDS.includes(portId) ? ['feature.SOFTSERIAL'] : []),
  ]);
  const isReceiverLink = linkType === 'crsfFast' || linkType === 'crsfStandard';
  return changes
    .filter(({ key, newValue }) => values[key] !== newValue)
    .filter(
      (change) =>
        protectedKeys.includes(change.key) || (isReceiverLink && isCuttingReceiverLink(change)),
    );
}
