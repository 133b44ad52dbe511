import { screen, waitFor } from '@testing-library/react-native';

import { buildChefProfile } from '../../../dev/builders/accounts';
import { buildApplication } from '../../../dev/builders/applications';
import { addDays } from '../../../domain/core/calendar';
import { getLondonDate } from '../../../domain/core/london-time';
import { closeVacancy } from '../../../functions/src/hiring/suspension';
import { createChef, createClientWithVenue, createRecruiter } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import {
  createHire,
  createHiredChef,
  findCover,
  THREE_DAY_TERMS,
  updateDocument,
  withdrawFromHire,
  withdrawFromShift,
} from '../../factories/hiring';
import { press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();
let client;
let venue;

beforeEach(async () => {
  ({ client, venue } = await createClientWithVenue(server));
});

describe('client', () => {
  test('posts a first booking from the empty state and sees its detail', async () => {
    await renderApp({ user: client });
    await screen.findByText('No bookings – post your first one');
    await press('Post a booking');
    await press('Sous', 'radio');
    await typeText('Hourly rate', '19,50');

    await press('Post booking');

    expect(await screen.findByText('0 of 1 hired')).toBeOnTheScreen();
    expect(await server.listDocuments('bookings')).toMatchObject([
      { status: 'open', level: 'sous', ratePence: 1950 },
    ]);
  });

  test('sees how many chefs match at the typed rate and above it', async () => {
    const minRatesPence = [1800, 1900, 2000].flatMap((ratePence) => Array(5).fill(ratePence));
    for (const minRatePence of minRatesPence)
      await server.saveDocument('chefProfiles', buildChefProfile({ minRatePence }));
    await renderApp({ user: client, path: '/client/booking/new' });

    await typeText('Hourly rate', '18');

    expect(await screen.findByText('About 5 chefs match and are free')).toBeOnTheScreen();
    expect(screen.getByText('About 10 at £19.00 · about 15 at £20.00')).toBeOnTheScreen();
  });

  test('is warned of a rate under the National Living Wage', async () => {
    await renderApp({ user: client, path: '/client/booking/new' });

    await typeText('Hourly rate', '12.70');

    expect(await screen.findByText('Under the legal minimum for workers aged 21 and over')).toBeOnTheScreen();
  });

  test('sees the booking’s agency fee in its estimate', async () => {
    const { id } = await createBooking(server, venue);
    await server.saveDocument('bookingFees', { id, clientId: client.id, feeBasisPoints: 1500 });
    await renderApp({ user: client, path: `/client/booking/${id}` });

    await press(/£197\.96 with VAT/);

    expect(screen.getByText('£21.52')).toBeOnTheScreen();
  });

  test('sees an estimate of only the shifts that have not ended', async () => {
    const schedule = { type: 'long_temp', startDate: '2027-01-09', endDate: '2027-01-12' };
    const { id } = await createBooking(server, venue, schedule);

    await renderApp({ user: client, path: `/client/booking/${id}` });

    expect(await screen.findByText('Estimate for the 2 shifts left')).toBeOnTheScreen();
    expect(screen.getByText('£344.28 with VAT')).toBeOnTheScreen();
  });

  test('sees an estimate without a shift that was cancelled while they were suspended', async () => {
    const hire = await createHire(server, THREE_DAY_TERMS);
    const suspension = { reason: 'Unpaid', suspendedAt: 1 };
    await updateDocument(server, 'users', hire.client.id, { suspension });
    await withdrawFromShift(server, hire.shifts[1]);
    await updateDocument(server, 'users', hire.client.id, { suspension: null });

    await renderApp({ user: hire.client, path: `/client/booking/${hire.booking.id}` });

    expect(await screen.findByText('£344.28 with VAT')).toBeOnTheScreen();
  });

  test('sees an estimate with each shift of the remaining chef, after a covered chef’s vacancy closes', async () => {
    const hire = await createHire(server, { ...THREE_DAY_TERMS, endDate: '2027-01-18', chefsNeeded: 2 });
    await createHiredChef(server, hire.booking);
    await withdrawFromShift(server, hire.shifts.at(-1));
    await findCover(server, hire.shifts.at(-1));
    await withdrawFromHire(server, hire);
    await closeVacancy(server, hire.booking.id);

    await renderApp({ user: hire.client, path: `/client/booking/${hire.booking.id}` });
    await screen.findByText(/^Cover for/);
    await press(/with VAT/);

    expect(await screen.findByText('1 chef × 56 hours')).toBeOnTheScreen();
  });

  test('loses the estimate when staff remove the job', async () => {
    const booking = await createBooking(server, venue, { hiredCount: 1, status: 'filled' });
    await renderApp({ user: client, path: `/client/booking/${booking.id}` });
    await screen.findByText('Estimate for 1 chef');

    await server.saveDocument('bookings', { ...booking, isRemoved: true });

    await waitFor(() => expect(screen.queryByText('Estimate for 1 chef')).not.toBeOnTheScreen());
  });

  test('cannot post offline', async () => {
    const gateways = await renderApp({ user: client, path: '/client/booking/new' });
    await screen.findByLabelText('Hourly rate');

    await setOnline(gateways, false);

    expect(screen.getByRole('button', { name: 'Can’t post offline' })).toBeDisabled();
  });

  test('edits a draft and sees the change in the list', async () => {
    await createBooking(server, venue, { status: 'draft' });
    await renderApp({ user: client });
    await press('Drafts · 1', 'tab');
    await press(/The Copper Larder/);
    await typeText('Hourly rate', '21');

    await press('Save draft');

    expect(await screen.findByText('£21.00')).toBeOnTheScreen();
  });

  test('deletes an edited draft and returns to the list', async () => {
    await createBooking(server, venue, { status: 'draft' });
    await renderApp({ user: client });
    await press('Drafts · 1', 'tab');
    await press(/The Copper Larder/);
    await typeText('Hourly rate', '21');

    await press('Delete draft');
    await press('Delete');

    expect(await screen.findByText('No bookings – post your first one')).toBeOnTheScreen();
  });

  describe('going back from an edited form', () => {
    beforeEach(async () => {
      await renderApp({ user: client });
      await press('New booking');
      await typeText('Duties', 'Grill');
      await press('Back');
      await press('Keep editing');
    });

    test('keeps the text after Keep editing', async () => {
      expect(await screen.findByLabelText('Duties')).toHaveDisplayValue('Grill');
    });

    test('asks again, and leaves after Discard', async () => {
      await press('Back');
      await press('Discard');

      expect(await screen.findByRole('button', { name: 'New booking' })).toBeOnTheScreen();
    });
  });

  test('is asked for a venue when booking again at a removed one', async () => {
    const booking = await createBooking(server, { ...venue, id: 'removed' }, { status: 'completed' });
    await renderApp({ user: client, path: `/client/booking/new?repeatId=${booking.id}` });

    await press('Post booking');

    expect(await screen.findByText('Check the venue.')).toBeOnTheScreen();
  });

  test('raises the rate of a posted booking', async () => {
    const booking = await createBooking(server, venue);
    await renderApp({ user: client, path: `/client/booking/${booking.id}` });
    await press('Manage booking');
    await press(/^Edit booking/);
    await typeText('Hourly rate', '17');

    await press('Save changes');
    await press('Raise the rate');

    expect(await screen.findByText(/£17\.00\/h$/)).toBeOnTheScreen();
  });

  test('is shown the new cost before a rate rise', async () => {
    const terms = { shiftStart: '09:00', shiftEnd: '17:30', breakMins: 30, ratePence: 1500 };
    const booking = await createBooking(server, venue, terms);
    await renderApp({ user: client, path: `/client/booking/edit/${booking.id}` });
    await typeText('Hourly rate', '165');

    await press('Save changes');

    expect(await screen.findByText(/from £161\.38 to £1,775\.18 with VAT/)).toBeOnTheScreen();
  });

  test('posts urgent cover on the last booking’s terms in three taps', async () => {
    await createBooking(server, venue, { status: 'completed', ratePence: 2100, duties: 'Grill' });
    await renderApp({ user: client });

    await press('New booking');
    await press('Urgent', 'switch');
    await press('Post booking');

    await screen.findByText('Booking posted');
    expect(await server.listDocuments('bookings', { status: 'open' })).toMatchObject([
      { urgent: true, ratePence: 2100, duties: 'Grill' },
    ]);
  });

  test('saves a draft without a rate', async () => {
    await renderApp({ user: client });
    await press('New booking');

    await press('Save draft');

    await press('Drafts · 1', 'tab');
    expect(await screen.findByText('no rate yet')).toBeOnTheScreen();
  });

  test('is taken to the first booking when a changed repeat follows a lost response', async () => {
    const draft = await createBooking(server, venue, { status: 'draft', ratePence: 1800 });
    await renderApp({ user: client, path: `/client/booking/new?draftId=${draft.id}` });
    await typeText('Hourly rate', '25');
    await server.saveDocument('bookings', { ...draft, status: 'open', acceptsApplications: true });

    await press('Post booking');

    await screen.findByText('This booking had already been posted, without your latest changes.');
    await waitFor(() => expect(screen).toHavePathname(`/client/booking/${draft.id}`));
  });

  test('books again with the terms of an expired booking', async () => {
    const terms = { level: 'head', ratePence: 2400, duties: 'Run the pass' };
    const startDate = addDays(getLondonDate(server.now), -3);
    const booking = await createBooking(server, venue, {
      ...terms,
      startDate,
      status: 'cancelled',
      closeReason: 'expired',
    });
    await renderApp({ user: client, path: `/client/booking/${booking.id}` });
    await press('Book again');

    await press('Post booking');

    await waitFor(async () =>
      expect(await server.listDocuments('bookings', { status: 'open' })).toMatchObject([terms]),
    );
  });
});

describe('recruiter', () => {
  async function createApplicant(fullName, { leadDayCount, urgent = false }) {
    const startDate = addDays(getLondonDate(server.now), leadDayCount);
    // A permanent role stays open at any hour of its start date.
    const booking = await createBooking(server, venue, { type: 'perm', startDate, urgent });
    return server.saveDocument(
      'applications',
      buildApplication(booking, await createChef(server, { fullName })),
    );
  }

  test('sees applicants for urgent bookings first, then same-day ones', async () => {
    await createApplicant('Ann Later', { leadDayCount: 3 });
    await createApplicant('Ann Today', { leadDayCount: 0 });
    await createApplicant('Ann Urgent', { leadDayCount: 5, urgent: true });

    await renderApp({ user: await createRecruiter(server), path: '/staff/interviews' });

    const names = await screen.findAllByText(/^Ann /);
    expect(names.map(({ props }) => props.children)).toEqual(['Ann U.', 'Ann T.', 'Ann L.']);
  });

  test('logs an interview, which moves the applicant out of the list to call', async () => {
    const application = await createApplicant('Ann Lee', { leadDayCount: 1 });
    await renderApp({ user: await createRecruiter(server), path: '/staff/interviews' });
    await press(/Ann L\./);
    await screen.findByRole('button', { name: 'Call 07700 900123' });
    await typeText('Interview note', 'Five years on grill.');
    await press('Shortlist', 'switch');

    await press('Save interview');

    expect(await screen.findByText('Nobody to call')).toBeOnTheScreen();
    expect(await server.getDocument('applications', application.id)).toMatchObject({ status: 'shortlisted' });
  });

  test('keeps an unsaved note on screen when the chef is hired meanwhile', async () => {
    const application = await createApplicant('Ann Lee', { leadDayCount: 1 });
    await renderApp({ user: await createRecruiter(server), path: `/staff/interview/${application.id}` });
    await typeText('Interview note', 'Five years on grill.');

    await server.saveDocument('applications', { ...application, status: 'hired' });

    await screen.findByText('This chef has been hired');
    expect(screen.getByText('Five years on grill.')).toBeOnTheScreen();
  });
});
