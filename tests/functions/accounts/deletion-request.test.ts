import { buildApprovedShift, buildInvoice, buildStatement } from '../../../dev/builders/pay';
import {
  completeDeletionContract,
  requestDeletionContract,
  updateBusinessContract,
  withdrawDeletionContract,
} from '../../../domain/accounts/contracts';
import { createChef, createClient, createRecruiter, createVenue } from '../../factories/accounts';
import { createBooking, createShift } from '../../factories/bookings';
import { buildBusinessValues } from '../../factories/clients';
import { DEFAULT_NOW, setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function completeDeletion({ id }) {
  return server.invokeCallable(completeDeletionContract, await createRecruiter(server), { userId: id });
}

describe('a request', () => {
  test('stops a chef’s job alerts', async () => {
    const chef = await createChef(server);

    await server.invokeCallable(requestDeletionContract, chef);

    expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({ receivesJobAlerts: false });
  });

  test('notifies staff', async () => {
    await createRecruiter(server, { id: 'grace' });

    await server.invokeCallable(requestDeletionContract, await createClient(server));

    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: 'grace', payload: { screen: 'deletions' } },
    ]);
  });

  test('keeps its first time when repeated', async () => {
    const client = await createClient(server);
    await server.invokeCallable(requestDeletionContract, client);

    server.now += 1000;
    await server.invokeCallable(requestDeletionContract, client);

    expect(await server.getDocument('users', client.id)).toMatchObject({ deletionRequestedAt: DEFAULT_NOW });
  });

  test('can be withdrawn, which restores job alerts', async () => {
    const chef = await createChef(server, { receivesJobAlerts: false }, { deletionRequestedAt: 1 });

    await server.invokeCallable(withdrawDeletionContract, chef);

    expect(await server.getDocument('users', chef.id)).toMatchObject({ deletionRequestedAt: null });
    expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({ receivesJobAlerts: true });
  });

  test('is required for a deletion', async () => {
    await expect(completeDeletion(await createChef(server))).rejects.toMatchObject({
      reason: 'deletion_not_requested',
    });
  });
});

test.each([
  ['withdraw the request', withdrawDeletionContract, {}],
  ['store new details', updateBusinessContract, buildBusinessValues()],
])('a user whose deletion has started cannot %s', async (_action, contract, request) => {
  const client = await createClient(server, {}, { deletionRequestedAt: 1, deletionStartedAt: 2 });

  await expect(server.invokeCallable(contract, client, request)).rejects.toMatchObject({
    reason: 'account_disabled',
  });
});

describe('deletion is blocked', () => {
  const BLOCKED = { reason: 'deletion_has_outstanding_items' };

  async function createRequestingParties() {
    const chef = await createChef(server, {}, { deletionRequestedAt: 1 });
    const client = await createClient(server, {}, { deletionRequestedAt: 1 });
    const booking = await createBooking(server, await createVenue(server, client));
    return { chef, client, booking };
  }

  test.each(['scheduled', 'clocked_in', 'clocked_out', 'approved', 'disputed'])(
    'for both parties to a %s shift',
    async (status) => {
      const { chef, client, booking } = await createRequestingParties();
      await createShift(server, booking, chef, { status });

      await expect(completeDeletion(chef)).rejects.toMatchObject(BLOCKED);
      await expect(completeDeletion(client)).rejects.toMatchObject(BLOCKED);
    },
  );

  test.each(['chef', 'client'])('for the %s of a paid shift that awaits an adjustment', async (role) => {
    const parties = await createRequestingParties();
    await createShift(server, parties.booking, parties.chef, { status: 'paid', isAwaitingAdjustment: true });

    await expect(completeDeletion(parties[role])).rejects.toMatchObject(BLOCKED);
  });

  test.each(['draft', 'sent'])('for a chef with a %s statement', async (status) => {
    const { chef, booking } = await createRequestingParties();
    await server.saveDocument(
      'payStatements',
      buildStatement([buildApprovedShift(booking, chef)], { status }),
    );

    await expect(completeDeletion(chef)).rejects.toMatchObject(BLOCKED);
  });

  test.each(['issued', 'failed'])('for a client whose invoice is %s', async (status) => {
    const { chef, client, booking } = await createRequestingParties();
    await server.saveDocument('invoices', buildInvoice([buildApprovedShift(booking, chef)], { status }));

    await expect(completeDeletion(client)).rejects.toMatchObject(BLOCKED);
  });
});
