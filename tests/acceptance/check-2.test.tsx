import { screen } from '@testing-library/react-native';

import { createClientWithVenue, createRecruiter } from '../factories/accounts';
import { createBooking } from '../factories/bookings';
import { createPendingChef } from '../factories/chefs';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 2: staff approve a pending chef, who is notified and can apply to a matching job', async () => {
  const chef = await createPendingChef(server);
  const { venue } = await createClientWithVenue(server);
  await createBooking(server, venue);

  await renderApp({ user: await createRecruiter(server) });
  await press(/Amara Okafor/);
  await press('Approve');
  await press('Approve chef');
  await screen.findByText('Nobody’s waiting');

  await renderApp({ user: chef, path: '/notifications' });
  await press(/You’re verified/);
  expect(await screen.findByText('Matched')).toBeOnTheScreen();
  await press(/The Copper Larder/);

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeEnabled();
});
