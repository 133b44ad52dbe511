import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { useJobFilterStore } from '../../../stores/job-filter-store';
import { useMessageStore } from '../../../stores/message-store';
import { useSessionStore } from '../../../stores/session-store';
import { listMessages } from '../../factories/messages';
import { FORMAT_1_STORAGE } from '../../support/format-1';
import { waitForShift } from '../../support/shift-steps';
import { press } from '../../support/test-app';
import { setUpFormat1App } from './format-1-app';

const { server, renderApp } = setUpFormat1App();

/** Starts the app with only the fixture's values in its storage, as the first start after an update does. */
function renderUpdatedApp(userId, path, { isOnline = true } = {}) {
  return renderApp({
    user: { id: userId },
    path,
    async configureGateways({ connectivity }) {
      if (!isOnline) useSessionStore.setState({ user: null });
      await connectivity.setOnline(isOnline);
      const entries = Object.entries(FORMAT_1_STORAGE).filter(
        ([key, value]) => key !== 'hotpass.session' || value.state.user.id === userId,
      );
      await AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
      await useJobFilterStore.persist.rehydrate();
      await useMessageStore.persist.rehydrate();
    },
  });
}

test('an offline start uses the stored session', async () => {
  await renderUpdatedApp('amara', '/settings', { isOnline: false });

  expect(await screen.findByText('amara@example.com')).toBeOnTheScreen();
});

test('the clock queue sends its pending clock-out with the original time', async () => {
  await renderUpdatedApp('tomasz', '/chef/shifts');

  await waitForShift(
    server,
    { id: 'on-shift-tomasz' },
    { status: 'clocked_out', clockOutAt: 1_799_575_394_847 },
  );
});

test('the clock queue still shows its refused event', async () => {
  await renderUpdatedApp('tomasz', '/chef/shifts');

  expect(
    await screen.findByText(/You can clock in from 30 minutes before the shift starts\./),
  ).toBeOnTheScreen();
});

test('a message draft is restored', async () => {
  await renderUpdatedApp('amara', '/thread/support_amara');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Can I swap my Sunday shift?');
});

test('Retry sends the failed message of the outbox', async () => {
  await renderUpdatedApp('amara', '/thread/wedding_amara');

  await press(/Retry/);

  await waitFor(async () =>
    expect(await listMessages(server, 'wedding_amara')).toContainEqual(
      expect.objectContaining({ senderId: 'amara', text: 'Which entrance should I use?' }),
    ),
  );
});

test('the saved job filters apply', async () => {
  await renderUpdatedApp('amara', '/chef/jobs');

  expect(await screen.findByText(/13.Jan.*£18.*/)).toBeOnTheScreen();
  expect(useJobFilterStore.getState().filters).toMatchObject({
    isMatchesOnly: true,
    sortKey: 'rate',
    dates: ['2027-01-13'],
    minRatePence: 1800,
    workType: 'temp',
  });
});
