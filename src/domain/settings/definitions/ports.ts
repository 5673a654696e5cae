import { FEATURE_BITS } from '../identifiers/features';
import { BAUD_RATES, SERIAL_PORT_IDS, USB_PORT_ID } from '../identifiers/serialPorts';
import { defineRows, defineSettings, type SettingSpec } from './settingSpec';

const BAUD_NAMES = BAUD_RATES.map(String);
const MSP_FUNCTION_MASK = 1;

function listPortColumns(portId: number): SettingSpec[] {
  return [
    {
      key: 'function_mask',
      max: 0xffffffff,
      defaultValue: portId === USB_PORT_ID ? MSP_FUNCTION_MASK : 0,
    },
    { key: 'msp_baud', options: BAUD_NAMES, defaultValue: '115200' },
    { key: 'gps_baud', options: BAUD_NAMES, defaultValue: '57600' },
    { key: 'telemetry_baud', options: BAUD_NAMES, defaultValue: '0' },
    { key: 'blackbox_baud', options: BAUD_NAMES, defaultValue: '115200' },
  ];
}

const FEATURE_SETTINGS = Object.keys(FEATURE_BITS).map((name): SettingSpec => ({
  key: `feature.${name}`,
  type: 'bool',
  defaultValue: Number(name === 'DYN_NOTCH'),
  revisions: name === 'TELEMETRY' ? { '12.10': { defaultValue: 1 } } : {},
}));

export const PORT_SETTINGS = defineSettings({ needsRestart: true }, [
  ...defineRows('serial', SERIAL_PORT_IDS, listPortColumns),
  ...FEATURE_SETTINGS,
]);
