import { buildApplication } from '../../../dev/builders/applications';
import { editBookingContract } from '../../../domain/bookings/contracts';
import { createChef, createClient, createClientWithVenue } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let client;
let venue;

beforeEach(async () => {
  ({ client, venue } = await createClientWithVenue(server));
});

function editBooking({ id, duties, dressCode, notes }, changes, caller = client) {
  return server.invokeCallable(editBookingContract, caller, {
    bookingId: id,
    rate: '16',
    duties,
    dressCode,
    notes,
    ...changes,
  });
}

/** The chef's minimum rate is £17, above the booking's £16. */
async function createApplicant(booking, status) {
  const chef = await createChef(server, { minRatePence: 1700 });
  return server.saveDocument('applications', buildApplication(booking, chef, { status }));
}

test('stores a higher rate and new details', async () => {
  const booking = await createBooking(server, venue);

  await editBooking(booking, { rate: '16.01', duties: 'Fish', dressCode: 'Blacks', notes: 'Side door' });

  expect(await server.getDocument('bookings', booking.id)).toMatchObject({
    ratePence: 1601,
    duties: 'Fish',
    dressCode: 'Blacks',
    notes: 'Side door',
  });
});

test.each(['applied', 'shortlisted'])('a new rate updates an application that is %s', async (status) => {
  const booking = await createBooking(server, venue);
  const application = await createApplicant(booking, status);

  await editBooking(booking, { rate: '17' });

  expect(await server.getDocument('applications', application.id)).toMatchObject({
    job: { ratePence: 1700 },
  });
});

test('a new rate does not reveal that it meets an applicant’s minimum', async () => {
  const booking = await createBooking(server, venue);
  const application = await createApplicant(booking, 'applied');

  await editBooking(booking, { rate: '17' });

  expect(await server.getDocument('applications', application.id)).toMatchObject({ isMatch: false });
});

test('a new rate leaves a declined application unchanged', async () => {
  const booking = await createBooking(server, venue);
  const application = await createApplicant(booking, 'declined');

  await editBooking(booking, { rate: '17' });

  expect(await server.getDocument('applications', application.id)).toEqual(application);
});

test('a new rate notifies pending applicants', async () => {
  const booking = await createBooking(server, venue);
  const { chefId } = await createApplicant(booking, 'applied');

  await editBooking(booking, { rate: '17' });

  expect(await server.listDocuments('notifications')).toMatchObject([
    { userId: chefId, title: 'The rate is now £17.00 an hour' },
  ]);
});

test('changed details notify hired chefs and no applicant', async () => {
  const booking = await createBooking(server, venue, { chefsNeeded: 2, hiredCount: 1 });
  const { chefId } = await createApplicant(booking, 'hired');
  await createApplicant(booking, 'applied');

  await editBooking(booking, { dressCode: 'Blacks', notes: 'Side door' });

  expect(await server.listDocuments('notifications')).toMatchObject([
    { userId: chefId, body: 'Chef de partie at The Copper Larder, Tue 12 Jan. Changed: dress code, notes.' },
  ]);
});

test('a repeated edit sends no second notification', async () => {
  const booking = await createBooking(server, venue, { hiredCount: 1 });
  await createApplicant(booking, 'hired');
  await editBooking(booking, { notes: 'Side door' });
  server.now += 1000;

  await editBooking(booking, { notes: 'Side door' });

  expect(await server.listDocuments('notifications')).toHaveLength(1);
});

test('refuses a lower rate', async () => {
  const booking = await createBooking(server, venue);

  await expect(editBooking(booking, { rate: '15.99' })).rejects.toMatchObject({ reason: 'rate_decreased' });
});

test('refuses a higher rate once a chef is hired', async () => {
  const booking = await createBooking(server, venue, { chefsNeeded: 2, hiredCount: 1 });

  await expect(editBooking(booking, { rate: '17' })).rejects.toMatchObject({ reason: 'rate_locked' });
});

test.each(['draft', 'completed', 'cancelled'])('refuses a booking with the status %s', async (status) => {
  const booking = await createBooking(server, venue, { status });

  await expect(editBooking(booking, { notes: 'Side door' })).rejects.toMatchObject({
    reason: 'booking_not_editable',
  });
});

test('refuses another client', async () => {
  const booking = await createBooking(server, venue);

  await expect(editBooking(booking, {}, await createClient(server))).rejects.toMatchObject({
    reason: 'not_found',
  });
});
