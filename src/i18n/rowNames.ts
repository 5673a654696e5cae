import { USB_PORT_ID } from '../domain/settings/identifiers/serialPorts';
import type { TableKey } from '../domain/settings/pages/keyPattern';
import { i18n } from './i18n';
import { getOptionText } from './optionText';

const CONTROLS = ['roll', 'pitch', 'yaw', 'collective', 'throttle'] as const;
const FIRST_SOFT_SERIAL_PORT_ID = 30;
const LOW_POWER_UART_PORT_ID = 40;

/** `channelIndex` is 0-based and counts after the channel map: five controls, then AUX 1. */
export function getChannelName(channelIndex: number): string {
  const control = CONTROLS[channelIndex];
  return control
    ? i18n.t(`settingWords.controls.${control}`)
    : i18n.t('settingWords.auxChannel', { number: channelIndex - CONTROLS.length + 1 });
}

export function getPortName(portId: number): string {
  if (portId === USB_PORT_ID) return i18n.t('settingWords.ports.usb');
  if (portId === LOW_POWER_UART_PORT_ID) return i18n.t('settingWords.ports.lowPowerUart');
  return portId >= FIRST_SOFT_SERIAL_PORT_ID
    ? i18n.t('settingWords.ports.softSerial', {
        number: portId - FIRST_SOFT_SERIAL_PORT_ID + 1,
      })
    : i18n.t('settingWords.ports.uart', { number: portId + 1 });
}

/** Returns the name of a table row, or its 1-based number. */
export function getRowName({ pattern, rowId }: TableKey): string {
  const [tableName] = pattern.split('.');
  switch (tableName) {
    case 'servo':
      return rowId;
    case 'mixer_input':
      return getOptionText('mixerInput', rowId);
    case 'rxfail':
      return getChannelName(Number(rowId));
    case 'serial':
      return getPortName(Number(rowId));
    default:
      return String(Number(rowId) + 1);
  }
}
