import { resolveApiVersion, type ApiVersion } from '../../../src/domain/apiVersion';
import type { LinkType } from '../../../src/domain/hardware';
import { fromCliShape, type CliConfiguration } from '../../../src/domain/settings/cliShape';
import type { BankPair } from '../../../src/domain/settings/settingValues';
import type { Configuration } from '../controller/configuration';
import type { ReportedApiVersion } from '../controller/controllerState';
import { correctBeforeStore } from '../controller/corrections';
import { createFactoryConfiguration } from '../controller/factoryDefaults';
import { writeValues } from '../controller/settingAccess';
import { Msp } from '../messageIds';
import { LINK_SPEEDS } from '../receiver/telemetryRoutes';
import type { HelicopterDefinition } from './helicopterDefinition';

export interface ConfigurationOptions {
  readonly definition: HelicopterDefinition;
  readonly apiVersion: ReportedApiVersion;
  readonly linkType: LinkType;
  /** Factory defaults, except for the port that carries the link. */
  readonly isEmpty: boolean;
  readonly motorCount: number;
  readonly bankCounts: BankPair;
}

/** USB with MSP, and UART1 to UART4 without a function. */
const DEFAULT_SERIAL_PORTS_HEX = ['1401', '0000', '0100', '0200', '0300']
  .map((idAndFunction) => `${idAndFunction}00000005040005`)
  .join('');

/** What the invented 12.11 appends to each of these replies. */
const UNKNOWN_TRAILING_BYTES = [0xa1, 0xb2, 0xc3];
const EXTENDED_READ_IDS = [
  Msp.rates,
  Msp.pidGains,
  Msp.pidProfile,
  Msp.rescueProfile,
  Msp.governorProfile,
  Msp.governorConfig,
  Msp.mixerConfig,
  Msp.filterConfig,
];

const configurationCache = new Map<string, Configuration>();

function getLayoutVersion(apiVersion: ReportedApiVersion): ApiVersion {
  const [major = 0, minor = 0] = apiVersion.split('.').map(Number);
  return resolveApiVersion(major, minor) ?? '12.8';
}

function applySettings(configuration: Configuration, settings: Partial<CliConfiguration>): void {
  const { pid, rate } = configuration.board.bankCounts;
  const { values, skippedKeys } = fromCliShape(
    {
      ...settings,
      profiles: settings.profiles?.slice(0, pid),
      rate_profiles: settings.rate_profiles?.slice(0, rate),
    },
    configuration.apiVersion,
  );
  if (skippedKeys.length > 0) throw new Error(`Invalid settings: keys=${skippedKeys.join()}`);
  writeValues(configuration, values);
}

function getLinkSettings(linkType: LinkType): Partial<CliConfiguration> {
  if (linkType === 'usb') return {};
  if (linkType === 'uart') return { serial: { 2: { function_mask: 1 } } };
  const [rate, ratio] = LINK_SPEEDS[linkType === 'crsfFast' ? 'fast' : 'standard'];
  return {
    features: ['RX_SERIAL', 'TELEMETRY', 'DYN_NOTCH'],
    serial: { 0: { function_mask: 64 } },
    master: {
      serialrx_provider: 'CRSF',
      crsf_telemetry_link_rate: rate,
      crsf_telemetry_link_ratio: ratio,
    },
  };
}

function buildConfiguration(options: ConfigurationOptions): Configuration {
  const { definition, motorCount, bankCounts } = options;
  const apiVersion = getLayoutVersion(options.apiVersion);
  const configuration = createFactoryConfiguration(apiVersion, {
    pwmServoCount: 4,
    motorCount,
    bankCounts,
    defaultSerialPortsHex: DEFAULT_SERIAL_PORTS_HEX,
  });
  applySettings(configuration, getLinkSettings(options.linkType));
  if (!options.isEmpty) {
    applySettings(configuration, definition.getSettings(apiVersion));
    configuration.isAccelerometerCalibrated = true;
  }
  correctBeforeStore(configuration);
  if (options.apiVersion === '12.11') {
    EXTENDED_READ_IDS.forEach((id) => configuration.extendPayloads(id, UNKNOWN_TRAILING_BYTES));
  }
  return configuration;
}

/** Returns the content of a controller's flash. */
export function createConfiguration(options: ConfigurationOptions): Configuration {
  const cacheKey = JSON.stringify({ ...options, definition: options.definition.controllerUid });
  const configuration = configurationCache.get(cacheKey) ?? buildConfiguration(options);
  configurationCache.set(cacheKey, configuration);
  return configuration.clone();
}
