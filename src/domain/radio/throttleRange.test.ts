import { getThrottleRange } from './throttleRange';

const STICKS = { rc_center: 1500, rc_deflection: 500 };

test('automatic ends are 90 % of the stick travel from the centre', () => {
  expect(getThrottleRange({ ...STICKS, rc_min_throttle: 0, rc_max_throttle: 0 })).toEqual({
    minUs: 1050,
    maxUs: 1950,
    isAutomatic: true,
  });
});

test('one end can be set while the other is automatic', () => {
  expect(getThrottleRange({ ...STICKS, rc_min_throttle: 1100, rc_max_throttle: 0 })).toEqual({
    minUs: 1100,
    maxUs: 1950,
    isAutomatic: false,
  });
});
