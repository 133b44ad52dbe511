import { screen } from '@testing-library/react-native';

import { createHiredShift, createShiftStartingIn, createTimesheet } from '../../factories/shifts';
import { waitForShift } from '../../support/shift-steps';
import { press, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();
const renderShift = ({ chef, shift }) => renderApp({ user: chef, path: `/chef/shift/${shift.id}` });

test('an upcoming shift shows its gross pay, holiday pay and duties', async () => {
  await renderShift(await createHiredShift(server));

  expect(await screen.findByText('Grill section. Dinner for about 90 covers.')).toBeOnTheScreen();
  expect(screen.getByText(/^£128.00 gross \+ £15.45 holiday pay/)).toBeOnTheScreen();
});

test('a chef reports a delay of 20 minutes', async () => {
  const hire = await createShiftStartingIn(server, 60);
  await renderShift(hire);

  await press('Running late');
  await press('20 minutes · by 09:20');

  await waitForShift(server, hire.shift, { runningLateMins: 20 });
  expect(await screen.findByText('The venue expects you by 09:20.')).toBeOnTheScreen();
});

test('the reply to a dispute opens the support thread with the shift attached', async () => {
  const hire = await createTimesheet(server, {
    status: 'disputed',
    disputeSource: 'client',
    disputeNote: 'Left',
  });
  await renderShift(hire);

  await press('Reply to Hotpass');

  expect(screen).toHavePathnameWithParams(`/thread/support_${hire.chef.id}?shiftId=${hire.shift.id}`);
});

test('a shift is marked In pay run until its statement is paid', async () => {
  const { chef, shift } = await createTimesheet(server, {
    status: 'paid',
    payRunId: 'run',
    statementId: 'sent',
  });
  await server.saveDocument('shifts', { ...shift, id: 'earlier', statementId: 'paid' });
  for (const status of ['sent', 'paid'])
    await server.saveDocument('payStatements', { id: status, chefId: chef.id, status });

  await renderApp({ user: chef, path: '/chef/shifts?period=past' });

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  expect(screen.getByText('In pay run')).toBeOnTheScreen();
});

test.each([
  ['beyond the offline window', { booking: { startDate: '2027-02-10' } }, '8–14 February'],
  ['that is cancelled', { shift: { status: 'cancelled' } }, 'Cancelled'],
])('Upcoming lists a shift %s', async (_, overrides, expectedText) => {
  const { chef } = await createHiredShift(server, overrides);

  await renderApp({ user: chef, path: '/chef/shifts?period=upcoming' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
