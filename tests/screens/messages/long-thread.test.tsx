import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMessage } from '../../../dev/builders/messages';
import { createBookingThread } from '../../factories/messages';
import { setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

const getList = () => screen.getByLabelText('Conversation');

async function openThread(messageCount) {
  const { chef, client, thread } = await createBookingThread(server);
  const batch = server.db.batch();
  for (let number = 1; number <= messageCount; number += 1) {
    const message = buildMessage(client.id, server.now - messageCount + number, {
      text: `Message ${number}`,
    });
    batch.create(server.db.doc(`threads/${thread.id}/messages/${number}`), message);
  }
  await batch.commit();
  await renderApp({ user: chef, path: `/thread/${thread.id}` });
  await screen.findByText(`Message ${messageCount}`);
}

test('opens a thread of 5,000 messages by reading one page of 30', async () => {
  await openThread(5000);

  expect(getList().props.data).toHaveLength(30);
});

test('loads older messages at the end of the list', async () => {
  await openThread(45);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(45));
});
