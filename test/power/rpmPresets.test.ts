import { listNotches, NOTCH_AXES, PRESET_KEY } from '../../src/domain/filters/rpmNotches';
import { saveChanges } from '../../src/state/edits/saveChanges';
import { connectAppState } from '../support/connectAppState';

describe.each(['12.8', '12.9'])('API version %s', (apiVersion) => {
  test.each([1, 2, 3])(
    'the preview of preset %i equals the notches that saving it stores',
    async (preset) => {
      const { openModel, simulator, run } = await connectAppState({
        apiVersion,
        values: { [PRESET_KEY]: 0 },
      });
      const changes = [{ key: PRESET_KEY, bank: null, oldValue: 0, newValue: preset }];

      await run(saveChanges(openModel, { changes, source: 'save' }));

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
