import { findLinkCuttingChanges, findPortProblems } from './portRules';

const MSP = 1;
const GPS = 2;
const LTM = 16;
const RECEIVER = 64;
const BLACKBOX = 128;
const ESC_SENSOR = 1024;
const SBUS_PROVIDER = 2;
const CRSF_PROVIDER = 9;

const VALUES = {
  'serial.20.function_mask': MSP,
  'serial.0.function_mask': 0,
  'serial.1.function_mask': RECEIVER,
  'serial.2.function_mask': MSP,
  'serial.2.msp_baud': 5,
  serialrx_provider: CRSF_PROVIDER,
  'feature.RX_SERIAL': 1,
  'feature.TELEMETRY': 1,
  'feature.RX_PPM': 0,
};

describe('findPortProblems', () => {
  test.each([
    ['the unchanged ports', {}],
    ['MSP with the black box', { 'serial.0.function_mask': MSP | BLACKBOX }],
    [
      'a one-way receiver with one-way telemetry',
      { 'serial.1.function_mask': RECEIVER | LTM, serialrx_provider: SBUS_PROVIDER },
    ],
  ])('accepts %s', (_name, changes) => {
    expect(findPortProblems({ ...VALUES, ...changes })).toEqual([]);
  });

  test.each([
    ['USB without MSP', { 'serial.20.function_mask': 0 }, 'usbWithoutMsp'],
    ['GPS with the ESC sensor', { 'serial.0.function_mask': GPS | ESC_SENSOR }, 'invalidSharing'],
    ['three functions', { 'serial.0.function_mask': MSP | BLACKBOX | LTM }, 'invalidSharing'],
    ['CRSF with other telemetry', { 'serial.1.function_mask': RECEIVER | LTM }, 'invalidSharing'],
    [
      'four MSP ports',
      { 'serial.0.function_mask': MSP, 'serial.3.function_mask': MSP },
      'tooManyMspPorts',
    ],
  ])('rejects %s', (_name, changes, expectedKind) => {
    expect(findPortProblems({ ...VALUES, ...changes })).toMatchObject([{ kind: expectedKind }]);
  });
});

describe('findLinkCuttingChanges', () => {
  const findChanges = (linkType, key, newValue) =>
    findLinkCuttingChanges(
      VALUES,
      [{ key, bank: null, oldValue: VALUES[key], newValue }],
      linkType,
    );

  test.each([
    ['crsfFast', 'serial.1.function_mask', 0],
    ['crsfFast', 'serial.0.function_mask', RECEIVER],
    ['crsfFast', 'serialrx_provider', SBUS_PROVIDER],
    ['crsfStandard', 'feature.TELEMETRY', 0],
    ['crsfStandard', 'feature.RX_PPM', 1],
    ['uart', 'serial.2.function_mask', 0],
    ['uart', 'serial.2.msp_baud', 4],
    ['usb', 'serial.20.function_mask', 0],
  ])('on %s, finds %s = %i', (linkType, key, newValue) => {
    expect(findChanges(linkType, key, newValue)).toHaveLength(1);
  });

  test.each([
    ['crsfFast', 'serial.0.function_mask', ESC_SENSOR],
    ['crsfFast', 'serialrx_provider', CRSF_PROVIDER],
    ['uart', 'serialrx_provider', SBUS_PROVIDER],
    ['usb', 'serial.1.function_mask', 0],
  ])('on %s, allows %s = %i', (linkType, key, newValue) => {
    expect(findChanges(linkType, key, newValue)).toEqual([]);
  });
});
