import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const BUNDLE_CACHE_SECONDS = 3600;
const ACTION_TIMEOUT_MS = 90_000;

const DEFAULT_PAGE_OPTIONS: BrowserContextOptions = {
  colorScheme: 'dark',
  viewport: { width: 390, height: 844 },
  hasTouch: true,
};

type PageAction = (page: Page) => Promise<void>;

export interface Tab {
  /** Runs `action` on a fresh install of the app. Rejects if the page reports an error. */
  runAction(action: PageAction): Promise<void>;
  close(): Promise<void>;
}

export interface Preview {
  /** Reusing a tab is faster than opening one, because it keeps the compiled bundle. */
  openTab(options?: BrowserContextOptions): Promise<Tab>;
  /** Runs `action` in a tab of its own. */
  runInPage(action: PageAction, options?: BrowserContextOptions): Promise<void>;
  close(): Promise<void>;
}

function findBrowserPath(): string {
  for (const command of BROWSER_COMMANDS) {
    const browserPath = which.sync(command, { nothrow: true });
    if (browserPath) return browserPath;
  }
  throw new Error(`None of these commands is on PATH: ${BROWSER_COMMANDS.join(', ')}`);
}

export function launchBrowser(browserArguments: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: findBrowserPath(), args: browserArguments });
}

function collectPageErrors(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') messages.push(message.text());
  });
  return messages;
}

function createTab(page: Page, url: string): Tab {
  const pageErrors = collectPageErrors(page);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return {
    async runAction(action) {
      pageErrors.length = 0;
      try {
        // The preview stores everything in memory, so loading it again resets it.
        await page.goto(url);
        await action(page);
      } catch (error) {
        // A page error is the likely cause of a failed action, so it takes precedence.
        if (pageErrors.length === 0) throw error;
      }
      if (pageErrors.length > 0) throw new Error(`Page errors:\n${pageErrors.join('\n')}`);
    },
    close: () => page.close(),
  };
}

/** Serves the exported preview on a free loopback port and starts Chromium. */
export async function startPreview(browserArguments?: string[]): Promise<Preview> {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist; run "npm run export:preview"`);
  }
  const browser = await launchBrowser(browserArguments);
  const server = createServer(sirv(EXPORT_DIRECTORY, { maxAge: BUNDLE_CACHE_SECONDS })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function openTab(options?: BrowserContextOptions): Promise<Tab> {
    const page = await browser.newPage({ ...DEFAULT_PAGE_OPTIONS, ...options });
    return createTab(page, `http://127.0.0.1:${port}/`);
  }

  return {
    openTab,
    async runInPage(action, options) {
      const tab = await openTab(options);
      await tab.runAction(action).finally(() => tab.close());
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
