import { screen } from '@testing-library/react-native';

import { createHiredShift } from '../../factories/shifts';
import { clockOut, waitForShift } from '../../support/shift-steps';
import { press, setUpTestApp } from '../../support/test-app';

const { server, renderApp, setTime } = setUpTestApp();

const NIGHT_SHIFT = { shiftStart: '23:55', shiftEnd: '06:25', endsNextDay: true };

test.each([
  {
    name: 'midnight',
    startDate: '2027-01-11',
    startsAt: '2027-01-11T23:55Z',
    endsAt: '2027-01-12T06:25Z',
    hours: 6,
  },
  {
    name: 'the spring clock change',
    startDate: '2027-03-27',
    startsAt: '2027-03-27T23:55Z',
    endsAt: '2027-03-28T05:25Z',
    hours: 5,
  },
  {
    name: 'the autumn clock change',
    startDate: '2027-10-30',
    startsAt: '2027-10-30T22:55Z',
    endsAt: '2027-10-31T06:25Z',
    hours: 7,
  },
])(
  'a shift from 23:55 to 06:25 across $name is $hours hours',
  async ({ startDate, startsAt, endsAt, hours }) => {
    setTime(Date.parse(startsAt));
    const { chef, shift } = await createHiredShift(server, { booking: { startDate, ...NIGHT_SHIFT } });
    await renderApp({ user: chef, path: '/chef/shifts' });
    await press('Clock in');
    await waitForShift(server, shift, { status: 'clocked_in' });
    setTime(Date.parse(endsAt));
    await renderApp({ user: chef, path: `/chef/shift/${shift.id}` });

    await clockOut();

    await waitForShift(server, shift, { status: 'clocked_out', hours, flags: [] });
    expect(await screen.findByText(new RegExp(`^23:5\\d–06:2\\d · ${hours}\\.00 h$`))).toBeOnTheScreen();
  },
);
