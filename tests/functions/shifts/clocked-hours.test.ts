import { calculateHolidayPayPence } from '../../../domain/pay/pay';
import { createBooking, createShift } from '../../factories/bookings';
import { createClockSteps, createHiredShift } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const { getShift, clockIn, clockOut } = createClockSteps(server);

describe('hours', () => {
  test.each([
    ['2027-01-12T17:37:00Z', 8],
    ['2027-01-12T17:37:59Z', 8],
    ['2027-01-12T17:38:00Z', 8.25],
    ['2027-01-12T09:20:00Z', 0],
  ])('from 09:00 to %s are %d', async (time, hours) => {
    const { shift } = await createHiredShift(server);
    await clockIn(shift);

    await clockOut(shift, time);

    expect(await getShift(shift)).toMatchObject({ status: 'clocked_out', hours });
  });

  test('use the displayed minutes and keep the stored instants', async () => {
    const { shift } = await createHiredShift(server);
    await clockIn(shift, '2027-01-12T09:00:49Z');

    await clockOut(shift, '2027-01-12T17:38:03Z');

    expect(await getShift(shift)).toMatchObject({
      hours: 8.25,
      clockInAt: Date.parse('2027-01-12T09:00:49Z'),
    });
  });

  test.each([
    ['2027-03-27', '2027-03-27T22:00Z', '2027-03-28T05:00Z', 6.5],
    ['2027-10-30', '2027-10-30T21:00Z', '2027-10-31T06:00Z', 8.5],
  ])('from 22:00 to 06:00 across the clock change after %s', async (startDate, inTime, outTime, hours) => {
    const { shift } = await createHiredShift(server, {
      booking: { startDate, shiftStart: '22:00', shiftEnd: '06:00', endsNextDay: true },
    });
    await clockIn(shift, inTime);

    await clockOut(shift, outTime);

    expect(await getShift(shift)).toMatchObject({ hours });
  });

  test('of an overnight shift span midnight', async () => {
    const { shift } = await createHiredShift(server, {
      booking: {
        startDate: '2027-01-16',
        shiftStart: '17:00',
        shiftEnd: '01:00',
        endsNextDay: true,
        ratePence: 1800,
      },
    });
    await clockIn(shift, '2027-01-16T17:00Z');

    await clockOut(shift, '2027-01-17T01:00Z');

    const { hours, grossPence } = await getShift(shift);
    expect([hours, grossPence, calculateHolidayPayPence(grossPence)]).toEqual([7.5, 13_500, 1629]);
  });

  test('go to the overnight shift and not to the next day’s', async () => {
    const { chef, venue, shift } = await createHiredShift(server, {
      booking: { startDate: '2027-01-16', shiftStart: '18:00', shiftEnd: '02:00', endsNextDay: true },
    });
    const sundayBooking = await createBooking(server, venue, {
      startDate: '2027-01-17',
      shiftStart: '14:00',
      shiftEnd: '20:00',
    });
    const sundayShift = await createShift(server, sundayBooking, chef);
    await clockIn(shift, '2027-01-16T18:00Z');

    await clockOut(shift, '2027-01-17T02:10Z');

    expect(await getShift(shift)).toMatchObject({ hours: 7.75 });
    expect(await getShift(sundayShift)).toMatchObject({ status: 'scheduled' });
  });
});
