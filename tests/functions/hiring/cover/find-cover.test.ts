import { DEV_SERVER_SETTINGS } from '../../../../dev/server-settings';
import { cancelBookingContract } from '../../../../domain/hiring/contracts';
import {
  createHire,
  createHiredChef,
  expectRefusal,
  findCover,
  listShifts,
  THREE_DAY_TERMS,
  withdrawFromHire,
  withdrawFromShift,
} from '../../../factories/hiring';
import { memoizeSetup } from '../../../support/memoize-setup';
import { setUpTestServer } from '../../../support/test-server';

const server = setUpTestServer();

/** Returns a three-day hire whose chef has withdrawn from `shift`, on 13 January. */
const createCoverOffer = memoizeSetup(async (server) => {
  const hire = await createHire(server, {
    ...THREE_DAY_TERMS,
    ratePence: 2200,
    level: 'sous',
    notes: 'Side door',
  });
  await withdrawFromShift(server, hire.shifts[1]);
  return { ...hire, shift: hire.shifts[1] };
});

const listShiftDates = async ({ chef }) => (await listShifts(server, chef)).map(({ date }) => date);

test('posts an urgent one-shift booking with the same terms', async () => {
  const { shift, venue } = await createCoverOffer(server);

  const { bookingId } = await findCover(server, shift);

  expect(await server.getDocument('bookings', bookingId)).toMatchObject({
    status: 'open',
    urgent: true,
    type: 'temp_shift',
    startDate: '2027-01-13',
    shiftStart: '09:00',
    shiftEnd: '17:30',
    breakMins: 30,
    chefsNeeded: 1,
    venueId: venue.id,
    level: 'sous',
    ratePence: 2200,
    notes: 'Side door',
  });
});

test('fixes the agency’s current fee on the cover booking', async () => {
  const { shift } = await createCoverOffer(server);
  const agencyTerms = { ...DEV_SERVER_SETTINGS.agencyTerms, AGENCY_FEE_PERCENT: '15' };
  server.gateways.getSettings = () => ({ ...DEV_SERVER_SETTINGS, agencyTerms });

  const { bookingId } = await findCover(server, shift);

  expect(await server.getDocument('bookingFees', bookingId)).toMatchObject({ feeBasisPoints: 1500 });
});

test('posts one booking for simultaneous requests', async () => {
  const { shift } = await createCoverOffer(server);

  await Promise.all([findCover(server, shift), findCover(server, shift)]);

  expect(await server.listDocuments('bookings', { isCover: true })).toHaveLength(1);
});

test('returns the first booking to a repeat', async () => {
  const { shift } = await createCoverOffer(server);
  const firstResponse = await findCover(server, shift);

  expect(await findCover(server, shift)).toEqual(firstResponse);
});

test('refuses a shift that is not cancelled', async () => {
  const { shifts } = await createCoverOffer(server);

  await expectRefusal(findCover(server, shifts[0]), 'cover_not_needed');
});

test('refuses a shift that has ended', async () => {
  const { shift } = await createCoverOffer(server);
  server.now = shift.endsAt;

  await expectRefusal(findCover(server, shift), 'cover_not_needed');
});

test('is refused after the booking is cancelled', async () => {
  const { client, booking, shift } = await createCoverOffer(server);
  await server.invokeCallable(cancelBookingContract, client, { bookingId: booking.id });

  await expectRefusal(findCover(server, shift), 'cover_not_needed');
});

test('is refused after the vacancy has reopened', async () => {
  const offer = await createCoverOffer(server);
  await withdrawFromHire(server, offer);

  await expectRefusal(findCover(server, offer.shift), 'cover_not_needed');
});

test('a replacement for the whole hire gets a date whose cover was only offered', async () => {
  const offer = await createCoverOffer(server);
  await withdrawFromHire(server, offer);

  const replacement = await createHiredChef(server, offer.booking);

  expect(await listShiftDates(replacement)).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
});

test('a replacement for the whole hire does not get a date whose cover is posted', async () => {
  const offer = await createCoverOffer(server);
  await findCover(server, offer.shift);
  await withdrawFromHire(server, offer);

  const replacement = await createHiredChef(server, offer.booking);

  expect(await listShiftDates(replacement)).toEqual(['2027-01-12', '2027-01-14']);
});

test('a chef who is hired as cover after the start is late 15 minutes after the hire', async () => {
  const { shift } = await createCoverOffer(server);
  const { bookingId } = await findCover(server, shift);
  server.now = Date.parse('2027-01-13T10:10Z');

  const { chef } = await createHiredChef(server, await server.getDocument('bookings', bookingId));

  expect(await listShifts(server, chef)).toMatchObject([{ lateAlertDueAt: Date.parse('2027-01-13T10:25Z') }]);
});
