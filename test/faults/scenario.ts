import fc from 'fast-check';

import type { RequestFault } from '../../dev/simulator/receiver/faults';

export type Scenario = ValueOf<typeof scenarioArbitrary>;
export type Setup = ValueOf<typeof setupArbitrary>;
export type Step = ValueOf<typeof stepArbitrary>;
export type Action = ValueOf<typeof actionArbitrary>;
export type Edit = ValueOf<typeof editArbitrary>;
export type ExternalEvent = ValueOf<typeof eventArbitrary>;
export type ScheduledFault = ValueOf<typeof scheduledFaultArbitrary>;

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Ranges within the catalog's limits. The firmware corrects some values of the last five. */
const PROFILE_RANGES = {
  roll_p_gain: [20, 200],
  roll_srate: [10, 90],
  gov_headspeed: [1200, 2400],
  rescue_pull_up_time: [1, 30],
  gov_max_throttle: [15, 100],
} as const;
const GLOBAL_RANGES = {
  acc_trim_roll: [-50, 50],
  'servo.2.mid': [1480, 1560],
  dyn_notch_count: [0, 8],
  gyro_lpf1_static_hz: [50, 1000],
  swash_pitch_limit: [1000, 2200],
  'mixer_input.SC.max': [1000, 1600],
  gov_handover_throttle: [10, 50],
} as const;

const assignWeight = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({
  weight,
  arbitrary,
});
const createKind = <Kind extends string, Fields>(
  kind: Kind,
  fields = {} as { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => fc.record<Fields>(fields).map((values) => ({ kind, ...values }));
const createChance = (trueWeight: number, falseWeight: number) =>
  fc.oneof(
    assignWeight(falseWeight, fc.constant(false)),
    assignWeight(trueWeight, fc.constant(true)),
  );

const bankArbitrary = fc.oneof(fc.nat(2), fc.nat(5));

function listEditArbitraries(
  ranges: Record<string, readonly [number, number]>,
  bank: fc.Arbitrary<number | null>,
) {
  return Object.entries(ranges).map(([key, [min, max]]) =>
    fc.record({ key: fc.constant(key), bank, value: fc.integer({ min, max }) }),
  );
}

const editArbitrary = fc.oneof(
  assignWeight(2, fc.oneof(...listEditArbitraries(PROFILE_RANGES, bankArbitrary))),
  assignWeight(1, fc.oneof(...listEditArbitraries(GLOBAL_RANGES, fc.constant(null)))),
);
const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 3 });

const eventArbitrary = fc.oneof(
  assignWeight(3, createKind('arm')),
  assignWeight(1, createKind('disarm')),
  assignWeight(5, createKind('moveBankSwitch', { position: fc.nat(2) })),
  assignWeight(3, createKind('switchTransmitter', { isOn: fc.boolean() })),
  assignWeight(1, createKind('powerCycle')),
  assignWeight(1, createKind('restartController')),
  assignWeight(2, createKind('replaceHelicopter')),
  assignWeight(2, createKind('enterBackground')),
  assignWeight(1, createKind('enterForeground')),
  assignWeight(3, createKind('killApp')),
  assignWeight(2, createKind('failDiskWrites', { writeCount: fc.integer({ min: 1, max: 4 }) })),
);

const requestFaultArbitrary: fc.Arbitrary<RequestFault> = fc.oneof(
  createKind('lostRequest'),
  createKind('lostReply'),
  createKind('lateReply', { delayMs: fc.constantFrom(2000, 5000, 13_000) }),
  createKind('staleReply'),
  createKind('cutOffReply'),
  createKind('dropBeforeRequest'),
  createKind('dropBeforeReply'),
  createKind('dropAfterReply'),
  createKind('controllerTimeout'),
  createKind('refuseOutOfRange'),
);

/** A `command` is a request that changes something. An `exchange` is between board and controller. */
const requestTriggerArbitrary = fc.oneof(
  fc.record({ counter: fc.constant('request' as const), index: fc.oneof(fc.nat(8), fc.nat(40)) }),
  fc.record({ counter: fc.constant('command' as const), index: fc.oneof(fc.nat(2), fc.nat(10)) }),
);
const innerTriggerArbitrary = fc.record({
  counter: fc.constantFrom('exchange' as const, 'diskWrite' as const),
  index: fc.oneof(fc.nat(10), fc.nat(40)),
});

/** With both `event` and `fault`, the two strike the same request. */
const scheduledFaultArbitrary = fc.oneof(
  assignWeight(3, fc.record({ trigger: requestTriggerArbitrary, fault: requestFaultArbitrary })),
  assignWeight(3, fc.record({ trigger: requestTriggerArbitrary, event: eventArbitrary })),
  assignWeight(2, fc.record({ trigger: innerTriggerArbitrary, event: eventArbitrary })),
  assignWeight(
    2,
    fc.record({
      trigger: requestTriggerArbitrary,
      event: eventArbitrary,
      fault: requestFaultArbitrary,
    }),
  ),
);

/** These can happen while another action runs. */
const concurrentActionArbitrary = fc.oneof(
  assignWeight(3, createKind('viewBank', { bank: bankArbitrary })),
  assignWeight(1, createKind('backUp', { includesCli: createChance(1, 3) })),
  assignWeight(2, createKind('download')),
  assignWeight(1, createKind('disconnect')),
  assignWeight(1, createKind('switchModel')),
  assignWeight(2, createKind('release')),
  assignWeight(3, createKind('event', { event: eventArbitrary })),
);

const actionArbitrary = fc.oneof(
  assignWeight(10, createKind('save', { edits: editsArbitrary, acceptsRestart: fc.boolean() })),
  assignWeight(2, createKind('edit', { edits: editsArbitrary })),
  assignWeight(1, createKind('discard')),
  assignWeight(2, createKind('applySuggestion', { preset: fc.integer({ min: 1, max: 3 }) })),
  assignWeight(3, createKind('undo', { entryIndex: fc.nat(2) })),
  assignWeight(
    2,
    createKind('restore', { backupIndex: fc.nat(3), includesCli: createChance(1, 3) }),
  ),
  assignWeight(4, createKind('hold', { output: fc.constantFrom('swash', 'tail', 'servo') })),
  assignWeight(2, createKind('prepareAndWrite', { edits: editsArbitrary })),
  assignWeight(2, createKind('calibrateAccelerometer')),
  assignWeight(1, createKind('eraseFlash')),
  assignWeight(2, createKind('switchTelemetrySpeed')),
  assignWeight(1, createKind('changeElsewhere', { bank: bankArbitrary })),
  assignWeight(1, createKind('followWarnings')),
  assignWeight(2, createKind('updateFirmware', { hasUploadRoute: fc.boolean() })),
  assignWeight(9, concurrentActionArbitrary),
);

const stepArbitrary = fc.record({
  /** The pilot first disarms, opens the app and connects. */
  isPrepared: createChance(5, 1),
  action: actionArbitrary,
  concurrent: fc.option(
    fc.record({ delayMs: fc.oneof(fc.nat(600), fc.nat(4000)), action: concurrentActionArbitrary }),
    { freq: 2 },
  ),
  faults: fc.array(scheduledFaultArbitrary, { maxLength: 3 }),
  pauseMs: fc.constantFrom(0, 1000, 8000),
});

const setupArbitrary = fc.record({
  apiVersion: fc.constantFrom('12.9' as const, '12.8' as const),
  wiring: fc.constantFrom(
    { role: 'receiver', linkType: 'crsfFast' } as const,
    { role: 'receiver', linkType: 'crsfStandard' } as const,
    { role: 'dongle', linkType: 'uart' } as const,
    { role: 'dongle', linkType: 'usb' } as const,
    { role: 'receiver', linkType: 'usb' } as const,
  ),
  isTransmitterOn: fc.boolean(),
  bankSwitchPosition: fc.nat(2),
  lacksBankSwitch: createChance(1, 5),
  lacksBankGuard: createChance(1, 5),
  hasBusServos: createChance(1, 7),
});

export const scenarioArbitrary = fc.record({
  setup: setupArbitrary,
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }),
});
