import { cancelBookingContract } from '../../../../domain/hiring/contracts';
import { closeVacancy } from '../../../../functions/src/hiring/suspension';
import {
  createHire,
  createHiredChef,
  expectRefusal,
  findCover,
  listShifts,
  THREE_DAY_TERMS,
  updateDocument,
  withdrawFromHire,
  withdrawFromShift,
} from '../../../factories/hiring';
import { memoizeSetup } from '../../../support/memoize-setup';
import { setUpTestServer } from '../../../support/test-server';

const server = setUpTestServer();

/** Returns a three-day hire with posted cover for `shift`, on 13 January. */
const createPostedCover = memoizeSetup(async (server) => {
  const hire = await createHire(server, THREE_DAY_TERMS);
  const shift = hire.shifts[1];
  await withdrawFromShift(server, shift);
  return { ...hire, shift, coverBookingId: (await findCover(server, shift)).bookingId };
});

const cancelBooking = (client, bookingId) =>
  server.invokeCallable(cancelBookingContract, client, { bookingId });
const getCoverStatus = async ({ id }) => (await server.getDocument('shifts', id)).coverStatus;

test('cover can be posted again', async () => {
  const { client, shift, coverBookingId } = await createPostedCover(server);
  await cancelBooking(client, coverBookingId);

  const { bookingId } = await findCover(server, shift);

  expect(await server.getDocument('bookings', bookingId)).toMatchObject({
    status: 'open',
    startDate: '2027-01-13',
  });
});

test('cover that staff close is offered again', async () => {
  const { shift, coverBookingId } = await createPostedCover(server);

  await closeVacancy(server, coverBookingId);

  expect(await getCoverStatus(shift)).toBe('offered');
});

test('cover that a suspension closes is withheld', async () => {
  const { client, shift, coverBookingId } = await createPostedCover(server);
  await updateDocument(server, 'users', client.id, { suspension: { reason: 'Unpaid', suspendedAt: 1 } });

  await closeVacancy(server, coverBookingId);

  expect(await getCoverStatus(shift)).toBe('withheld');
});

test('cover is not offered again once the original booking is cancelled', async () => {
  const { client, booking, shift, coverBookingId } = await createPostedCover(server);
  await cancelBooking(client, booking.id);

  await cancelBooking(client, coverBookingId);

  await expectRefusal(findCover(server, shift), 'cover_not_needed');
});

describe('after the hire has ended', () => {
  async function createEndedHire() {
    const cover = await createPostedCover(server);
    await withdrawFromHire(server, cover);
    return cover;
  }

  test('the date leaves filledDates', async () => {
    const { client, booking, coverBookingId } = await createEndedHire();

    await cancelBooking(client, coverBookingId);

    expect((await server.getDocument('bookings', booking.id)).filledDates).toEqual([]);
  });

  test('a later replacement gets the date', async () => {
    const { client, booking, coverBookingId } = await createEndedHire();
    await cancelBooking(client, coverBookingId);

    const { chef } = await createHiredChef(server, booking);

    const dates = (await listShifts(server, chef)).map(({ date }) => date);
    expect(dates).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
  });

  test('cover is offered again if a replacement was hired without the date', async () => {
    const { client, booking, shift, coverBookingId } = await createEndedHire();
    await createHiredChef(server, booking);

    await cancelBooking(client, coverBookingId);

    expect(await getCoverStatus(shift)).toBe('offered');
  });

  test('cancelling the original booking withdraws the new offer', async () => {
    const { client, booking, shift, coverBookingId } = await createEndedHire();
    await createHiredChef(server, booking);
    await cancelBooking(client, coverBookingId);

    await cancelBooking(client, booking.id);

    expect(await getCoverStatus(shift)).toBeNull();
  });
});
