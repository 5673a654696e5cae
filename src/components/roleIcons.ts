import type { DeviceRole } from '../domain/hardware';
import type { IconName } from './Icon';

export const ROLE_ICONS: Record<DeviceRole, IconName> = {
  receiver: 'access-point',
  dongle: 'usb',
  simInterface: 'monitor',
};
