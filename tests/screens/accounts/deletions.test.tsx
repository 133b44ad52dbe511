import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildBooking } from '../../../dev/builders/bookings';
import { buildApprovedShift } from '../../../dev/builders/pay';
import { saveHire } from '../../../dev/seed/writers/hire-writer';
import { completeDeletionContract, requestDeletionContract } from '../../../domain/accounts/contracts';
import { DAY_MS } from '../../../domain/core/durations';
import { saveDraft } from '../../../stores/message-store';
import { createChef, createClientWithVenue, createRecruiter } from '../../factories/accounts';
import { createBooking, createShift } from '../../factories/bookings';
import { press, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp({ hasTriggers: true });

describe('deletion', () => {
  test('shows what is outstanding and blocks the action', async () => {
    const chef = await createChef(server, {}, { deletionRequestedAt: server.now });
    const { venue } = await createClientWithVenue(server);
    await createShift(server, await createBooking(server, venue), chef, { status: 'approved' });

    await renderApp({ user: await createRecruiter(server), path: `/staff/deletion/${chef.id}` });

    expect(await screen.findByText('Waiting for the next pay run')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settle these to delete' })).toBeDisabled();
  });

  test('says that a request was withdrawn', async () => {
    const chef = await createChef(server);

    await renderApp({ user: await createRecruiter(server), path: `/staff/deletion/${chef.id}` });

    await waitFor(() => expect(screen.getByText('This request was withdrawn')).toBeOnTheScreen());
  });

  test('says that a request was completed', async () => {
    await renderApp({ user: await createRecruiter(server), path: '/staff/deletion/deleted-user' });

    await waitFor(() => expect(screen.getByText('This account has been deleted')).toBeOnTheScreen());
  });

  test('returns to an empty queue once completed', async () => {
    await createChef(server, {}, { deletionRequestedAt: server.now });
    await renderApp({ user: await createRecruiter(server), path: '/staff/deletions' });

    await press(/Amara Okafor/);
    await press('Delete account');
    await press('Delete for good');

    expect(await screen.findByText('No deletion requests')).toBeOnTheScreen();
  });
});

describe('after a deletion', () => {
  /** Creates a paid shift, deletes the party with `deletedRole`, and returns both parties. */
  async function deletePartyToPaidShift(deletedRole) {
    const chef = await createChef(server, { id: 'chef' });
    const { client, venue } = await createClientWithVenue(server);
    const booking = buildBooking(venue, server.now - 10 * DAY_MS, {
      id: 'booking',
      status: 'completed',
      hiredCount: 1,
    });
    await saveHire(server, booking, chef, [
      buildApprovedShift(booking, chef, { id: 'shift', status: 'paid' }),
    ]);
    const parties = { chef, client };
    await server.invokeCallable(requestDeletionContract, parties[deletedRole]);
    await server.invokeCallable(completeDeletionContract, await createRecruiter(server), {
      userId: parties[deletedRole].id,
    });
    return parties;
  }

  test.each([
    ['client', 'chef', /Former chef/, ['/client/booking/booking', '/client/timesheet/shift']],
    ['chef', 'client', /Former venue/, ['/chef/job/booking', '/chef/shift/shift']],
  ])('the %s’s screens still open', async (role, deletedRole, expectedName, paths) => {
    const parties = await deletePartyToPaidShift(deletedRole);
    await renderApp({ user: parties[role], path: '/settings' });

    for (const path of [...paths, '/thread/booking_chef']) {
      await act(async () => router.push(path));

      expect(await screen.findAllByText(expectedName)).not.toHaveLength(0);
    }
  });

  test('the closed thread’s row no longer shows a draft', async () => {
    const { client } = await deletePartyToPaidShift('chef');
    await server.db.doc('threads/booking_chef').update({ hasMessages: true });
    await renderApp({ user: client, path: '/client/messages' });
    await screen.findByText('Former chef');

    await act(async () => saveDraft('booking_chef', { text: 'Are you free?', shiftId: null }));

    expect(screen.getByText('This account has been deleted')).toBeOnTheScreen();
  });

  test('the client is not asked to rate the deleted chef', async () => {
    const { client } = await deletePartyToPaidShift('chef');

    await renderApp({ user: client, path: '/client/timesheet/shift' });

    await screen.findAllByText(/Former chef/);
    expect(screen.queryByRole('button', { name: 'Rate this shift' })).not.toBeOnTheScreen();
  });
});
