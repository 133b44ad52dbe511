import { HIRING_MIGRATIONS } from '../../../scripts/migrations/hiring';
import { createChef } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import { createPostedBooking, submitApplication, updateDocument } from '../../factories/hiring';
import { loadFormat1 } from '../../support/format-1';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

beforeEach(() => loadFormat1(server));

async function runMigrations() {
  const changedCounts = [];
  for (const { run } of HIRING_MIGRATIONS) changedCounts.push(await run(server));
  return changedCounts;
}

test('counts each chef’s approved and paid shifts by client', async () => {
  await runMigrations();

  expect((await server.getDocument('chefProfiles', 'amara')).shiftCountsByClient).toEqual({ priya: 12 });
});

test('marks the pending application of a chef who cannot be hired', async () => {
  await updateDocument(server, 'chefProfiles', 'amara', { verification: 'pending' });

  await runMigrations();

  expect(await server.getDocument('applications', 'hiring-applied_amara')).toMatchObject({
    isChefUnavailable: true,
  });
});

test('marks each of one chef’s permanent applications, whose transactions read the same query', async () => {
  const { venue } = await createPostedBooking(server);
  const chef = await createChef(server);
  for (let index = 0; index < 10; index += 1) {
    await submitApplication(server, await createBooking(server, venue, { type: 'perm' }), chef);
  }
  await updateDocument(server, 'chefProfiles', chef.id, { verification: 'pending' });

  await runMigrations();

  const filter = { chefId: chef.id, isChefUnavailable: true };
  expect(await server.listDocuments('applications', filter)).toHaveLength(10);
});

describe('with a hire that ended in format 1', () => {
  beforeEach(() =>
    updateDocument(server, 'applications', 'marlowe-house-amara-week-3_amara', {
      status: 'withdrawn',
      closeReason: 'withdrawn_by_chef',
    }),
  );

  test('adds hireEnd with the number of shifts worked', async () => {
    await runMigrations();

    expect(await server.getDocument('applications', 'marlowe-house-amara-week-3_amara')).toMatchObject({
      hireEnd: { workedShiftCount: 3 },
    });
  });

  test('counts it on the booking', async () => {
    await runMigrations();

    expect(await server.getDocument('bookings', 'marlowe-house-amara-week-3')).toMatchObject({
      endedHireCount: 1,
    });
  });

  test('changes nothing on a second run', async () => {
    await runMigrations();

    expect(await runMigrations()).toEqual([0, 0, 0, 0, 0, 0]);
  });
});

test('adds no hireEnd to an application that closed before any hire', async () => {
  await runMigrations();

  expect(await server.getDocument('applications', 'hiring-cancelled_amara')).not.toHaveProperty('hireEnd');
});

test('closes a hire whose shifts were all cancelled with its booking', async () => {
  await runMigrations();

  expect(await server.getDocument('applications', 'called-off_amara')).toMatchObject({
    closeReason: 'booking_cancelled',
    hireEnd: { workedShiftCount: 0 },
  });
});

test('ends a filled permanent role at its start', async () => {
  await updateDocument(server, 'bookings', 'booking-permanent', { status: 'filled', hiredCount: 1 });

  await runMigrations();

  expect(await server.getDocument('bookings', 'booking-permanent')).toMatchObject({
    endsAt: Date.parse('2027-02-08T11:00Z'),
  });
});
