import { connectForSaving } from './linkFixtures';

test.each([0, 3])(
  'a higher handover throttle reports the maximum throttle that it raises in bank %i',
  async (bank) => {
    const { save, createChange } = await connectForSaving({
      values: { [`gov_max_throttle@${bank}`]: 40 },
    });

    const { otherChanges } = await save([createChange('gov_handover_throttle', null, 50)]);

    expect(otherChanges).toEqual([{ key: 'gov_max_throttle', bank, oldValue: 40, newValue: 50 }]);
  },
);
