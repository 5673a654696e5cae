import { createRefusalError, isRefusal } from './refusals';

const createError = (status, body) => createRefusalError('/path', { status, requestId: 1, body });

test.each([
  [409, 'ARMED - the flight controller', 'armed'],
  [409, 'ARMED - configuration is locked', 'armed'],
  [503, 'busy: the arm switch is on', 'armedStateUnknown'],
  [409, 'Flight controller state unknown', 'armedStateUnknown'],
  [503, 'busy: an update', 'receiverBusy'],
  [503, 'receiver busy with a transmitter edit', 'receiverBusy'],
  [409, 'needs the USB cable', 'needsUsb'],
  [409, 'refused: the command line is open', 'cliOpen'],
  [503, 'No flight controller is answering', 'controllerSilent'],
  [503, 'not written: the bank', 'bankChanged'],
  [409, 'refused: this would set the', 'outOfRange'],
  [409, 'not saved: no sensors', 'telemetryEmpty'],
  [409, 'turn the transmitter off first', 'transmitterOn'],
  [502, 'flight controller rejected fn 125', 'rejected'],
  [504, 'flight controller did not respond', 'timeout'],
])('status %i with "%s" has the code %s', (status, body, expectedCode) => {
  expect(createError(status, body).code).toBe(expectedCode);
});

test('a missing reply of the controller is no refusal, since the write may have been applied', () => {
  expect(isRefusal(createError(504, 'flight controller did not respond'))).toBe(false);
});
