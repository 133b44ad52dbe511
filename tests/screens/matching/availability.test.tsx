import { screen } from '@testing-library/react-native';

import { createChef } from '../../factories/accounts';
import { createPostedBooking, updateDocument } from '../../factories/hiring';
import { createHiredShift } from '../../factories/shifts';
import { press, setOnline, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp({ hasTriggers: true });

describe('When I can work', () => {
  test('saves the days and the alert preference that the chef chose', async () => {
    const chef = await createChef(server);
    await renderApp({ user: chef, path: '/chef/profile' });
    await press(/When I can work/);

    await press('Every Tue', 'checkbox');
    await press('Tuesday 19 January, Day off', 'checkbox');
    await press('Friday 15 January, Free', 'checkbox');
    await press('Urgent', 'tab');
    await press('Save');

    await screen.findByText('Your days are saved');
    expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({
      availability: { weekdaysOff: [2], datesOff: ['2027-01-15'], datesOn: ['2027-01-19'] },
      alertPreference: 'urgent_only',
    });
  });

  test('warns that a shift on a day off stays booked', async () => {
    const { chef } = await createHiredShift(server);
    await renderApp({ user: chef, path: '/chef/availability' });

    await press('Tuesday 12 January, Booked', 'checkbox');

    expect(screen.getByText('You have a shift on a day off')).toBeOnTheScreen();
  });

  test('cannot be saved offline', async () => {
    const gateways = await renderApp({ user: await createChef(server), path: '/chef/availability' });
    await press('Every Tue', 'checkbox');

    await setOnline(gateways, false);

    expect(screen.getByRole('button', { name: 'Can’t save offline' })).toBeDisabled();
  });
});

describe('an alert', () => {
  async function renderAlert() {
    const chef = await createChef(server);
    const { booking } = await createPostedBooking(server);
    await renderApp({ user: chef, path: '/notifications' });
    await screen.findAllByText('Chef de partie, £16.00 an hour');
    return booking;
  }

  test('shows its job’s current rate', async () => {
    const booking = await renderAlert();

    await updateDocument(server, 'bookings', booking.id, { ratePence: 1850 });

    expect(await screen.findByText('Chef de partie, £18.50 an hour')).toBeOnTheScreen();
  });

  test('says that its job has closed', async () => {
    const booking = await renderAlert();

    await updateDocument(server, 'bookings', booking.id, { status: 'cancelled', acceptsApplications: false });

    expect(await screen.findByText('This job has closed')).toBeOnTheScreen();
  });
});
