import type { Drivetrain } from '../../domain/filters/rpmNotches';
import { getGearKeys, getGearRatio, hasDrivenTail } from '../../domain/power/gearing';
import { isHeadSpeedGoverned } from '../../domain/power/governor';
import { getNumber, type SettingAddress } from '../../domain/settings/settingValues';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useActiveBank, useOpenModel } from '../../state/useWorkspace';

const EXAMPLE_HEAD_SPEED_RPM = 2000;
const GLOBAL_KEYS = [
  'feature.GOVERNOR',
  'gov_mode',
  'tail_rotor_mode',
  ...getGearKeys('main'),
  ...getGearKeys('tail'),
];

interface BankDrivetrain extends Drivetrain {
  /** The bank that `headSpeedRpm` is from; null for an example, when no governor sets it. */
  readonly bank: number | null;
}

/** What `useDrivetrain` needs read. The active bank can be read without selecting another. */
export function useDrivetrainAddresses(): SettingAddress[] {
  const bank = useActiveBank('pid') ?? 0;
  return [...GLOBAL_KEYS.map((key) => ({ key, bank: null })), { key: 'gov_headspeed', bank }];
}

export function useDrivetrain(): BankDrivetrain {
  const { apiVersion } = useOpenModel().model;
  const bank = useActiveBank('pid') ?? 0;
  return useEditedValues((values) => {
    const governedRpm = isHeadSpeedGoverned(values, apiVersion)
      ? getNumber(values, 'gov_headspeed', bank)
      : undefined;
    return {
      bank: governedRpm === undefined ? null : bank,
      headSpeedRpm: governedRpm ?? EXAMPLE_HEAD_SPEED_RPM,
      mainRatio: getGearRatio(values, 'main'),
      tailRatio: hasDrivenTail(values) ? getGearRatio(values, 'tail') : undefined,
    };
  });
}
