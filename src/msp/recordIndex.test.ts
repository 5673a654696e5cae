import { API_VERSIONS } from '../domain/apiVersion';
import { getCatalog } from '../domain/settings/catalog';
import { getRecordIndex } from './recordIndex';

const SERIAL_PORT_READ_ID = 54;

describe.each(API_VERSIONS)('the catalog and the messages of API %s', (apiVersion) => {
  const catalog = getCatalog(apiVersion);
  const { writeRecordByKey } = getRecordIndex({ apiVersion, linkType: 'usb', servoCount: 8 });

  test('hold the same keys', () => {
    expect([...writeRecordByKey.keys()].sort()).toEqual([...catalog.keys()].sort());
  });

  test('agree on the bank kind of each key', () => {
    const mismatchedDefs = [...catalog.values()].filter(
      ({ key, bankKind }) => writeRecordByKey.get(key).bankKind !== bankKind,
    );

    expect(mismatchedDefs).toEqual([]);
  });

  test.each(['min', 'max'])("agree that each setting's %s fits its wire type", (limit) => {
    const getReply = ({ id, expectedSize }) =>
      id === SERIAL_PORT_READ_ID ? new Uint8Array(9) : new Uint8Array(expectedSize);
    const fittedDefs = [...catalog.values()].filter(
      ({ key, type }) => type !== 'text' && key in writeRecordByKey.get(key).decodeValues(getReply),
    );

    for (const def of fittedDefs) {
      const { write } = writeRecordByKey.get(def.key);
      expect(() => write.encodePayload(getReply, { [def.key]: def[limit] })).not.toThrow();
    }
  });
});
