import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import { DOUBLE_TAP_INTERVAL_MS } from '../../lib/double-tap';
import { addCleanup } from './lifecycle';
import { findExecutable, SetupError } from './preflight';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Click options under which two clicks in one position are not a double tap. */
export const SINGLE_TAP = { delay: DOUBLE_TAP_INTERVAL_MS };
/** The first load waits for Metro to build the bundle. */
const NAVIGATION_TIMEOUT_MS = 300_000;

export async function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium-headless-shell') ?? findExecutable('chromium');
  if (!executablePath) throw new SetupError('chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--font-render-hinting=none'],
    handleSIGINT: false,
  });
  addCleanup(() => browser.close());
  return browser;
}

/** Opens a page with its own storage, and a phone's size, notch and home bar. */
export async function openPhonePage(browser: Browser, options: BrowserContextOptions = {}): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });
  return page;
}
