import { boardStateSchema, createDeviceStatus, hasBankGuard } from './boardState';

const RECEIVER_STATE = {
  info: { fw_version: 'RXV2-0.9.933', name: 'Goblin', ip: '0.0.0.0', ap_ssid: 'Goblin', ap_ip: '' },
  net: { mode: 'RF-only (no WiFi)', ssid: '' },
  rf: { last_pkt_ms: -1, armed: false },
  fc_link: 'crsf',
  fcinfo: { telem_speed_live: 'fast' },
};

const parseStatus = (changes) =>
  createDeviceStatus('id', boardStateSchema.parse({ ...RECEIVER_STATE, ...changes }));

test.each([
  [-1, 'off'],
  [0, 'on'],
  [2999, 'on'],
  [3000, 'off'],
])('a packet age of %i ms means that the transmitter is %s', (packetAgeMs, expectedState) => {
  const rf = { last_pkt_ms: packetAgeMs, armed: false };

  expect(parseStatus({ rf }).transmitter).toBe(expectedState);
});

test('a dongle cannot tell whether the transmitter is on', () => {
  expect(parseStatus({ dongle: true }).transmitter).toBe('unknown');
});

test('a receiver in simulator mode has no controller link', () => {
  expect(parseStatus({ sim: true })).toMatchObject({ role: 'simInterface', linkType: null });
});

test('an unknown CRSF speed counts as standard', () => {
  expect(parseStatus({ fcinfo: { telem_speed_live: 'custom' } }).linkType).toBe('crsfStandard');
});

test('the access point is the WiFi while no network is joined', () => {
  const info = { ...RECEIVER_STATE.info, ap_ip: '192.168.4.1' };

  expect(parseStatus({ info }).wifi).toEqual({ networkName: 'Goblin', address: '192.168.4.1' });
});

test.each([
  ['RXV2-0.9.931', false],
  ['RXV2-0.9.932', true],
  ['RXV2-0.10.1-label', true],
  ['unknown', false],
])('firmware %s has the bank guard: %s', (version, expectedResult) => {
  expect(hasBankGuard(version)).toBe(expectedResult);
});
