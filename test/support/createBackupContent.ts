import { EMPTY_CLI_CONTENT } from '../../src/domain/backup/backup';
import { getDefaultValues } from '../../src/domain/settings/catalog';

const RELEASES = { '12.8': '2.2', '12.9': '2.3', '12.10': '2.4' };

/** A whole MSP backup of a controller that has its defaults, apart from `values`. */
export function createBackupContent({ apiVersion = '12.9', values = {}, ...overrides } = {}) {
  return {
    ...EMPTY_CLI_CONTENT,
    apiVersion,
    firmwareVersion: RELEASES[apiVersion],
    controllerUid: '00000000000000000000000a',
    modelName: 'Red 700',
    gaps: ['cliSettings'],
    values: { ...getDefaultValues(apiVersion), ...values },
    ...overrides,
  };
}
