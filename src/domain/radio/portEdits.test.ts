import { findPortRefusal, listBaudColumns } from './portEdits';

const MSP = 1;
const RECEIVER = 64;
const BLACKBOX = 128;
const ESC_SENSOR = 1024;

const SAVED_VALUES = {
  'serial.20.function_mask': MSP,
  'serial.0.function_mask': RECEIVER,
  'serial.1.function_mask': MSP,
  'serial.2.function_mask': 0,
  'serial.3.function_mask': 0,
  serialrx_provider: 9,
};

function findRefusal(linkType, newValues, edits = {}) {
  const values = { ...SAVED_VALUES, ...edits };
  return findPortRefusal({ savedValues: SAVED_VALUES, values, linkType }, newValues);
}

test.each([
  ['linkPort', 'crsfFast', { 'serial.0.function_mask': 0 }],
  ['linkPort', 'uart', { 'serial.1.function_mask': 0 }],
  ['secondReceiver', 'crsfFast', { 'serial.2.function_mask': RECEIVER }],
  ['linkSetting', 'crsfFast', { serialrx_provider: 2 }],
  ['usbWithoutMsp', 'crsfFast', { 'serial.20.function_mask': 0 }],
  ['invalidSharing', 'usb', { 'serial.2.function_mask': ESC_SENSOR | BLACKBOX }],
  [null, 'usb', { 'serial.0.function_mask': 0, serialrx_provider: 2 }],
])('the refusal is %s on %s for %j', (expectedRefusal, linkType, newValues) => {
  expect(findRefusal(linkType, newValues)).toBe(expectedRefusal);
});

test('counts unsaved edits towards the limit of three MSP ports', () => {
  const edits = { 'serial.2.function_mask': MSP };

  expect(findRefusal('usb', { 'serial.3.function_mask': MSP }, edits)).toBe('tooManyMspPorts');
});

test('a problem on another port does not block an edit', () => {
  const edits = { 'serial.2.function_mask': ESC_SENSOR | BLACKBOX };

  expect(findRefusal('usb', { 'serial.3.function_mask': BLACKBOX }, edits)).toBeNull();
});

test('a shared port has the speed of each function', () => {
  expect(listBaudColumns(MSP | BLACKBOX, '12.9')).toEqual(['msp_baud', 'blackbox_baud']);
});
