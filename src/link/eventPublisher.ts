import { isEqual } from 'es-toolkit';
import type { EventEmitter } from 'eventemitter3';
import type { ControllerStatus, DeviceStatus } from '../domain/hardware';
import type { SafetyWarning } from '../domain/safetyRecord';
import type { ControllerSession } from './controllerSession';
import type { FcLinkEvents } from './fcLink';

export type LinkEmitter = EventEmitter<FcLinkEvents>;

/** The latest status, with the pilot's banks in place of a selection that could not be undone. */
export function getPilotStatus({ msp, safety }: ControllerSession): ControllerStatus {
  const activeBanks = safety.record.bankSelection?.pilotBanks ?? msp.status.activeBanks;
  return { ...msp.status, activeBanks };
}

/** Raises an event for each difference from what one connection has reported before. */
export class EventPublisher {
  private isArmed: boolean | null = null;
  private device: DeviceStatus | null = null;
  private status: ControllerStatus | null = null;
  private warnings: readonly SafetyWarning[] | null = null;

  constructor(private readonly emitter: LinkEmitter) {}

  /** The first value of each kind is part of the result of `connect`, and raises no event. */
  publishArmedState(isArmed: boolean): void {
    const wasArmed = this.isArmed;
    this.isArmed = isArmed;
    if (wasArmed !== null && wasArmed !== isArmed) this.emitter.emit('armed', isArmed);
  }

  publishDevice(device: DeviceStatus): void {
    const previousDevice = this.device;
    this.device = device;
    if (previousDevice !== null && !isEqual(previousDevice, device)) {
      this.emitter.emit('device', device);
    }
  }

  publishStatus(status: ControllerStatus): void {
    const previousStatus = this.status;
    this.status = status;
    if (previousStatus === null || isEqual(previousStatus, status)) return;
    this.emitter.emit('status', status);
    if (!isEqual(previousStatus.activeBanks, status.activeBanks)) {
      this.emitter.emit('bank', status.activeBanks);
    }
  }

  /** The first list always raises the event, so that it replaces an earlier connection's. */
  publishWarnings(warnings: readonly SafetyWarning[]): void {
    if (isEqual(this.warnings, warnings)) return;
    this.warnings = warnings;
    this.emitter.emit('safety', warnings);
  }
}
