import { listNotches, NOTCH_AXES, PRESET_KEY } from '../../src/domain/filters/rpmNotches';
import { prepareUndo } from '../../src/operations/backup/prepareUndo';
import { saveChanges } from '../../src/state/edits/saveChanges';
import { connectAppState } from '../support/connectAppState';
import { connectBackupContext } from '../support/connectBackupContext';

const SET_FILTER_CONFIG = 93;

describe.each(['12.8', '12.9'])('API version %s', (apiVersion) => {
  test.each([1, 2, 3])(
    'the preview of preset %i equals the notches that saving it stores',
    async (preset) => {
      const { openModel, simulator, runUntilSettled } = await connectAppState({
        apiVersion,
        values: { [PRESET_KEY]: 0 },
      });
      const changes = [{ key: PRESET_KEY, bank: null, oldValue: 0, newValue: preset }];

      await runUntilSettled(saveChanges(openModel, { changes, source: 'save' }));

      const storedTable = { ...simulator.getStoredValues(), [PRESET_KEY]: 0 };
      for (const axis of NOTCH_AXES) {
        const storedNotches = listNotches(storedTable, axis, apiVersion).filter(
          ({ source }) => source !== 0,
        );
        expect(listNotches({ [PRESET_KEY]: preset }, axis, apiVersion)).toEqual(storedNotches);
      }
    },
  );
});

describe('a save of a preset that a drop interrupts', () => {
  const CUSTOM_VALUES = {
    [PRESET_KEY]: 0,
    'gyro_rpm_notch_q_roll[0]': 33,
    'gyro_rpm_notch_source_yaw[15]': 14,
    'gyro_rpm_notch_q_yaw[15]': 45,
  };

  async function savePresetWithFault(kind: string) {
    const fixture = await connectBackupContext({ values: CUSTOM_VALUES });
    const { openModel, simulator, runUntilSettled, reconnect } = fixture;
    const changes = [{ key: PRESET_KEY, bank: null, oldValue: 0, newValue: 2 }];
    simulator.injectFault({ kind }, SET_FILTER_CONFIG);
    await runUntilSettled(saveChanges(openModel, { changes, source: 'save' }));
    await reconnect();
    return fixture;
  }

  test('can be undone with the custom notches that it replaced', async () => {
    const { openModel, context, simulator, runUntilSettled, loadHistory } =
      await savePresetWithFault('dropBeforeReply');
    const entry = (await loadHistory()).find(({ source }) => source === 'save');

    const { changes } = await runUntilSettled(prepareUndo(context, entry));
    await runUntilSettled(saveChanges(openModel, { changes, source: 'undo' }));

    expect(simulator.getStoredValues()).toMatchObject(CUSTOM_VALUES);
  });

  test('leaves no history entry if the write never arrived', async () => {
    const { loadHistory } = await savePresetWithFault('dropBeforeRequest');

    expect(await loadHistory()).toEqual([]);
  });
});
