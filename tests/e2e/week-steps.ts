import assert from 'node:assert/strict';

import { advanceClock, applyAndHire, clockIn, clockOut, postBooking } from './booking-steps';
import { signUpChef, signUpClient } from './sign-up-steps';

/** Monday. */
export const WEEK_STARTS_AT = Date.parse('2027-01-11T08:00Z');

const COVER_JOB_NAME = /^The Medlar Room.*Today.*Urgent/;

async function setMinimumRate(chef, rate) {
  await chef.press(/^What you’re looking for/);
  await chef.fill({ 'Minimum rate': rate });
  await chef.press(/^Save/);
}

/** In order. Each step continues from the screens that the previous one left open. */
export const WEEK_STEPS = {
  async 'everyone signs up'({ client, chef, coverChef, distantChef, recruiter }) {
    await signUpClient(client);
    await signUpChef(chef, { fullName: 'Ysolde Quennell', postcode: 'E8 3PH' });
    await signUpChef(coverChef, { fullName: 'Tobias Wrenfield', postcode: 'E8 3PH' });
    await signUpChef(distantChef, { fullName: 'Marcus Oyelaran', postcode: 'M1 1AE' });
    await recruiter.signIn();
  },

  async 'the recruiter verifies two chefs'({ chef, coverChef, recruiter }) {
    await recruiter.press(/Ysolde Quennell/, 'Approve', 'Approve chef');
    await chef.findText('Verification pending').waitFor({ state: 'hidden' });
    await recruiter.press(/Tobias Wrenfield/, 'Approve', 'Approve chef');
    await coverChef.findText('Verification pending').waitFor({ state: 'hidden' });
  },

  async 'a posted booking reaches the nearby chef live, marked Matched'({ client, chef }) {
    await client.press('Post a booking');
    await postBooking(client, { startDate: '2027-01-11' });
    await chef.findControl(/^The Medlar Room.*5\.\d km.*Matched/).waitFor();
  },

  async 'a chef in Manchester does not see it'({ distantChef }) {
    await distantChef.waitForText(/No jobs match yet/);
    assert.equal(await distantChef.findText('The Medlar Room').count(), 0);
  },

  async 'raising the minimum rate removes the badge'({ chef }) {
    await setMinimumRate(chef, '19');
    await chef.waitForText('£1.00 under your rate');
    await chef.waitForText('None of these is a match');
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
    await recruiter.selectOption('Shortlist', 'switch');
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
    await advanceClock('2027-01-11T09:00', client, chef);
    await client.selectOption(/^Booked/, 'tab');
    await client.press(/^Chef de partie/);
    await clockIn(chef);
    await client.waitForText(/^Clocked in 09:0\d, on site$/);
  },

  async 'the chef clocks out, and the client approves and rates the shift'({ client, chef }) {
    await advanceClock('2027-01-11T17:00', client, chef);
    await clockOut(chef);
    await client.openTab('Timesheets');
    await client.press('Approve · £135.00');
    await client.selectOption('Performance, 5 stars');
    await client.selectOption('Punctuality, 4 stars');
    await client.press('Send rating');
  },

  async 'the client hires the chef for Tuesday to Thursday'({ client, chef }) {
    await client.openTab('Bookings');
    await client.press('New booking');
    await postBooking(client, { startDate: '2027-01-12', endDate: '2027-01-14' });
    await chef.openTab('Jobs');
    await applyAndHire({ client, chef, jobName: /^The Medlar Room.*3 shifts/, chefName: 'Ysolde Q.' });
  },

  async 'the chef is ill on Tuesday, and the client hires cover'({ client, chef, coverChef }) {
    await advanceClock('2027-01-12T07:00', client, chef, coverChef);
    await chef.openTab('Shifts');
    await chef.press(/^Shift details/, 'I can’t make this shift');
    await chef.fill({ Reason: 'I have a fever.' });
    await chef.press('Cancel this shift');
    await client.selectOption(/^Booked/, 'tab');
    await client.press(/Cover needed for Ysolde Q\./, /^Find cover for Ysolde Q\./, 'Post cover');
    await applyAndHire({ client, chef: coverChef, jobName: COVER_JOB_NAME, chefName: 'Tobias W.' });
  },

  async 'the cover chef works Tuesday'({ coverChef }) {
    await advanceClock('2027-01-12T09:00', coverChef);
    await clockIn(coverChef);
    await advanceClock('2027-01-12T17:00', coverChef);
    await clockOut(coverChef);
  },

  async 'the chef does not turn up on Wednesday, and the client hires cover'({ client, chef, coverChef }) {
    await advanceClock('2027-01-13T09:20', client, chef, coverChef);
    await client.selectOption(/^Booked/, 'tab');
    await client.press(
      /Ysolde Q\. hasn’t clocked in/,
      'Didn’t turn up – find cover',
      'Report no-show',
      'Post cover',
    );
    await applyAndHire({ client, chef: coverChef, jobName: COVER_JOB_NAME, chefName: 'Tobias W.' });
    await chef.openTab('Shifts');
    await chef.press(/^The Medlar Room.*no-show/);
    await chef.findControl('I was there – contest this').waitFor();
  },

  async 'the cover chef works Wednesday from 10:00'({ coverChef }) {
    await advanceClock('2027-01-13T10:00', coverChef);
    await clockIn(coverChef);
    await advanceClock('2027-01-13T17:00', coverChef);
    await clockOut(coverChef);
  },

  async 'the chef still has Thursday, and works it'({ chef }) {
    await advanceClock('2027-01-14T09:00', chef);
    await clockIn(chef);
    await advanceClock('2027-01-14T17:00', chef);
    await clockOut(chef);
  },

  async 'the client approves the three timesheets on Monday'({ client, chef, coverChef, recruiter }) {
    await advanceClock('2027-01-18T09:00', client, chef, coverChef, recruiter);
    await client.openTab('Timesheets');
    await client.press(/^Approve Tobias W\./, 'Approve all 2 · £270.00', 'Skip for now');
    await client.waitForText('Nothing to approve');
  },

  async 'the recruiter runs, exports and confirms the week’s pay'({ recruiter }) {
    await recruiter.openTab('Pay');
    await recruiter.press('Preview pay run', 'Run pay', 'Start pay run');
    await recruiter.press('Export payroll file', 'Confirm payment', 'Yes, mark as paid');
    await recruiter.waitForText('The chefs have been paid');
    await recruiter.press('Back');
  },

  async 'the chef is paid for Monday and Thursday: 15 hours'({ chef }) {
    await chef.openTab('Earnings');
    await chef.findControl(/£302\.59.*Paid|Paid.*£302\.59/).waitFor();
  },

  async 'the cover chef is paid for Tuesday and Wednesday: 14 hours'({ coverChef }) {
    await coverChef.openTab('Earnings');
    await coverChef.findControl(/£282\.42.*Paid|Paid.*£282\.42/).waitFor();
  },

  async 'the client pays one invoice for the 29 hours'({ client }) {
    await client.openTab('Invoices');
    await client.press(/HP-000001.*£702\.01/, 'Pay', 'Pay £702.01');
    await client.waitForText('£702.01 paid');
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
