import { screen } from '@testing-library/react-native';

import { createChef, createRecruiter } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import { createApplicant, createHiredChef, createPostedBooking } from '../../factories/hiring';
import { createHiredShift, createShiftStartingIn } from '../../factories/shifts';
import { press, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

async function renderUnfilled() {
  await renderApp({ user: await createRecruiter(server), path: '/staff/interviews' });
  await press('Unfilled', 'tab');
}

describe('staff', () => {
  test('see open bookings soonest first', async () => {
    const { venue } = await createPostedBooking(server, { startDate: '2027-01-20' });
    await createBooking(server, venue, { startDate: '2027-01-14' });
    await createBooking(server, venue, { startDate: '2027-01-13', hiredCount: 1 });

    await renderUnfilled();

    const badges = await screen.findAllByText(/^Starts in/);
    expect(badges.map(({ props }) => props.children)).toEqual(['Starts in 3 days', 'Starts in 9 days']);
  });

  test('open a late chef’s booking from Unfilled', async () => {
    const { booking } = await createShiftStartingIn(server, -25);
    await renderUnfilled();

    await press('The Copper Larder · 07:35–15:35');

    expect(screen).toHavePathname(`/staff/booking/${booking.id}`);
  });

  test('can call a booking’s client and its applicant', async () => {
    const { booking } = await createPostedBooking(server);
    await createApplicant(server, booking);

    await renderApp({ user: await createRecruiter(server), path: `/staff/booking/${booking.id}` });

    await screen.findByRole('button', { name: 'Call Priya Shah', disabled: false });
    expect(await screen.findByRole('button', { name: 'Call Amara O.', disabled: false })).toBeOnTheScreen();
  });

  test('see a shift that needs cover on a booking that is still filled', async () => {
    const shift = { status: 'cancelled', cancellationCause: 'withdrawn_by_chef', coverStatus: 'offered' };
    const { booking } = await createHiredShift(server, { shift });

    await renderApp({ user: await createRecruiter(server), path: `/staff/booking/${booking.id}` });

    expect(await screen.findByText('The venue hasn’t posted cover')).toBeOnTheScreen();
  });

  test('invite a chef who matches and is free', async () => {
    const { booking } = await createPostedBooking(server);
    await createChef(server);
    await renderApp({ user: await createRecruiter(server), path: `/staff/booking/${booking.id}` });

    await press('Invite Amara Okafor');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
  });
});

test('after Book again, the client invites a chef of the earlier booking', async () => {
  const { client, venue, booking: earlierBooking } = await createPostedBooking(server);
  await createHiredChef(server, earlierBooking, { shiftCountsByClient: { [client.id]: 6 } });
  const booking = await createBooking(server, venue, { startDate: '2027-01-19' });
  await renderApp({ user: client, path: `/client/booking/${booking.id}?inviteFrom=${earlierBooking.id}` });

  await press('Invite Amara O.');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});
