import { type Field } from '../layout';
import { defineTable } from '../table';

const VOLTAGE_METER_NAMES = new Map([
  [10, 'vbat'],
  [20, 'vbec'],
  [30, 'vbus'],
  [40, 'vext'],
]);
const BATTERY_CURRENT_METER_ID = 10;

const METER_HEADER: readonly Field[] = [
  { type: 'uint8', omitOnWrite: true }, // Row size
  { type: 'uint8' }, // Meter id
  { type: 'uint8', omitOnWrite: true }, // Meter type
];

export const voltageMetersMessage = defineTable({
  readId: 56,
  writeId: 57,
  rowCountSource: 'firstByte',
  rowCount: VOLTAGE_METER_NAMES.size,
  rowIds: [...VOLTAGE_METER_NAMES.keys()],
  rowIdOffset: 1,
  listFields: (meterId) => {
    const name = VOLTAGE_METER_NAMES.get(meterId) ?? meterId;
    return [
      ...METER_HEADER,
      { key: `${name}_scale`, type: 'uint16' },
      { key: `${name}_divider`, type: 'uint16' },
      { key: `${name}_multiplier`, type: 'uint8' },
    ];
  },
});

export const currentMetersMessage = defineTable({
  readId: 40,
  writeId: 41,
  rowCountSource: 'firstByte',
  rowCount: 1,
  rowIds: [BATTERY_CURRENT_METER_ID],
  rowIdOffset: 1,
  listFields: () => [
    ...METER_HEADER,
    { key: 'ibata_scale', type: 'int16' },
    { key: 'ibata_offset', type: 'int16' },
  ],
});
