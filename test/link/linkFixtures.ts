import type { LinkType } from '../../src/domain/hardware';
import { applyChanges } from '../../src/operations/applyChanges/applyChanges';
import { recoverAfterConnect } from '../../src/operations/applyChanges/recoverAfterConnect';
import { saveSettingValues } from '../../src/storage/settingValueRepository';
import { connectFakeLink } from '../support/connectFakeLink';
import { createTestStorage, saveTestModel } from '../support/createTestStorage';

const LINK_TYPES: LinkType[] = ['crsfStandard', 'crsfFast', 'uart', 'usb'];

/** Both firmware versions on each of the four links. */
export const HARDWARE_SETUPS = ['12.8', '12.9'].flatMap((apiVersion) =>
  LINK_TYPES.map((linkType) => ({ apiVersion, linkType })),
);

export const MSP_IDS = {
  adjustmentTable: 52,
  reboot: 68,
  blockArming: 99,
  status: 101,
  setMixerOverride: 191,
  setPidGains: 202,
  setRates: 204,
  calibrateAccelerometer: 205,
  selectBank: 210,
  batch: 230,
  setAccelerometerTrim: 239,
  store: 250,
};

/** Connects the fake link, and records its events. */
export async function connectObservedLink(options = {}) {
  const fakeLink = await connectFakeLink(options);
  const events = { armed: [], bank: [], disconnected: [], overrides: [], safety: [] };
  for (const [name, values] of Object.entries(events)) {
    fakeLink.link.subscribe(name, (value) => values.push(value));
  }
  return {
    ...fakeLink,
    events,
    getWarnings: () => events.safety.at(-1) ?? [],
    reconnect: () => fakeLink.runUntilSettled(fakeLink.link.connect(fakeLink.deviceId)),
  };
}

/** Adds a saved model and its `OperationContext`, as the app has them after a connect. */
export async function connectTestModel(options = {}) {
  const fixture = await connectObservedLink(options);
  const { clock, connection, link, runUntilSettled, simulator } = fixture;
  const storage = await createTestStorage(clock);
  const { uid, apiVersion } = connection.controller.identity;
  const model = await saveTestModel(storage, { controllerUid: uid, apiVersion });
  const context = {
    ...storage,
    model,
    link,
    recordValues: (values) => saveSettingValues(storage.database, model.id, values, 0),
  };
  await runUntilSettled(recoverAfterConnect(context));

  const createChange = (key, bank, newValue) => {
    return { key, bank, oldValue: simulator.getValue(key, bank), newValue };
  };
  return { ...fixture, context, createChange };
}

export const listStates = (result) => result.changeResults.map(({ state }) => state);

export async function connectForSaving(options = {}) {
  const fixture = await connectTestModel(options);
  const runSave = (changes, request = {}) =>
    fixture.runUntilSettled(applyChanges(fixture.context, { changes, source: 'save', ...request }));
  return { ...fixture, runSave };
}
