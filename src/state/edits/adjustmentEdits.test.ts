import { connectAppState } from '../../../test/support/connectAppState';
import { diffValues } from '../../domain/settings/settingValues';
import { prepareAdjustment, prepareBankSwitch } from './adjustmentEdits';
import { saveChanges } from './saveChanges';

const ROLL_P_GAIN = { value: 18, name: 'ROLL_P_GAIN', min: 0, max: 1000 };

test("a new adjustment takes the first free slot and surrounds the active bank's value", async () => {
  const { openModel, runUntilSettled } = await connectAppState();

  const newValues = await runUntilSettled(prepareAdjustment(openModel, ROLL_P_GAIN, 3));

  expect(newValues).toMatchObject({
    'adjfunc.2.function': 18,
    'adjfunc.2.adjust_channel': 3,
    'adjfunc.2.min': 54,
    'adjfunc.2.max': 66,
  });
});

test('a slot that was taken since the last read is not overwritten', async () => {
  const { openModel, simulator, runUntilSettled } = await connectAppState();
  simulator.setValue('adjfunc.2.function', null, 22);

  expect(await runUntilSettled(prepareAdjustment(openModel, ROLL_P_GAIN, 3))).toBeNull();
});

test('a bank switch set up on an empty controller selects both banks', async () => {
  const { openModel, simulator, clock, runUntilSettled } = await connectAppState({
    isControllerEmpty: true,
  });
  const newValues = await runUntilSettled(
    prepareBankSwitch(openModel, { auxChannel: 1, bankCount: 3 }),
  );
  const changes = diffValues(openModel.valuesStore.getState().values, newValues);
  await runUntilSettled(saveChanges(openModel, { changes, source: 'save' }));

  simulator.moveBankSwitch(2);
  await clock.advanceBy(1000);

  expect(simulator.getActiveBanks()).toEqual({ pid: 2, rate: 2 });
});
