import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';

import { getSupportThreadId } from '../../../domain/messages/thread';
import { useMessageStore } from '../../../stores/message-store';
import { createShift } from '../../factories/bookings';
import { createBookingThread, createMessage, listMessages } from '../../factories/messages';
import { press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp({ hasTriggers: true });

const STORAGE_KEY = 'hotpass.messages';

async function openThreadAsChef() {
  const fixture = await createBookingThread(server);
  const gateways = await renderApp({ user: fixture.chef, path: `/thread/${fixture.thread.id}` });
  await screen.findByText('No messages');
  return { ...fixture, gateways };
}

/** Empties the store's memory and loads it from storage, as a new process does. */
async function reloadMessageStore() {
  const storedState = await AsyncStorage.getItem(STORAGE_KEY);
  await act(async () => {
    useMessageStore.setState(useMessageStore.getInitialState());
    await AsyncStorage.setItem(STORAGE_KEY, storedState);
    await useMessageStore.persist.rehydrate();
  });
}

function saveOutboxEntry(threadId, overrides = {}) {
  const entry = { id: 'entry', threadId, text: 'Running late', shiftId: null, createdAt: server.now };
  useMessageStore.setState({ outbox: [{ ...entry, status: 'sending', ...overrides }] });
}

test('keeps the draft and disables Send offline', async () => {
  const { gateways } = await openThreadAsChef();
  await typeText('Message', 'On my way');

  await setOnline(gateways, false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
});

test('keeps the draft across a restart', async () => {
  await openThreadAsChef();
  await typeText('Message', 'On my way');

  await reloadMessageStore();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
});

test('removes drafts from storage at sign-out', async () => {
  const { gateways } = await openThreadAsChef();
  await typeText('Message', 'On my way');

  await act(() => signOut(gateways.auth));

  await waitFor(async () => expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain('On my way'));
});

test('refuses 2,001 characters and keeps the text', async () => {
  await openThreadAsChef();

  await typeText('Message', 'a'.repeat(2001));

  expect(screen.getByText('Keep your message to 2,000 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
});

test('sends a message that a restart interrupted when Retry is pressed', async () => {
  const { thread } = await openThreadAsChef();
  saveOutboxEntry(thread.id);
  await reloadMessageStore();

  await press('Retry');

  await waitFor(async () =>
    expect(await listMessages(server, thread.id)).toMatchObject([{ text: 'Running late' }]),
  );
});

test('offers no retry for an interrupted message that the server has stored', async () => {
  const { chef, thread } = await openThreadAsChef();
  saveOutboxEntry(thread.id);
  await reloadMessageStore();
  await screen.findByText('Not sent');

  await createMessage(server, thread.id, chef, { text: 'Running late', outboxId: 'entry' });

  await waitFor(() => expect(screen.queryByText('Not sent')).not.toBeOnTheScreen());
  expect(screen.getAllByText('Running late')).toHaveLength(1);
});

test('attaches the reported shift to the next message only', async () => {
  const { chef, booking } = await createBookingThread(server);
  const shift = await createShift(server, booking, chef);
  const threadId = getSupportThreadId(chef.id);
  await renderApp({ user: chef, path: `/thread/${threadId}?shiftId=${shift.id}` });

  for (const text of ['My hours are wrong', 'Thanks']) {
    await typeText('Message', text);
    await press('Send');
  }

  await waitFor(async () =>
    expect(await listMessages(server, threadId)).toMatchObject([
      { text: 'My hours are wrong', shiftId: shift.id },
      { text: 'Thanks', shiftId: null },
    ]),
  );
});

test('shows a cached pending message as not sent after a restart', async () => {
  const { gateways } = await openThreadAsChef();
  await disableNetwork(gateways.db);
  await typeText('Message', 'On my way');
  await press('Send');
  await screen.findByText('Sending…');

  await reloadMessageStore();

  await waitFor(() => expect(screen.getByText('Not sent')).toBeOnTheScreen());
});

test('sends a refused message when Retry is pressed', async () => {
  const { chef, booking, thread } = await openThreadAsChef();
  // The rules refuse a message until its attached shift exists.
  saveOutboxEntry(thread.id, { shiftId: 'dinner' });
  await reloadMessageStore();
  await press('Retry');
  await screen.findByText('Not sent');
  await createShift(server, booking, chef, { id: 'dinner' });

  await press('Retry');

  await waitFor(async () =>
    expect(await listMessages(server, thread.id)).toMatchObject([{ text: 'Running late' }]),
  );
});

test('does not duplicate a stored message that is older than the loaded page when Retry is pressed', async () => {
  const { chef, client, thread } = await createBookingThread(server);
  await createMessage(server, thread.id, chef, { text: 'Running late', outboxId: 'entry' });
  for (let number = 1; number <= 30; number += 1) {
    await createMessage(server, thread.id, client, { sentAt: server.now + number });
  }
  saveOutboxEntry(thread.id, { status: 'failed' });
  await renderApp({ user: chef, path: `/thread/${thread.id}` });

  await press('Retry');

  await waitFor(() => expect(screen.queryByText('Running late')).not.toBeOnTheScreen());
  expect(await listMessages(server, thread.id)).toHaveLength(31);
});

test('stores a message without the invisible characters that were pasted with it', async () => {
  const { thread } = await openThreadAsChef();
  await typeText('Message', '\u202eOn my\u200b way\u0000');

  await press('Send');

  await waitFor(async () =>
    expect(await listMessages(server, thread.id)).toMatchObject([{ text: 'On my way' }]),
  );
});

describe('a support draft about one shift', () => {
  let chef, threadPath;
  beforeEach(async () => {
    let booking;
    ({ chef, booking } = await createBookingThread(server));
    for (const id of ['lunch', 'dinner']) await createShift(server, booking, chef, { id });
    threadPath = `/thread/${getSupportThreadId(chef.id)}`;
    await renderApp({ user: chef, path: `${threadPath}?shiftId=lunch` });
    await typeText('Message', 'My lunch hours are wrong');
  });

  test('does not appear with another shift', async () => {
    await renderApp({ user: chef, path: `${threadPath}?shiftId=dinner` });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  test('appears when the thread opens without a shift', async () => {
    await renderApp({ user: chef, path: threadPath });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('My lunch hours are wrong');
  });
});
