import { screen, waitFor } from '@testing-library/react-native';

import { blockUserContract } from '../../../domain/moderation/contracts';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createPostedBooking } from '../../factories/hiring';
import { createBookingThread, createMessage } from '../../factories/messages';
import { createRatedShift, submitReport } from '../../factories/moderation';
import { press, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp({ hasTriggers: true });

const waitForReport = (expectedReport) =>
  waitFor(async () => expect(await server.listDocuments('reports')).toMatchObject([expectedReport]));

async function sendReport(reasonLabel) {
  await press(reasonLabel, 'radio');
  await press('Send report');
}

async function createAbusiveMessage() {
  const fixture = await createBookingThread(server);
  const params = await createMessage(server, fixture.thread.id, fixture.client, { text: 'You are useless' });
  return { ...fixture, target: { kind: 'message', ...params } };
}

async function openMessageReportAsStaff() {
  const { chef, target } = await createAbusiveMessage();
  await submitReport(server, chef, target);
  await renderApp({ user: await createRecruiter(server), path: '/staff/support' });
  await press('Reports · 1', 'tab');
  await press(/You are useless/);
}

test('a chef reports a message from its thread', async () => {
  const { chef, thread, target } = await createAbusiveMessage();
  await renderApp({ user: chef, path: `/thread/${thread.id}` });
  await screen.findByText('You are useless');

  await press('More options');
  await press(/^Report a message/);
  await press('Report “You are useless”');
  await sendReport('Abuse or harassment');

  await waitForReport({ target, reason: 'abuse' });
});

test('a chef reports a job from Job detail', async () => {
  const { booking } = await createPostedBooking(server);
  await renderApp({ user: await createChef(server), path: `/chef/job/${booking.id}` });

  await press('More options');
  await press(/^Report this job/);
  await sendReport('Spam or a scam');

  await waitForReport({ target: { kind: 'job', bookingId: booking.id }, reason: 'spam' });
});

test('a chef reports a review from their public profile', async () => {
  const { chef, shift } = await createRatedShift(server);
  await renderApp({ user: chef, path: '/chef/public-profile' });

  await press('Report this review');
  await sendReport('Untrue or misleading');

  await waitForReport({ target: { kind: 'review', shiftId: shift.id }, reason: 'misleading' });
});

test('blocking from a thread replaces its composer', async () => {
  const { client, thread } = await createBookingThread(server);
  await renderApp({ user: client, path: `/thread/${thread.id}` });

  await press('More options');
  await press(/^Block Amara O\./);
  await press('Block');

  expect(await screen.findByText('You’ve blocked Amara O.')).toBeOnTheScreen();
});

test('Settings lists a block and undoes it', async () => {
  const { chef, client } = await createBookingThread(server);
  await server.invokeCallable(blockUserContract, client, { userId: chef.id });
  await renderApp({ user: client, path: '/settings' });

  await press(/^Blocked chefs/);
  await press('Unblock Amara O.');
  await press('Yes, unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('staff remove a reported message from the queue', async () => {
  await openMessageReportAsStaff();

  await press('Remove message');
  await press('Remove the message');

  await waitForReport({ status: 'content_removed' });
});

test('staff suspend the author and close the report', async () => {
  await openMessageReportAsStaff();

  await press(/^Suspend /);
  await typeText('Reason', 'Abuse of a chef');
  await press('Suspend account');
  await press('Close as suspended');
  await press('Close report');

  await waitForReport({ status: 'author_suspended' });
});
