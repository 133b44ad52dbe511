import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { openPhonePage } from './browser';
import { getPreviewUrl } from './metro';

type StorageState = BrowserContextOptions['storageState'];

const storageStates = new Map<string, Promise<StorageState>>();

async function createSignedInStorage(browser: Browser, userId: string): Promise<StorageState> {
  const page = await openPhonePage(browser);
  await page.goto(getPreviewUrl());
  await page.evaluate((uid) => window.hotpass.signIn(uid), userId);
  await page.waitForFunction((uid) => localStorage.getItem('hotpass.session')?.includes(uid), userId);
  const { origins } = await page.context().storageState();
  await page.context().close();
  for (const origin of origins) {
    origin.localStorage = origin.localStorage.filter(({ name }) => !name.startsWith('hotpass.cache'));
  }
  return { cookies: [], origins };
}

/** Signs in once per user, and returns the browser storage with that session and no cached data. */
export function getSignedInStorage(browser: Browser, userId: string): Promise<StorageState> {
  const storageState = storageStates.get(userId) ?? createSignedInStorage(browser, userId);
  storageStates.set(userId, storageState);
  return storageState;
}

/** Clears the cached sessions, which reseeding invalidates. */
export function clearSignedInStorage(): void {
  storageStates.clear();
}

/** Waits until the screen has rendered and shows no skeleton. */
export async function waitForContent(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading', exact: true }).first().waitFor({ state: 'hidden' });
}
