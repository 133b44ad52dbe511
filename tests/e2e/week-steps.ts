import assert from 'node:assert/strict';

import { HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import { getLondonDate, getLondonTime } from '../../domain/core/london-time';
import { signUpChef, signUpClient } from './sign-up-steps';

const PICKER_STEP_MS = 5 * MINUTE_MS;

/** Posts a CDP shift at £18 that has just started, so that the chef can clock in at any time of day. */
async function postCurrentShift(client) {
  const startsAt = Math.floor(Date.now() / PICKER_STEP_MS) * PICKER_STEP_MS;
  const endsAt = startsAt + 8 * HOUR_MS;
  await client.press('Post a booking');
  await client.choose('CDP');
  await client.pickDate('Date', getLondonDate(startsAt));
  await client.pickTime('Start time', getLondonTime(startsAt));
  await client.pickTime('End time', getLondonTime(endsAt));
  if (getLondonDate(endsAt) !== getLondonDate(startsAt))
    await client.choose('Finishes the next day', 'switch');
  await client.fill({ 'Hourly rate': '18' });
  await client.press('Post booking');
  await client.waitForText('0 of 1 hired');
}

async function setMinimumRate(chef, rate) {
  await chef.press(/^What you’re looking for/);
  await chef.fill({ 'Minimum rate': rate });
  await chef.press(/^Save/);
}

/** In order. Each step continues from the screens that the previous one left open. */
export const WEEK_STEPS = {
  async 'everyone signs up'({ client, chef, distantChef, recruiter }) {
    await signUpClient(client);
    await signUpChef(chef, { fullName: 'Ysolde Quennell', postcode: 'E8 3PH' });
    await signUpChef(distantChef, { fullName: 'Marcus Oyelaran', postcode: 'M1 1AE' });
    await recruiter.signIn();
  },

  async 'the recruiter verifies the chef'({ chef, recruiter }) {
    await recruiter.press(/Ysolde Quennell/, 'Approve', 'Approve chef');
    await chef.findText('Verification pending').waitFor({ state: 'hidden' });
  },

  async 'a posted booking reaches the nearby chef live, marked Matched'({ client, chef }) {
    await postCurrentShift(client);
    await chef.findControl(/^The Medlar Room.*5\.\d km.*Matched/).waitFor();
  },

  async 'a chef in Manchester does not see it'({ distantChef }) {
    await distantChef.waitForText(/No jobs match yet/);
    assert.equal(await distantChef.findText('The Medlar Room').count(), 0);
  },

  async 'raising the minimum rate removes the badge'({ chef }) {
    await setMinimumRate(chef, '19');
    await chef.waitForText('£1.00 under your rate');
    assert.equal(await chef.findText(/^Matched$/).count(), 0);
  },

  async 'the chef applies'({ chef }) {
    await chef.press(/^The Medlar Room/, 'Apply');
    await chef.waitForText(/^Applied$/);
    await chef.press('Back');
  },

  async 'the recruiter interviews the chef, and the client sees the note'({ client, recruiter }) {
    await recruiter.openTab('Interviews');
    await recruiter.press(/Ysolde Q\..*Medlar/);
    await recruiter.fill({ 'Interview note': 'Five years on grill.' });
    await recruiter.choose('Shortlist', 'switch');
    await recruiter.press('Save interview');
    await client.waitForText('Five years on grill.');
  },

  async 'the client hires the chef'({ client }) {
    await client.press('Hire Ysolde Q.', 'Confirm hire');
    await client.waitForText('1 of 1 hired');
  },

  async 'the client messages the chef'({ client, chef }) {
    await client.press(/^Message Ysolde/);
    await client.fill({ Message: 'Use the green door.' });
    await client.press('Send');
    await chef.openTab('Messages');
    await chef.press(/^The Medlar Room.*1 unread/);
    await chef.findControl('Message', 'textbox').waitFor();
    await chef.waitForText('Use the green door.');
    await chef.press('Back');
    await client.press('Back');
  },

  async 'the chef clocks in, and the client sees it live'({ client, chef }) {
    await chef.openTab('Shifts');
    await chef.press('Clock in');
    await client.waitForText(/^Clocked in \d\d:\d\d, on site$/);
  },

  async 'the chef clocks out eight hours later by the phone’s clock'({ chef }) {
    await chef.page.evaluate((offsetMs) => (window.hotpass.gateways.clock.offsetMs = offsetMs), 8 * HOUR_MS);
    await chef.press('Clock out', 'Yes, clock out');
    await chef.waitForText(/^Clocked out$/);
  },

  async 'the client approves and rates the shift'({ client }) {
    await client.press('Back');
    await client.openTab('Timesheets');
    await client.press(/^Approve Ysolde Q\./);
    await client.choose('Performance, 5 stars');
    await client.choose('Punctuality, 4 stars');
    await client.press('Send rating');
  },

  async 'the recruiter runs, exports and confirms the week’s pay'({ chef, recruiter }) {
    await recruiter.openTab('Pay');
    await recruiter.press('Preview pay run', 'Next week', 'Run pay', 'Start pay run');
    await recruiter.press('Export payroll file', 'Confirm payment', 'Yes, mark as paid');
    await recruiter.waitForText('The chefs have been paid');
    await recruiter.press('Back');
    await chef.openTab('Earnings');
    await chef.waitForText(/^Paid$/);
    await chef.waitForText('£151.29');
  },

  async 'the client pays the invoice'({ client }) {
    await client.openTab('Invoices');
    await client.press(/HP-000001.*£181\.55/, 'Pay', 'Pay £181.55');
    await client.waitForText('£181.55 paid');
  },

  async 'the chef asks for deletion, and the recruiter completes it'({ chef, recruiter }) {
    await chef.openTab('Profile');
    await chef.press(/^Settings/, /^Delete my account and data/, 'Ask to delete my account', 'Send request');
    await recruiter.openTab('More');
    await recruiter.press(/^Deletion/, /Ysolde Quennell/, 'Delete account', 'Delete for good');
    await recruiter.waitForText('No deletion requests');
    await chef.waitForText('Get started');
  },
};
