import { createStore, type StoreApi } from 'zustand';
import { waitForDuration, type Clock, type Unsubscribe } from '../../domain/clock';
import type { FcLink } from '../../link/fcLink';

/** The pause after each reading, in which the status poll and other background work get the link. */
const POLL_PAUSE_MS = 100;
const RETRY_PAUSE_MS = 1000;

export type LiveState<Value> =
  | { readonly status: 'stopped' | 'waiting'; readonly value: null }
  | { readonly status: 'live'; readonly value: Value }
  | { readonly status: 'failed'; readonly value: null; readonly error: unknown };

/** Repeats one reading while it has subscribers. An outdated value is never kept. */
export class LiveFeed<Value> {
  readonly store: StoreApi<LiveState<Value>> = createStore<LiveState<Value>>(() => ({
    status: 'stopped',
    value: null,
  }));
  private subscriberCount = 0;
  private isLoopRunning = false;

  constructor(private readonly readValue: () => Promise<Value>) {}

  startPolling(clock: Clock): Unsubscribe {
    this.subscriberCount += 1;
    if (this.subscriberCount === 1) this.store.setState({ status: 'waiting', value: null }, true);
    if (!this.isLoopRunning) void this.runLoop(clock);
    return () => {
      this.subscriberCount -= 1;
      if (this.subscriberCount === 0) this.store.setState({ status: 'stopped', value: null }, true);
    };
  }

  private async runLoop(clock: Clock): Promise<void> {
    this.isLoopRunning = true;
    while (this.subscriberCount > 0) {
      const state = await this.readState();
      if (this.subscriberCount === 0) break;
      this.store.setState(state, true);
      await waitForDuration(clock, state.status === 'live' ? POLL_PAUSE_MS : RETRY_PAUSE_MS);
    }
    this.isLoopRunning = false;
  }

  private async readState(): Promise<LiveState<Value>> {
    try {
      return { status: 'live', value: await this.readValue() };
    } catch (error) {
      return { status: 'failed', value: null, error };
    }
  }
}

/** Returns the link's feed of one kind of reading. */
export type LiveSource<Value> = (link: FcLink) => LiveFeed<Value>;

function defineLiveSource<Value>(readValue: (link: FcLink) => Promise<Value>): LiveSource<Value> {
  const feeds = new WeakMap<FcLink, LiveFeed<Value>>();
  return (link) => {
    const feed = feeds.get(link) ?? new LiveFeed(() => readValue(link));
    feeds.set(link, feed);
    return feed;
  };
}

export const liveStatusSource = defineLiveSource((link) => link.controller.readLiveStatus());

export const radioInputSource = defineLiveSource((link) => link.controller.readRadioInput());

export const boardChannelsSource = defineLiveSource((link) => link.board.readBoardChannels());
