import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand';
import {
  hasSameOutputs,
  HoldError,
  isTargetInRange,
  type HoldTarget,
} from '../../domain/bench/holdTarget';
import type { Unsubscribe } from '../../domain/clock';
import type { FcLink } from '../../link/fcLink';
import type { Overrides } from '../../link/hardwareCalls';
import { LinkError } from '../../link/linkError';
import { sendHold } from '../../operations/sendHold';
import type { AppState } from '../appState';
import {
  defineModelState,
  getOperationContext,
  type OpenModel,
  getModelWriteLock,
} from '../openModel';
import { createWriteLockError } from '../edits/saveChanges';
import type { Session } from '../session/session';
import { type SessionState } from '../session/sessionState';

/** `automatic`: arming or a restart. `interrupted`: a drop or a failed request. */
type HoldEndReason = 'request' | 'automatic' | 'background' | 'interrupted';

export interface HoldState {
  /** The pilot's "blades off / motor unplugged". It lasts until the connection ends. */
  readonly isSafetyConfirmed: boolean;
  readonly status: 'idle' | 'sending' | 'holding' | 'releasing';
  /** Null while idle. */
  readonly target: HoldTarget | null;
  /** How the last hold ended, and whether a read has shown that no override is left. */
  readonly lastEnd: { readonly reason: HoldEndReason; readonly isConfirmed: boolean } | null;
  /** An override that this app did not set. */
  readonly hasForeignOverride: boolean;
  /** A hold from an earlier connection was found and released. */
  readonly hasReleasedLeftover: boolean;
}

/** The one hold of an open model. */
class BenchHold {
  readonly store = createStore<HoldState>(() => ({
    isSafetyConfirmed: false,
    status: 'idle',
    target: null,
    lastEnd: null,
    hasForeignOverride: false,
    hasReleasedLeftover: false,
  }));
  /** Counts holds and releases, so that only the latest one updates the state. */
  private requestCount = 0;
  private phoneSubscriptions: Unsubscribe[] = [];

  constructor(private readonly openModel: OpenModel) {
    if (openModel.session) this.observeSession(openModel.session);
  }

  private get link(): FcLink {
    return getOperationContext(this.openModel).link;
  }

  confirmSafety(): void {
    if (getModelWriteLock(this.openModel) === null)
      this.store.setState({ isSafetyConfirmed: true });
  }

  /** Resolves with true once the controller confirms; with false if another request replaced it. */
  async startHold(app: AppState, target: HoldTarget): Promise<boolean> {
    this.assertHoldAllowed(target);
    const { status, target: previousTarget, hasForeignOverride } = this.store.getState();
    if (status === 'sending' && isEqual(target, previousTarget)) return false;

    const isLatest = this.beginRequest({ status: 'sending', target, lastEnd: null });
    this.observePhone(app);
    try {
      const hasOtherOutputs = previousTarget !== null && !hasSameOutputs(previousTarget, target);
      if (hasOtherOutputs || hasForeignOverride) await this.link.release();
      if (isLatest()) await sendHold(this.link, target);
    } catch (error) {
      // The previous hold can outlive a request that failed.
      if (isLatest()) await this.releaseHold('interrupted');
      throw error;
    }
    if (isLatest()) this.store.setState({ status: 'holding' });
    return isLatest();
  }

  /** Never rejects: resolves with false, and sets `lastEnd`, if the release is unconfirmed. */
  async releaseHold(reason: HoldEndReason = 'request'): Promise<boolean> {
    const { status, lastEnd } = this.store.getState();
    if (status === 'idle' && lastEnd?.isConfirmed !== false) return true;

    const isLatest = this.beginRequest({ status: 'releasing' });
    const isConfirmed = await this.link.release().then(
      () => true,
      () => false,
    );
    if (isLatest()) this.endHold(reason, isConfirmed);
    return isConfirmed;
  }

  /** Rejects unless a read confirms the release. */
  releaseForeignOverride(): Promise<void> {
    return this.link.release();
  }

  /**
   * `foundOverrides` were read on connecting, before the link released the app's own. Resolves with
   * true if another tool's override remains.
   */
  async inspectOverrides(foundOverrides: Overrides): Promise<boolean> {
    const { isAnyActive } = foundOverrides.isAnyActive
      ? await this.link.overrides.readOverrides()
      : foundOverrides;
    this.store.setState({
      hasForeignOverride: isAnyActive,
      hasReleasedLeftover: foundOverrides.isAnyActive && !isAnyActive,
    });
    return isAnyActive;
  }

  dismissLeftoverNotice(): void {
    this.store.setState({ hasReleasedLeftover: false });
  }

  private assertHoldAllowed(target: HoldTarget): void {
    const writeLock = getModelWriteLock(this.openModel);
    if (writeLock) throw createWriteLockError(writeLock);
    if (!this.store.getState().isSafetyConfirmed) {
      throw new HoldError('holdUnconfirmedSafety', 'A hold requires isSafetyConfirmed=true');
    }
    if (!isTargetInRange(target)) {
      throw new LinkError('outOfRange', `Hold target=${JSON.stringify(target)} is out of range`);
    }
  }

  /** Returns a function that tells whether the request is still the latest. */
  private beginRequest(state: Partial<HoldState>): () => boolean {
    this.requestCount += 1;
    const { requestCount } = this;
    this.store.setState(state);
    return () => this.requestCount === requestCount;
  }

  private endHold(reason: HoldEndReason, isConfirmed: boolean): void {
    for (const unsubscribe of this.phoneSubscriptions) unsubscribe();
    this.phoneSubscriptions = [];
    this.beginRequest({ status: 'idle', target: null, lastEnd: { reason, isConfirmed } });
  }

  private observePhone({ services, foregroundStore }: AppState): void {
    if (this.phoneSubscriptions.length > 0) return;
    this.phoneSubscriptions = [
      services.keepScreenAwake(),
      foregroundStore.subscribe(({ isInForeground }) => {
        if (!isInForeground) void this.releaseHold('background');
      }),
    ];
  }

  private observeSession(session: Session): void {
    session.store.subscribe((state) => this.handleSessionState(state));
    session.subscribeToLink('overrides', (overrides) => this.handleOverrides(overrides));
    // The link gives up a hold whose release failed, and retries the release by itself.
    session.subscribeToLink('safety', (warnings) => {
      const isHolding = this.store.getState().status === 'holding';
      if (isHolding && warnings.includes('overrideUnreleased')) this.endHold('interrupted', false);
    });
  }

  private handleSessionState({ connectionState, armedState }: SessionState): void {
    const { status } = this.store.getState();
    if (connectionState !== 'connected') {
      this.store.setState({ isSafetyConfirmed: false });
      if (status !== 'idle') this.endHold('interrupted', false);
    } else if (armedState === 'armed' && status === 'holding') {
      void this.releaseHold('automatic');
    }
  }

  private handleOverrides({ isAnyActive }: Overrides): void {
    if (isAnyActive) return;
    const { status, lastEnd } = this.store.getState();
    this.store.setState({
      hasForeignOverride: false,
      lastEnd: lastEnd && { ...lastEnd, isConfirmed: true },
    });
    // The link releases a running hold by itself when the arm switch goes on, and a restart ends it.
    if (status === 'holding') this.endHold('automatic', true);
  }
}

export const getBenchHold = defineModelState((openModel) => new BenchHold(openModel));
