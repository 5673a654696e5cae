import type { TableKey } from '../domain/settings/pages/keyPattern';
import { i18n } from './i18n';
import { getOptionText } from './optionText';

const CONTROLS = ['roll', 'pitch', 'yaw', 'collective', 'throttle'] as const;
const USB_PORT_IDENTIFIER = 20;
const FIRST_SOFT_SERIAL_IDENTIFIER = 30;

/** `channelIndex` is 0-based and counts after the channel map: five controls, then AUX 1. */
export function getChannelName(channelIndex: number): string {
  const control = CONTROLS[channelIndex];
  return control
    ? i18n.t(`settingWords.controls.${control}`)
    : i18n.t('settingWords.auxChannel', { number: channelIndex - CONTROLS.length + 1 });
}

export function getPortName(identifier: number): string {
  if (identifier === USB_PORT_IDENTIFIER) return i18n.t('settingWords.ports.usb');
  return identifier >= FIRST_SOFT_SERIAL_IDENTIFIER
    ? i18n.t('settingWords.ports.softSerial', {
        number: identifier - FIRST_SOFT_SERIAL_IDENTIFIER + 1,
      })
    : i18n.t('settingWords.ports.uart', { number: identifier + 1 });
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
