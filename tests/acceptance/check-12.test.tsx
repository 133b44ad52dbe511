import { screen } from '@testing-library/react-native';

import { createBooking } from '../factories/bookings';
import { createHiredChef, createPostedBooking } from '../factories/hiring';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 12: applying for a job that overlaps a held shift is refused', async () => {
  const { venue, booking } = await createPostedBooking(server, { shiftStart: '09:00', shiftEnd: '17:30' });
  const { chef } = await createHiredChef(server, booking);
  const overlappingBooking = await createBooking(server, venue, { shiftStart: '17:00', shiftEnd: '23:00' });
  await renderApp({ user: chef, path: `/chef/job/${overlappingBooking.id}` });

  await press('Apply');

  expect(await screen.findByRole('heading', { name: 'You already have a shift then.' })).toBeOnTheScreen();
  expect(await server.listDocuments('applications', { bookingId: overlappingBooking.id })).toEqual([]);
});
