import { screen, waitFor } from '@testing-library/react-native';

import { lockSignIn } from '../../../dev/seed/people';
import { peopleSearchMigration } from '../../../scripts/migrations/accounts';
import { createChef, createClient, createClientWithVenue, createRecruiter } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import { createHiredChef, createPostedBooking, listShiftStatuses } from '../../factories/hiring';
import { press, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();
const SUSPENSION = { reason: 'A venue reported abuse.', suspendedAt: 1 };

async function renderPerson({ id }) {
  await renderApp({ user: await createRecruiter(server), path: `/staff/person/${id}` });
}

async function createChefWithShift(chefOverrides) {
  const { booking } = await createPostedBooking(server);
  return (await createHiredChef(server, booking, chefOverrides)).chef;
}

test('a search lists only the people who match', async () => {
  await Promise.all([createChef(server, { fullName: 'Zoë Brontë' }), createChef(server)]);
  await peopleSearchMigration.run(server);
  await renderApp({ user: await createRecruiter(server), path: '/staff/people' });
  await screen.findByText('Amara Okafor');

  await typeText('Search people', 'BRONTE');

  await waitFor(() => {
    expect(screen.queryByText('Amara Okafor')).not.toBeOnTheScreen();
    expect(screen.getByText('Zoë Brontë')).toBeOnTheScreen();
  });
});

test('staff see the shift that a suspension will cancel', async () => {
  await renderPerson(await createChefWithShift());

  await press('Suspend this account');

  expect(await screen.findByText('Will cancel')).toBeOnTheScreen();
});

test('staff see the booking that a suspension will close', async () => {
  const { client, venue } = await createClientWithVenue(server);
  await createBooking(server, venue);
  await renderPerson(client);

  await press('Suspend this account');

  expect(await screen.findByText('Will close')).toBeOnTheScreen();
});

test('a confirmed suspension cancels the shift', async () => {
  const chef = await createChefWithShift();
  await renderPerson(chef);
  await press('Suspend this account');
  await typeText('Reason', 'A venue reported abuse.');

  await press('Suspend account');

  await waitFor(async () => expect(await listShiftStatuses(server, chef)).toEqual(['cancelled']));
});

test('a restored account shows as active', async () => {
  await renderPerson(await createClient(server, {}, { suspension: SUSPENSION }));
  await press('Restore account');

  await press('Restore');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('staff cancel one shift with a reason', async () => {
  const chef = await createChefWithShift();
  await renderPerson(chef);
  await press(/^Cancel The Copper Larder/);
  await typeText('Reason', 'In hospital');

  await press('Cancel shift');

  await waitFor(async () => expect(await listShiftStatuses(server, chef)).toEqual(['cancelled']));
});

test('staff unlock a sign-in that wrong codes locked', async () => {
  const chef = await createChef(server, {}, { email: 'locked@example.com' });
  await lockSignIn(server, 'locked@example.com');
  await renderPerson(chef);

  await press('Unlock sign-in');

  await waitFor(() => expect(screen.queryByText('Sign-in is locked')).not.toBeOnTheScreen());
});

test('a held shift after the right to work expires is marked', async () => {
  const chef = await createChefWithShift();
  await server.db.doc(`chefProfiles/${chef.id}`).update({ rightToWorkExpiresOn: '2027-01-11' });

  await renderPerson(chef);

  expect(await screen.findByText('After expiry')).toBeOnTheScreen();
});

test('the page of a deleted account says so', async () => {
  await renderPerson({ id: 'deleted' });

  expect(await screen.findByText('This account has been deleted')).toBeOnTheScreen();
});

test.each([
  ['chef', createChef],
  ['client', createClient],
])('a suspended %s sees the reason on their first screen', async (_role, createAccount) => {
  await renderApp({ user: await createAccount(server, {}, { suspension: SUSPENSION }) });

  expect(await screen.findByText('A venue reported abuse.')).toBeOnTheScreen();
});
