import { approveTimesheetsContract } from '../../../domain/shifts/contracts';
import { remindAboutTimesheets } from '../../../functions/src/shifts/remind-about-timesheets';
import { createTimesheet } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Two £128.00 timesheets of one client, with the ids `first` and `second`. */
async function createTimesheets(secondOverrides = {}) {
  const { client } = await createTimesheet(server, { id: 'first' });
  await createTimesheet(server, { id: 'second', clientId: client.id, ...secondOverrides });
  return client;
}

async function listStatuses() {
  return (await server.listDocuments('shifts')).map(({ status }) => status);
}

describe('approving together', () => {
  const timesheets = ['first', 'second'].map((shiftId) => ({ shiftId, grossPence: 12_800 }));
  const approveAll = (client) => server.invokeCallable(approveTimesheetsContract, client, { timesheets });

  test('approves every timesheet', async () => {
    await approveAll(await createTimesheets());

    expect(await listStatuses()).toEqual(['approved', 'approved']);
  });

  test('skips nothing when repeated', async () => {
    const client = await createTimesheets();
    await approveAll(client);

    expect(await approveAll(client)).toEqual({ skippedShiftIds: [] });
  });

  test.each([
    ['was disputed', { status: 'disputed', disputeSource: 'staff' }, 'disputed'],
    ['has another amount', { clockOutAt: Date.parse('2027-01-04T18:30Z') }, 'clocked_out'],
    ['belongs to another client', { clientId: 'other' }, 'clocked_out'],
  ])('skips a timesheet that %s', async (_, overrides, expectedStatus) => {
    const response = await approveAll(await createTimesheets(overrides));

    expect(response).toEqual({ skippedShiftIds: ['second'] });
    expect(await listStatuses()).toEqual(['approved', expectedStatus]);
  });
});

describe('the Monday reminder', () => {
  const runJob = (time) => remindAboutTimesheets({ ...server, now: Date.parse(time) });

  test('is sent once to a client, with the number of waiting timesheets', async () => {
    const client = await createTimesheets();

    await runJob('2027-01-11T08:00Z');
    await runJob('2027-01-11T08:05Z');

    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: client.id, title: '2 timesheets to approve', createdAt: Date.parse('2027-01-11T08:00Z') },
    ]);
  });

  test('is sent again on the next Monday', async () => {
    await createTimesheets();
    await runJob('2027-01-11T08:00Z');

    await runJob('2027-01-18T08:00Z');

    expect(await server.listDocuments('notifications')).toHaveLength(2);
  });

  test.each(['2027-01-11T07:59Z', '2027-01-12T08:00Z'])('is not sent at %s', async (time) => {
    await createTimesheets();

    await runJob(time);

    expect(await server.listDocuments('notifications')).toEqual([]);
  });

  test('is not sent to a client without waiting timesheets', async () => {
    await createTimesheet(server, { status: 'approved' });

    await runJob('2027-01-11T08:00Z');

    expect(await server.listDocuments('notifications')).toEqual([]);
  });
});
