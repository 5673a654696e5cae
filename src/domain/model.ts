import type { ApiVersion } from './apiVersion';
import type { DeviceRole } from './hardware';
import type { BankPair } from './settings/settingValues';

export const MAX_MODEL_NAME_LENGTH = 40;

/** One helicopter, identified by its flight controller. */
export interface Model {
  readonly id: string;
  readonly controllerUid: string;
  readonly name: string;
  readonly firmwareVersion: string;
  readonly apiVersion: ApiVersion;
  readonly bankCounts: BankPair;
  readonly lastConnectedMs: number;
  readonly isDemo: boolean;
}

/** A board that the app has connected to. Advertisements carry neither role nor model. */
export interface KnownDevice {
  readonly id: string;
  readonly role: DeviceRole;
  readonly firmwareVersion: string;
  readonly modelId: string | null;
}
