import { cancelBookingContract } from '../../../domain/hiring/contracts';
import { updateAvailabilityContract } from '../../../domain/matching/availability-contracts';
import { isCalendarOnlyChange } from '../../../functions/src/matching/calendar-change';
import { migrateData } from '../../../scripts/migrations';
import { createChef } from '../../factories/accounts';
import { DAY_OFF } from '../../factories/alerts';
import { createHiredChef, createPostedBooking } from '../../factories/hiring';
import { createClockSteps, createHiredShift } from '../../factories/shifts';
import { loadMigratedFormat1 } from '../../support/format-1';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const { clockIn, clockOut } = createClockSteps(server);

async function listHeldDates(chef) {
  const { heldIntervals } = await server.getDocument('chefProfiles', chef.id);
  return Object.values(heldIntervals)
    .map(({ date }) => date)
    .sort();
}

test('updateAvailability stores the days and the alert preference, without past dates', async () => {
  const chef = await createChef(server);

  await server.invokeCallable(updateAvailabilityContract, chef, {
    availability: { weekdaysOff: [7, 2], datesOff: ['2027-01-10', '2027-01-20'], datesOn: ['2027-01-17'] },
    alertPreference: 'urgent_only',
  });

  expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({
    availability: { weekdaysOff: [2, 7], datesOff: ['2027-01-20'], datesOn: ['2027-01-17'] },
    alertPreference: 'urgent_only',
  });
});

describe('held intervals', () => {
  const TWO_DAYS = { type: 'long_temp', endDate: '2027-01-13' };

  test('a hire adds one for each shift', async () => {
    const { booking } = await createPostedBooking(server, TWO_DAYS);

    const { chef } = await createHiredChef(server, booking);

    expect(await listHeldDates(chef)).toEqual(['2027-01-12', '2027-01-13']);
  });

  test('cancelling the booking removes them', async () => {
    const { client, booking } = await createPostedBooking(server, TWO_DAYS);
    const { chef } = await createHiredChef(server, booking);

    await server.invokeCallable(cancelBookingContract, client, { bookingId: booking.id });

    expect(await listHeldDates(chef)).toEqual([]);
  });

  test('a clock-in keeps the shift’s interval', async () => {
    const { chef, shift } = await createHiredShift(server);

    await clockIn(shift);

    expect(await listHeldDates(chef)).toEqual(['2027-01-12']);
  });

  test('a clock-out removes the shift’s interval', async () => {
    const { chef, shift } = await createHiredShift(server);
    await clockIn(shift);

    await clockOut(shift);

    expect(await listHeldDates(chef)).toEqual([]);
  });

  test('an early clock-out records when the chef’s rest began', async () => {
    const { chef, shift } = await createHiredShift(server);
    await clockIn(shift);

    await clockOut(shift, '2027-01-12T16:00Z');

    expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({
      lastWorkedUntil: Date.parse('2027-01-12T16:00Z'),
    });
  });

  test.each([
    [{ heldIntervals: {} }, true],
    [DAY_OFF, true],
    [{ heldIntervals: {}, shiftsCompleted: 1 }, false],
  ])('a profile write of %j has isCalendarOnlyChange %s', async (changes, expectedResult) => {
    const before = await createChef(server);

    expect(isCalendarOnlyChange({ before, after: { ...before, ...changes } })).toBe(expectedResult);
  });
});

describe('migrating format 1', () => {
  beforeEach(() => loadMigratedFormat1(server));

  test('records exactly the scheduled and clocked-in shifts', async () => {
    const profiles = await server.listDocuments('chefProfiles');
    const shifts = await server.listDocuments('shifts');
    const heldShiftIds = shifts
      .filter(({ status }) => status === 'scheduled' || status === 'clocked_in')
      .map(({ id }) => id);

    expect(heldShiftIds).not.toEqual([]);
    expect(profiles.flatMap(({ heldIntervals = {} }) => Object.keys(heldIntervals)).sort()).toEqual(
      heldShiftIds.sort(),
    );
  });

  test('gives a job alert an expiry 30 days after its creation', async () => {
    const notifications = await server.listDocuments('notifications');
    const alert = notifications.find(({ type }) => type.endsWith('job_alert'));

    expect(alert.retainUntil.toMillis() - alert.createdAt).toBe(2_592_000_000);
  });

  test('schedules the staff notice of an open booking without applicants', async () => {
    const [booking] = await server.listDocuments('bookings', {
      acceptsApplications: true,
      pendingApplicantCount: 0,
    });

    expect(await server.getDocument('unfilledNotices', booking.id)).toMatchObject({
      noApplicantSince: server.now,
      isSent: false,
    });
  });

  test('changes nothing the second time', async () => {
    const changedCounts = [];

    await migrateData(server, (_name, changedCount) => changedCounts.push(changedCount));

    expect(new Set(changedCounts)).toEqual(new Set([0]));
  });
});
