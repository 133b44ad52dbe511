import { screen } from '@testing-library/react-native';

import { cancelBookingContract } from '../../../domain/hiring/contracts';
import {
  createHire,
  startFirstShift,
  THREE_DAY_TERMS,
  updateDocument,
  withdrawFromHire,
  withdrawFromShift,
} from '../../factories/hiring';
import { press, setUpTestApp } from '../../support/test-app';

const { server, renderApp, setTime } = setUpTestApp();

const renderBooking = ({ client, booking }) =>
  renderApp({ user: client, path: `/client/booking/${booking.id}` });
const renderBookings = ({ client }) => renderApp({ user: client, path: '/client/bookings' });

/** Returns a three-day hire, 25 minutes after the start of its first shift. */
async function createStartedHire() {
  const hire = await createHire(server, THREE_DAY_TERMS);
  await setTime(Date.parse('2027-01-12T09:25Z'));
  return hire;
}

async function createClockedInWithdrawal() {
  const hire = await createStartedHire();
  await startFirstShift(server, hire.booking, hire.chef);
  await withdrawFromHire(server, hire);
  return hire;
}

describe('Booking detail', () => {
  test('leads with a late chef in place of Filled', async () => {
    await renderBooking(await createStartedHire());

    await screen.findByRole('heading', { name: 'Amara hasn’t clocked in' });
    expect(screen.queryByText('Filled')).not.toBeOnTheScreen();
  });

  test('shows the delay that a chef announced', async () => {
    const hire = await createStartedHire();
    await updateDocument(server, 'shifts', hire.shifts[0].id, { runningLateMins: 20 });

    await renderBooking(hire);

    expect(await screen.findByText('Running 20 min late')).toBeOnTheScreen();
  });

  test('continues from a no-show report to posting cover', async () => {
    await renderBooking(await createStartedHire());

    await press('Didn’t turn up – find cover');
    await press('Report no-show');
    await press('Post cover');

    expect(await screen.findByText('Waiting for applicants')).toBeOnTheScreen();
  });

  test('posts cover for an illness in two taps', async () => {
    const hire = await createHire(server, THREE_DAY_TERMS);
    await withdrawFromShift(server, hire.shifts[1]);
    await renderBooking(hire);

    await press(/^Find cover/);
    await press('Post cover');

    expect(await screen.findByText('Waiting for applicants')).toBeOnTheScreen();
  });

  test('shows a chef who has withdrawn while they are clocked in', async () => {
    await renderBooking(await createClockedInWithdrawal());

    expect(await screen.findByText('Clocked in 09:00, on site')).toBeOnTheScreen();
  });
});

describe('the Bookings list', () => {
  test('lists a started booking that lost its chef under Open', async () => {
    await renderBookings(await createClockedInWithdrawal());

    expect(await screen.findByText('Chef needed')).toBeOnTheScreen();
  });

  test('warns under Open of a late chef on a booked job', async () => {
    await renderBookings(await createStartedHire());

    expect(await screen.findByText('Amara O. hasn’t clocked in')).toBeOnTheScreen();
  });

  test('names the chef who is on shift', async () => {
    const hire = await createStartedHire();
    await startFirstShift(server, hire.booking, hire.chef);
    await renderBookings(hire);

    await press('Booked', 'tab');

    expect(await screen.findByText('On shift: Amara O.')).toBeOnTheScreen();
  });

  test('names the chef who was stood down', async () => {
    const hire = await createHire(server);
    await server.invokeCallable(cancelBookingContract, hire.client, { bookingId: hire.booking.id });
    await renderBookings(hire);

    await press('Past', 'tab');

    expect(await screen.findByText('Stood down: Amara O.')).toBeOnTheScreen();
  });
});
