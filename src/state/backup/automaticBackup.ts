import type { ControllerStatus } from '../../domain/hardware';
import {
  listArmingDisableFlags,
  hasRadioSignal,
} from '../../domain/settings/identifiers/armingDisableFlags';
import { isLinkError } from '../../link/linkError';
import { takeAutomaticBackup } from '../../operations/backup/takeBackup';
import { defineModelState, getOperationContext, type OpenModel } from '../openModel';
import type { Session } from '../session/session';
import { getWriteLock, type SessionState } from '../session/sessionState';
import { getBackupStore, runActivity, type ActivityControls } from './backupStore';

/** Reads the controller after each connect, and again until one read has covered every bank. */
class AutomaticBackup {
  private hasReadAllBanks = false;
  /** Something happened that can let a read cover more than the last one did. */
  private isReadDue = false;

  constructor(
    private readonly openModel: OpenModel,
    private readonly session: Session,
  ) {
    session.store.subscribe((state, previous) => this.handleSessionChange(state, previous));
    session.subscribeToLink('status', (status) => this.handleStatus(status));
    getBackupStore(openModel).subscribe((state, previous) => {
      if (previous.activity && !state.activity) this.startIfDue();
    });
  }

  handleConnect(): void {
    this.hasReadAllBanks = false;
    this.requestRead();
  }

  private requestRead(): void {
    this.isReadDue = !this.hasReadAllBanks;
    this.startIfDue();
  }

  private handleSessionChange(state: SessionState, previous: SessionState): void {
    const { activity } = getBackupStore(this.openModel).getState();
    if (state.isUpdatingFirmware) activity?.abortController.abort();
    if (state.device.transmitter === 'off' && previous.device.transmitter !== 'off') {
      this.requestRead();
    } else {
      this.startIfDue();
    }
  }

  /** A dongle cannot hear the transmitter, but the controller reports the loss of its signal. */
  private handleStatus({ armingDisableFlags }: ControllerStatus): void {
    const flags = listArmingDisableFlags(armingDisableFlags, this.openModel.model.apiVersion);
    const isDongle = this.session.store.getState().device.role === 'dongle';
    if (isDongle && !hasRadioSignal(flags)) this.requestRead();
  }

  private startIfDue(): void {
    const { openModel, session } = this;
    if (!this.isReadDue || this.hasReadAllBanks) return;
    if (getWriteLock(session.store.getState()) || getBackupStore(openModel).getState().activity) {
      return;
    }
    // After a firmware change the session continues with another `OpenModel`.
    if (session.link.getMspContext().apiVersion !== openModel.model.apiVersion) return;
    this.isReadDue = false;
    void runActivity(openModel, 'automatic', (controls) => this.readController(controls));
  }

  private async readController(controls: ActivityControls): Promise<void> {
    const store = getBackupStore(this.openModel);
    try {
      const context = getOperationContext(this.openModel);
      this.hasReadAllBanks = (await takeAutomaticBackup(context, controls)).hasAllBanks;
    } catch (error) {
      // A firmware update or a request of the pilot only postpones the read.
      if (controls.signal.aborted) this.isReadDue = true;
      else if (!isLinkError(error, 'disconnected', 'armed')) store.setState({ failure: { error } });
    }
  }
}

const getAutomaticBackup = defineModelState(
  (openModel) => openModel.session && new AutomaticBackup(openModel, openModel.session),
);

/** A connect task. It resolves at once, because on a slow link the read takes a minute. */
export function startAutomaticBackup(openModel: OpenModel): Promise<void> {
  getAutomaticBackup(openModel)?.handleConnect();
  return Promise.resolve();
}
