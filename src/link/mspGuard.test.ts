import { createReadRequest } from '../msp/requests';
import { assertBatchAllowed, assertReadAllowed, assertWriteAllowed } from './mspGuard';

const CRSF = { apiVersion: '12.9', linkType: 'crsfFast', servoCount: 4 };
const USB = { ...CRSF, linkType: 'usb' };
const FORBIDDEN = expect.objectContaining({ code: 'forbiddenRequest' });

test.each([195, 200, 208, 214, 219, 245, 255])('forbids id %i as a write and as a read', (id) => {
  expect(() => assertWriteAllowed({ id, payload: Uint8Array.of(0) }, USB)).toThrow(FORBIDDEN);
  expect(() => assertReadAllowed(createReadRequest(id, 1), USB)).toThrow(FORBIDDEN);
});

test.each([68, 72, 250, 202])('forbids the command %i inside a batch', (id) => {
  expect(() => assertBatchAllowed([createReadRequest(id, 0)], CRSF)).toThrow(FORBIDDEN);
});

test('forbids the adjustment table on CRSF, whatever size the caller expects', () => {
  expect(() => assertReadAllowed(createReadRequest(52, 14), CRSF)).toThrow(FORBIDDEN);
});

test('allows the adjustment table on USB', () => {
  expect(() => assertReadAllowed(createReadRequest(52, 588), USB)).not.toThrow();
});

test('forbids the adjustment table inside a batch on USB', () => {
  expect(() => assertBatchAllowed([createReadRequest(52, 588)], USB)).toThrow(FORBIDDEN);
});

test('forbids the servo table once there are bus servos', () => {
  const context = { ...CRSF, servoCount: 22 };

  expect(() => assertReadAllowed(createReadRequest(120, 129), context)).toThrow(FORBIDDEN);
});

test('forbids a batch whose reply exceeds 320 bytes on CRSF', () => {
  const reads = [createReadRequest(170, 174), createReadRequest(172, 224)];

  expect(() => assertBatchAllowed(reads, CRSF)).toThrow(FORBIDDEN);
});

test('forbids a payload above 120 bytes', () => {
  const request = { id: 202, payload: new Uint8Array(121) };

  expect(() => assertWriteAllowed(request, CRSF)).toThrow(FORBIDDEN);
});
