import { API_VERSIONS } from '../../src/domain/apiVersion';
import { getCatalog, getDefaultValues } from '../../src/domain/settings/catalog';
import { fromCliShape } from '../../src/domain/settings/cliShape';
import { parseAddressId } from '../../src/domain/settings/settingValues';
import { clampValue } from '../../src/domain/settings/valueConversion';
import {
  getReachableCli,
  readFirmwareFile,
  readReachableSettings,
  RECORDED_CONFIGURATIONS,
} from './reachableSettings';

function readCliValues(apiVersion, configurationName: string) {
  const { configurations } = readFirmwareFile(`api-${apiVersion}.json`);
  return fromCliShape(getReachableCli(configurations[configurationName], apiVersion), apiVersion)
    .values;
}

/** From 12.9 the CLI still accepts functions 30 and 31, but they do nothing and are not offered. */
function isRetiredAdjustment([addressId, value]) {
  return addressId.endsWith('.function') && [30, 31].includes(value);
}

describe.each(API_VERSIONS)('catalog of API %s', (apiVersion) => {
  const catalog = getCatalog(apiVersion);
  const settings = Object.entries(readReachableSettings(apiVersion));

  test("has the firmware's limits for every number", () => {
    for (const [key, { kind, min, max }] of settings) {
      if (kind === 'number') expect(catalog.get(key)).toMatchObject({ key, min, max });
    }
  });

  test("has the firmware's labels for every enum", () => {
    for (const [key, { kind, values }] of settings) {
      if (kind !== 'enum') continue;
      const { type, options } = catalog.get(key);
      const labels = type === 'bool' ? ['OFF', 'ON'] : options.map(({ name }) => name);
      expect({ key, labels }).toEqual({ key, labels: values });
    }
  });

  test("has the firmware's defaults", () => {
    // The recorded board has no USB port, so its first UART carries MSP.
    expect({ ...getDefaultValues(apiVersion), 'serial.0.function_mask': 1 }).toMatchObject(
      readCliValues(apiVersion, 'defaults'),
    );
  });
});

test.each(RECORDED_CONFIGURATIONS)(
  'the limits of API %s admit every value of the %s configuration',
  (apiVersion, name) => {
    const clampedEntries = Object.entries(readCliValues(apiVersion, name))
      .filter((entry) => !isRetiredAdjustment(entry))
      .filter(
        ([addressId, value]) =>
          clampValue(getCatalog(apiVersion).get(parseAddressId(addressId).key), value) !== value,
      );

    expect(clampedEntries).toEqual([]);
  },
);
