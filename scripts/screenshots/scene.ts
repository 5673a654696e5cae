import type { Page } from 'playwright-core';

/** Captures every variant of the current state under `name`. */
export type CaptureState = (name: string) => Promise<void>;

/** One screen in one state. Each module in scenes/ exports an array named `scenes`. */
export interface Scene {
  readonly name: string;
  /** Extends the viewport until the page no longer scrolls. */
  readonly isFullPage?: boolean;
  /** A fake clock cannot be removed from a tab, so the scene gets a tab of its own. */
  readonly installsClock?: boolean;
  /** Leads from a fresh install to the state, and waits until it shows. */
  open(page: Page, captureState: CaptureState): Promise<void>;
}
