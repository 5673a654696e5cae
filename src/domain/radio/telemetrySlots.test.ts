import { planSensorAddition, planSensorRemoval, TELEMETRY_SLOT_KEYS } from './telemetrySlots';

function createValues(sensorIds: number[], fillerId = 0) {
  return Object.fromEntries(
    TELEMETRY_SLOT_KEYS.map((key, index) => [key, sensorIds[index] ?? fillerId]),
  );
}

test('removing a sensor leaves the others in their slots', () => {
  expect(planSensorRemoval(createValues([3, 4, 5]), 4)).toEqual({ 'telemetry_sensors[1]': 0 });
});

test('a sensor that was removed returns to its saved slot', () => {
  expect(planSensorAddition(createValues([3, 4, 5]), createValues([0, 0, 5]), 4)).toEqual({
    'telemetry_sensors[1]': 4,
  });
});

test('no sensor is added when all 40 slots are in use', () => {
  const values = createValues([], 3);

  expect(planSensorAddition(values, values, 4)).toBeNull();
});
