import { screen } from '@testing-library/react-native';

import { createApplicant, createPostedBooking } from '../factories/hiring';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 4: hiring one of two applicants fills the booking and notifies the other', async () => {
  const { client, booking } = await createPostedBooking(server, { chefsNeeded: 1 });
  await createApplicant(server, booking, { fullName: 'Tomasz Kowalski' });
  const { chef: otherChef } = await createApplicant(server, booking, { fullName: 'Leila Mansour' });
  await renderApp({ user: client, path: `/client/booking/${booking.id}` });

  await press('Hire Tomasz K.');
  await press('Confirm hire');

  expect(await screen.findByText('Filled')).toBeOnTheScreen();
  expect(await server.getDocument('bookings', booking.id)).toMatchObject({ status: 'filled' });
  await renderApp({ user: otherChef, path: '/notifications' });
  expect(await screen.findByText('This job has been filled')).toBeOnTheScreen();
});
