import { connectForSaving, HARDWARE_SETUPS, listStates } from './linkFixtures';

/** The receiver channel of AUX4, whose switch is on while the arm switch on AUX1 is off. */
const RAISED_CHANNEL_INDEX = 8;

async function connectWithRaisedChannel(setup = {}) {
  const fixture = await connectForSaving({ ...setup, isTransmitterOn: true });
  fixture.simulator.updateTransmitter({ channelOverrides: { [RAISED_CHANNEL_INDEX]: 2000 } });
  return fixture;
}

test.each(HARDWARE_SETUPS)(
  'on $apiVersion and $linkType, assigning a switch that is on to arming does not arm',
  async (setup) => {
    const { runSave, createChange, simulator } = await connectWithRaisedChannel(setup);

    const result = await runSave([createChange('aux.0.aux_channel', null, 3)]);

    expect(listStates(result)).toEqual(['verified']);
    expect(simulator.isArmed()).toBe(false);
  },
);

test('the newly assigned arm switch arms once it has been off', async () => {
  const { runSave, createChange, simulator } = await connectWithRaisedChannel();
  await runSave([createChange('aux.0.aux_channel', null, 3)]);

  simulator.updateTransmitter({ channelOverrides: { [RAISED_CHANNEL_INDEX]: 1000 } });
  simulator.updateTransmitter({ channelOverrides: { [RAISED_CHANNEL_INDEX]: 2000 } });

  expect(simulator.isArmed()).toBe(true);
});

test("an arm range over the receiver's resting channels does not arm", async () => {
  const { runSave, createChange, simulator } = await connectForSaving();

  await runSave([createChange('aux.0.range_start', null, -120)]);

  expect(simulator.isArmed()).toBe(false);
});

test('a channel map that moves a raised channel to the arm switch does not arm', async () => {
  const { runSave, createChange, simulator } = await connectForSaving({
    bankSwitchPosition: 2,
    isTransmitterOn: true,
  });

  await runSave([createChange('map.1', null, 6), createChange('map.2', null, 5)]);

  expect(simulator.isArmed()).toBe(false);
});
