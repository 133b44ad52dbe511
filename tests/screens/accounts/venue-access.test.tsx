import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createHiredShift } from '../../factories/shifts';
import { setOnline, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();
const ACCESS = {
  contactName: 'Dev',
  contactPhone: '+442079460321',
  entryInstructions: 'Green door, code 4471.',
};

const readCache = (chef) => AsyncStorage.getItem(`hotpass.cache.${chef.id}`);

/** Opens Jobs, and waits until the venue's access details are stored on the phone. */
async function renderJobsWithShift() {
  const { chef, shift } = await createHiredShift(server, { venue: { access: ACCESS } });
  await renderApp({ user: chef });
  await waitFor(async () => expect(await readCache(chef)).toContain('code 4471'));
  return { chef, shift };
}

test('a shift that was never opened shows how to get in after an offline restart', async () => {
  const { chef, shift } = await renderJobsWithShift();

  await renderApp({
    user: chef,
    path: `/chef/shift/${shift.id}`,
    configureGateways: (gateways) => setOnline(gateways, false),
  });

  expect(await screen.findByText('Green door, code 4471.')).toBeOnTheScreen();
});

test('the details leave the phone when the shift is cancelled', async () => {
  const { chef, shift } = await renderJobsWithShift();

  await server.saveDocument('shifts', { ...shift, status: 'cancelled' });

  await waitFor(async () => expect(await readCache(chef)).not.toContain('code 4471'));
});
