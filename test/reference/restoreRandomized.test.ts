import { readFileSync } from 'node:fs';
import { omit, uniq } from 'es-toolkit';
import { parseCliText } from '../../src/domain/backup/cli/parseCliText';
import { getRowId } from '../../src/domain/backup/settingRows';
import { diffValues, formatAddressId } from '../../src/domain/settings/settingValues';
import { connectBackupContext } from '../support/connectBackupContext';
import { getReferencePath } from './referenceFiles';

const LINK_SPEED = ['crsf_telemetry_link_rate', 'crsf_telemetry_link_ratio'];

function readRandomizedDump(apiVersion: string) {
  const fileName = `api-${apiVersion}-randomized-dump-all.txt`;
  const dump = parseCliText(
    readFileSync(getReferencePath('firmware', 'samples', fileName), 'utf8'),
  );
  // The simulated board lacks the UART of the recording's ESC sensor, and so clears the feature.
  return { ...dump, values: omit(dump.values, ['feature.ESC_SENSOR']) };
}

// One random adjustment of each later recording has a function that its firmware has retired.
describe.each([
  { apiVersion: '12.8', linkType: 'usb', protectedRows: LINK_SPEED },
  { apiVersion: '12.9', linkType: 'usb', protectedRows: [...LINK_SPEED, 'adjfunc.8'] },
  { apiVersion: '12.10', linkType: 'usb', protectedRows: [...LINK_SPEED, 'adjfunc.22'] },
  {
    apiVersion: '12.9',
    linkType: 'crsfFast',
    protectedRows: [...LINK_SPEED, 'adjfunc.8', 'serial.0', 'serialrx_halfduplex'],
  },
  // The link keeps its port. The dump's ports would then exceed the firmware's limit on MSP ports.
  {
    apiVersion: '12.9',
    linkType: 'uart',
    protectedRows: [...LINK_SPEED, 'adjfunc.8', 'serial.0', 'serial.1', 'serial.2', 'serial.3'],
  },
])('API $apiVersion over $linkType', ({ apiVersion, linkType, protectedRows }) => {
  test('restoring the randomized configuration onto the default one leaves only the listed differences', async () => {
    const options = { apiVersion, linkType, isControllerEmpty: true };
    const { simulator, context, restoreContent } = await connectBackupContext(options);
    const { controllerUid } = context.model;
    const source = { ...readRandomizedDump(apiVersion), controllerUid };

    const { plan, result } = await restoreContent(source);

    const differences = diffValues(simulator.getStoredValues(), source.values);
    expect(result).toMatchObject({ error: null, isUnfinished: false });
    expect(uniq(differences.map(({ key }) => getRowId(key))).sort()).toEqual(
      [...protectedRows].sort(),
    );
    expect(plan.skipped.map(formatAddressId)).toEqual(
      expect.arrayContaining(differences.map(formatAddressId)),
    );
  });
});
