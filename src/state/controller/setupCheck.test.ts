import { connectAppState } from '../../../test/support/connectAppState';
import { checkSetup } from '../../domain/setupCheck/checkSetup';
import { getSetupInput, refreshSetupCheck } from './setupCheck';

const COLLECTIVE_INPUT = 4;

function listRuleIds(entries) {
  return entries.map(({ ruleId }) => ruleId);
}

test.each(['12.8', '12.9'])(
  'after connecting on %s only the checks that need the builder are left',
  async (apiVersion) => {
    const { openModel } = await connectAppState({ apiVersion });

    const { findings, uncheckedRules } = checkSetup(getSetupInput(openModel));

    expect(findings).toEqual([]);
    expect(listRuleIds(uncheckedRules)).toEqual(['servoType', 'throttleHold']);
  },
);

test('a motor test that another tool left running on 2.2 is found', async () => {
  const { openModel, simulator, runUntilSettled } = await connectAppState({ apiVersion: '12.8' });
  simulator.controller.state.runtime.motorOverrides[0] = 150;

  await runUntilSettled(refreshSetupCheck(openModel));

  expect(listRuleIds(checkSetup(getSetupInput(openModel)).findings)).toEqual(['motorOverride']);
});

test('an override that another tool set is found on reconnecting', async () => {
  const { openModel, session, simulator, clock } = await connectAppState();
  simulator.controller.state.runtime.mixerOverrides[COLLECTIVE_INPUT] = 500;

  simulator.dropConnection();
  await clock.advanceUntil(() => session.store.getState().connectionCount === 2);

  expect(listRuleIds(checkSetup(getSetupInput(openModel)).findings)).toEqual(['override']);
});

test('a drop turns the live checks into "not checked"', async () => {
  const { openModel, simulator, clock } = await connectAppState();

  simulator.setInRange(false);
  await clock.advanceBy(5000);

  expect(listRuleIds(checkSetup(getSetupInput(openModel)).uncheckedRules)).toEqual(
    expect.arrayContaining(['override', 'levelCalibration']),
  );
});
