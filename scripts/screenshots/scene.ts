import type { Page } from 'playwright-core';

/** One screen in one state. Each module in scenes/ exports an array named `scenes`. */
export interface Scene {
  readonly name: string;
  /** Extends the viewport until the page no longer scrolls. */
  readonly isFullPage?: boolean;
  /** Leads from a fresh install to the state, and waits until it shows. */
  open(page: Page): Promise<void>;
}
