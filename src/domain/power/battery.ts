import { getNumber, type SettingKey, type SettingValues } from '../settings/settingValues';

/** In ascending order of a valid configuration. */
export const CELL_LEVELS = ['min', 'warning', 'full', 'max'] as const;

export type CellLevel = (typeof CELL_LEVELS)[number];

/** In volts per cell. */
export type CellVoltages = Readonly<Record<CellLevel, number>>;

export interface BatteryPack {
  /** 0 if the controller detects it. */
  readonly cellCount: number;
  readonly capacityMah: number;
  readonly cellVoltages: CellVoltages;
}

const WIRE_UNITS_PER_VOLT = 100;

/** Returns the pack in use. Which settings are per profile depends on the firmware version. */
export function getActivePack(values: SettingValues): BatteryPack | undefined {
  const profileIndex = getNumber(values, 'bat_profile') ?? 0;
  const getPackValue = (key: SettingKey) =>
    getNumber(values, `${key}[${profileIndex}]`) ?? getNumber(values, key);

  const cellCount = getPackValue('battery_cell_count');
  const capacityMah = getPackValue('bat_capacity');
  const [min, warning, full, max] = CELL_LEVELS.flatMap(
    (level) => getPackValue(`vbat_${level}_cell_voltage`) ?? [],
  ).map((wireValue) => wireValue / WIRE_UNITS_PER_VOLT);
  if (cellCount === undefined || capacityMah === undefined) return undefined;
  if (!min || !warning || !full || !max) return undefined;
  return { cellCount, capacityMah, cellVoltages: { min, warning, full, max } };
}

export function hasAscendingLevels({ min, warning, full, max }: CellVoltages): boolean {
  return min <= warning && warning < full && full <= max;
}
