import { buildApplication } from '../../../dev/builders/applications';
import { logInterviewContract } from '../../../domain/hiring/interview-contracts';
import { createChef, createClientWithVenue, createRecruiter } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let recruiter;
let application;

beforeEach(async () => {
  recruiter = await createRecruiter(server);
  const { venue } = await createClientWithVenue(server);
  const booking = await createBooking(server, venue);
  application = await server.saveDocument(
    'applications',
    buildApplication(booking, await createChef(server)),
  );
});

function logInterview(overrides = {}) {
  return server.invokeCallable(logInterviewContract, recruiter, {
    applicationId: application.id,
    note: 'Five years on grill.',
    date: '2027-01-11',
    time: '07:45',
    isShortlisted: false,
    ...overrides,
  });
}

const getApplication = () => server.getDocument('applications', application.id);

test('stores the note and time for the client', async () => {
  await logInterview();

  expect(await server.getDocument('interviews', application.id)).toMatchObject({
    clientId: application.clientId,
    interviewNote: 'Five years on grill.',
    interviewedAt: Date.parse('2027-01-11T07:45Z'),
  });
});

test('marks the application as interviewed, without the note that the chef must not read', async () => {
  await logInterview();

  expect(await getApplication()).toEqual({ ...application, isInterviewed: true });
});

test('notifies only the client of an interview without a shortlisting', async () => {
  await logInterview();

  expect(await server.listDocuments('notifications')).toMatchObject([
    { userId: application.clientId, title: 'We’ve interviewed Amara O.' },
  ]);
});

test('shortlists the application', async () => {
  await logInterview({ isShortlisted: true });

  expect(await getApplication()).toMatchObject({ status: 'shortlisted' });
});

test('tells the chef about a shortlisting', async () => {
  await logInterview({ isShortlisted: true });

  expect(await server.listDocuments('notifications', { userId: application.chefId })).toMatchObject([
    { title: 'You’ve been shortlisted' },
  ]);
});

test('removes the application from the shortlist', async () => {
  await logInterview({ isShortlisted: true });

  await logInterview({ isShortlisted: false });

  expect(await getApplication()).toMatchObject({ status: 'applied' });
});

test('a repeat sends no second notification', async () => {
  await logInterview();
  server.now += 1000;

  await logInterview();

  expect(await server.listDocuments('notifications')).toHaveLength(1);
});

test('accepts a time five minutes ahead of the server', async () => {
  await expect(logInterview({ time: '08:05' })).resolves.toBeUndefined();
});

test('refuses a time six minutes ahead of the server', async () => {
  await expect(logInterview({ time: '08:06' })).rejects.toMatchObject({ reason: 'interview_in_future' });
});

test('accepts a date 30 days before the application', async () => {
  await expect(logInterview({ date: '2026-12-12' })).resolves.toBeUndefined();
});

test('refuses a date 31 days before the application', async () => {
  await expect(logInterview({ date: '2026-12-11' })).rejects.toMatchObject({
    reason: 'interview_too_long_ago',
  });
});

test('refuses a blank note', async () => {
  await expect(logInterview({ note: '  ' })).rejects.toMatchObject({ reason: 'invalid_request' });
});

test.each(['hired', 'declined', 'withdrawn'])('refuses an application that is %s', async (status) => {
  await server.saveDocument('applications', { ...application, status });

  await expect(logInterview({ isShortlisted: true })).rejects.toMatchObject({
    reason: 'interview_application_closed',
  });
});
