import type { ApiVersion } from '../../../src/domain/apiVersion';
import type { CliConfiguration } from '../../../src/domain/settings/cliShape';
import type { Airframe } from './airframe';

export interface HelicopterDefinition {
  /** The name that its Bluetooth board advertises. */
  readonly boardName: string;
  readonly macAddress: string;
  readonly controllerUid: string;
  readonly airframe: Partial<Airframe>;
  /** Returns the settings that differ from the factory's, as the CLI names them. */
  getSettings(apiVersion: ApiVersion): Partial<CliConfiguration>;
}
