import { screen } from '@testing-library/react-native';

import { createClientWithVenue } from '../factories/accounts';
import { pickTime, press, setUpTestApp, typeText } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 3: a booking that ends before it starts shows an error and is not saved', async () => {
  const { client } = await createClientWithVenue(server);
  await renderApp({ user: client });
  await press('New booking');
  await typeText('Hourly rate', '18');
  await pickTime('Start time', '17:00');
  await pickTime('End time', '09:00');

  await press('Post booking');

  expect(await screen.findByText('Check the dates and times.')).toBeOnTheScreen();
  expect(screen.getByText(/^The end time must be after the start time\./)).toBeOnTheScreen();
  expect(await server.listDocuments('bookings')).toEqual([]);
});
