import type { DeviceRole, LinkType } from '../../src/domain/hardware';
import type { BankPair, SettingValues } from '../../src/domain/settings/settingValues';
import type { ReportedApiVersion } from './controller/controllerState';
import type { FlashContent } from './controller/dataflash';
import type { Airframe } from './helicopter/airframe';
import type { HelicopterDefinition } from './helicopter/helicopterDefinition';
import { RED_700 } from './helicopter/red700';
import type { ControllerPort } from './mspEndpoint';

/** Everything that `replaceController` can change. */
export interface ControllerSetup {
  readonly helicopter: HelicopterDefinition;
  readonly apiVersion: ReportedApiVersion;
  /** `RTFL`, or another firmware's four letters. */
  readonly variant: string;
  /** Factory defaults, except for the port that carries the link. */
  readonly isControllerEmpty: boolean;
  /** Stored settings that differ from the helicopter's. */
  readonly values: SettingValues;
  readonly motorCount: number;
  readonly bankCounts: BankPair;
  /**
   * Called on the first access to the black box flash, with the controller's initial settings.
   * Null gives the demo flights.
   */
  readonly createFlashContent: ((values: SettingValues) => FlashContent) | null;
}

export interface SimulatorOptions extends Partial<ControllerSetup> {
  /** The default is a receiver, or a dongle if `linkType` is `uart`. */
  readonly role?: DeviceRole;
  /** The default is fast CRSF on a receiver and USB on a dongle. */
  readonly linkType?: LinkType;
  readonly isTransmitterOn?: boolean;
  /** With the transmitter off, the position at which it was switched off a minute ago. */
  readonly bankSwitchPosition?: number;
  readonly airframe?: Partial<Airframe>;
  readonly mtu?: number;
}

export const DEFAULT_CONTROLLER_SETUP: ControllerSetup = {
  helicopter: RED_700,
  apiVersion: '12.9',
  variant: 'RTFL',
  isControllerEmpty: false,
  values: {},
  motorCount: 1,
  bankCounts: { pid: 6, rate: 6 },
  createFlashContent: null,
};

export function resolveWiring(options: SimulatorOptions): {
  role: DeviceRole;
  linkType: LinkType;
  port: ControllerPort | null;
} {
  const role = options.role ?? (options.linkType === 'uart' ? 'dongle' : 'receiver');
  const linkType = options.linkType ?? (role === 'dongle' ? 'usb' : 'crsfFast');
  const port = linkType === 'uart' || linkType === 'usb' ? linkType : 'crsf';
  return { role, linkType, port: role === 'simInterface' ? null : port };
}
