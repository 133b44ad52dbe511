import type { Page } from 'playwright-core';

import { addDays } from '../../../domain/core/calendar';
import { HOUR_MS } from '../../../domain/core/durations';
import { getLondonDate } from '../../../domain/core/london-time';
import { getCollection } from '../../../functions/src/core/firestore';
import { SERVER_RESPONSE_TIMEOUT_MS } from '../../../lib/connection-monitor';
import { buildMessage } from '../../builders/messages';
import { buildStateScenarios, pressControl, type Scenario, type ScenarioServer } from '../scenario';

const SCROLL_EVENT_DELAY_MS = 500;

const messages: Scenario = { name: 'messages-chef', userId: 'amara', path: '/chef/messages' };
const inbox: Scenario = { name: 'messages-inbox', userId: 'grace', path: '/staff/support' };
const thread: Scenario = { name: 'messages-thread', userId: 'amara', path: '/thread/private-dinner_amara' };

function writeDraft(page: Page, text: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Message' }).fill(text);
}

async function sendWithoutSignal(page: Page): Promise<void> {
  await page.route('**/google.firestore.v1.Firestore/Write/**', () => undefined);
  await writeDraft(page, 'Great, I’ll be there at quarter to three.');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByText('Sending…').waitFor();
}

/** Removes every thread from the support inbox, and restores the threads after the capture. */
async function clearInbox(page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> {
  const { docs } = await getCollection(db, 'threads').where('supportStatus', '!=', null).get();
  addRestoreStep(() => Promise.all(docs.map((thread) => thread.ref.set(thread.data()))));
  await Promise.all(docs.map(({ ref }) => ref.update({ supportStatus: null })));
  await page.getByText('No messages').waitFor();
}

/** Reloads with the thread in the persisted cache and Firestore stalled, until the app's timeout. */
async function reloadWithoutSignal(page: Page): Promise<void> {
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Any allergies in the party?'));
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  await page.reload();
  await page.getByText('This may be out of date').waitFor();
}

/** Stalls Firestore after the screen has loaded, and opens a list that is not on the phone. */
async function openListWithoutResponse(page: Page): Promise<void> {
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  await page.evaluate(
    (timeoutMs) => (window.hotpass.gateways.connectivity.responseTimeoutMs = timeoutMs),
    SERVER_RESPONSE_TIMEOUT_MS,
  );
  await page.evaluate(() => window.hotpass.navigate('/chef/earnings'));
  await page.getByText('Offline. Showing').last().waitFor();
}

/** Reloads with an expired ID token and no connection. The run fails on an uncaught error. */
async function startOfflineWithExpiredToken(page: Page): Promise<void> {
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Ask for Dev'));
  await page.route(/googleapis\.com|google\.firestore/, (route) => route.abort());
  await page.evaluate(() => {
    for (const [key, value] of Object.entries<string>(localStorage)) {
      localStorage.setItem(key, value.replace(/"expirationTime":\d+/, '"expirationTime":0'));
    }
  });
  await page.reload();
  await page.getByText('This may be out of date').waitFor();
}

async function receiveWhileScrolledUp(
  page: Page,
  { db, now, addRestoreStep }: ScenarioServer,
): Promise<void> {
  const reference = db.doc('threads/private-dinner_amara/messages/arriving');
  addRestoreStep(() => reference.delete());
  await page.getByLabel('Conversation').evaluate((list) => (list.scrollTop = 200));
  await page.waitForTimeout(SCROLL_EVENT_DELAY_MS);
  await reference.set(buildMessage('priya', now, { text: 'One more thing…', isDelivered: true }));
  await page.getByText('1 new message').waitFor();
}

async function reachSendLimit(page: Page, { db, now, addRestoreStep }: ScenarioServer): Promise<void> {
  const reference = db.doc('threads/private-dinner_amara');
  const sendCounter = { senderId: 'amara', messageCount: 30, resetsAt: now + HOUR_MS };
  addRestoreStep(() => reference.update({ 'sendCounter.messageCount': 0 }));
  await reference.update({ sendCounter });
  await page.getByText('That’s a lot of messages').waitFor();
}

export const scenarios: Scenario[] = [
  messages,
  ...buildStateScenarios(messages),
  { ...messages, name: 'messages-chef-empty', userId: 'hannah' },
  { ...messages, name: 'messages-chef-no-response', prepare: openListWithoutResponse },
  { ...messages, name: 'messages-chef-expired-token', prepare: startOfflineWithExpiredToken },
  { name: 'messages-client', userId: 'priya', path: '/client/messages' },
  { name: 'messages-client-empty', userId: 'owen', path: '/client/messages' },
  inbox,
  ...buildStateScenarios(inbox),
  { ...inbox, name: 'messages-inbox-empty', isExclusive: true, prepare: clearInbox },
  thread,
  { ...thread, name: 'messages-thread-loading', state: 'loading' },
  { ...thread, name: 'messages-thread-error', state: 'error' },
  {
    ...thread,
    name: 'messages-thread-offline',
    state: 'offline',
    prepare: (page) => writeDraft(page, 'On the Tube, there in ten'),
  },
  { ...thread, name: 'messages-thread-stale', prepare: reloadWithoutSignal },
  { ...thread, name: 'messages-thread-sending', prepare: sendWithoutSignal },
  {
    ...thread,
    name: 'messages-thread-failed',
    async prepare(page) {
      await sendWithoutSignal(page);
      await page.reload();
      await page.getByText('Not sent').waitFor();
    },
  },
  {
    ...thread,
    name: 'messages-thread-too-long',
    prepare: (page) => writeDraft(page, 'Lamb rump, hispi cabbage, salsa verde. '.repeat(53)),
  },
  { ...thread, name: 'messages-thread-new', height: 560, isExclusive: true, prepare: receiveWhileScrolledUp },
  { ...thread, name: 'messages-thread-limit', isExclusive: true, prepare: reachSendLimit },
  {
    ...thread,
    name: 'messages-thread-sign-out',
    async prepare(page) {
      await sendWithoutSignal(page);
      await page.evaluate(() => window.hotpass.navigate('/settings'));
      await pressControl(page, 'Sign out');
    },
  },
  { name: 'messages-thread-cancelled', userId: 'priya', path: '/thread/called-off_amara' },
  { name: 'messages-support-deleted', userId: 'grace', path: '/thread/support_deleted' },
  { name: 'messages-thread-closed', userId: 'priya', path: '/thread/closed_deleted' },
  { name: 'messages-support', userId: 'amara', path: '/thread/support_amara' },
  { name: 'messages-support-empty', userId: 'hannah', path: '/thread/support_hannah' },
  { name: 'messages-support-staff', userId: 'grace', path: '/thread/support_maximilian' },
  {
    name: 'messages-report-problem',
    userId: 'tomasz',
    path: `/thread/support_tomasz?shiftId=supper-club_tomasz_${addDays(getLondonDate(Date.now()), 72)}`,
  },
];
