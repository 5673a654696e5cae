import { getNumber, type SettingKey, type SettingValues } from '../settings/settingValues';

export type Rotor = 'main' | 'tail';

export function getGearKeys(rotor: Rotor): [smallGear: SettingKey, largeGear: SettingKey] {
  return [`${rotor}_rotor_gear_ratio[0]`, `${rotor}_rotor_gear_ratio[1]`];
}

/** Returns the turns of the small gear for each turn of the large one. */
export function getGearRatio(values: SettingValues, rotor: Rotor): number | undefined {
  const [smallToothCount, largeToothCount] = getGearKeys(rotor).map((key) =>
    getNumber(values, key),
  );
  return smallToothCount && largeToothCount ? largeToothCount / smallToothCount : undefined;
}

/** With a motorised tail, the tail's speed does not follow from the head speed. */
export function hasDrivenTail(values: SettingValues): boolean {
  return values.tail_rotor_mode === 0;
}
