import { screen } from '@testing-library/react-native';

import { createChef } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import {
  createApplicant,
  createHiredChef,
  createPostedBooking,
  releaseChef,
  updateDocument,
} from '../../factories/hiring';
import { press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp({ hasTriggers: true });

describe('a chef', () => {
  test('is warned on a job that overlaps a held shift', async () => {
    const { venue, booking } = await createPostedBooking(server);
    const { chef } = await createHiredChef(server, booking);
    const overlappingBooking = await createBooking(server, venue);

    await renderApp({ user: chef, path: `/chef/job/${overlappingBooking.id}` });

    expect(await screen.findByText('Clashes with your shift')).toBeOnTheScreen();
  });

  test('sees the application’s status in place of Apply after applying', async () => {
    const { booking } = await createPostedBooking(server);
    await renderApp({ user: await createChef(server), path: `/chef/job/${booking.id}` });

    await press('Apply');

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
  });

  test('sees in the feed which job they have applied for', async () => {
    const { booking } = await createPostedBooking(server);
    const { chef } = await createApplicant(server, booking);

    await renderApp({ user: chef, path: '/chef/jobs' });

    await screen.findByText('Applied');
  });

  test('cannot apply offline', async () => {
    const { booking } = await createPostedBooking(server);
    const gateways = await renderApp({ user: await createChef(server), path: `/chef/job/${booking.id}` });
    await screen.findByRole('button', { name: 'Apply' });

    await setOnline(gateways, false);

    expect(screen.getByRole('button', { name: 'Go online to apply' })).toBeDisabled();
  });

  test('withdraws an application from the list', async () => {
    const { booking } = await createPostedBooking(server);
    const { chef } = await createApplicant(server, booking);
    await renderApp({ user: chef, path: '/chef/applications' });

    await press('Withdraw from The Copper Larder');
    await press('Withdraw application');

    expect(await screen.findByText('You withdrew from this job')).toBeOnTheScreen();
  });

  test('withdraws from a hire with a reason', async () => {
    const { booking } = await createPostedBooking(server);
    const { chef } = await createHiredChef(server, booking);
    await renderApp({ user: chef, path: '/chef/applications' });

    await press('Withdraw from The Copper Larder');
    await typeText('Reason', 'I’m unwell');
    await press('Withdraw from job');

    expect(await screen.findByText('You withdrew from this job')).toBeOnTheScreen();
  });
});

test('an earlier applicant reads that a filled job has reopened', async () => {
  const { client, booking } = await createPostedBooking(server);
  const { chef } = await createApplicant(server, booking);
  await releaseChef(server, { client, ...(await createHiredChef(server, booking)) });

  await renderApp({ user: chef, path: '/chef/applications' });

  expect(await screen.findByText('Open again')).toBeOnTheScreen();
});

describe('a client', () => {
  const renderBooking = ({ client, booking }) =>
    renderApp({ user: client, path: `/client/booking/${booking.id}` });

  test('sees an applicant arrive live', async () => {
    const posted = await createPostedBooking(server);
    await renderBooking(posted);
    await screen.findByText('Waiting for applicants');

    await createApplicant(server, posted.booking, { shiftsCompleted: 41 });

    expect(await screen.findByText('Sous chef · 5 km · 41 shifts')).toBeOnTheScreen();
  });

  test('sees the shortlist and the interview note', async () => {
    const posted = await createPostedBooking(server);
    const { chef, applicationId } = await createApplicant(server, posted.booking);
    await updateDocument(server, 'applications', applicationId, {
      status: 'shortlisted',
      isInterviewed: true,
    });
    await server.saveDocument('interviews', {
      id: applicationId,
      bookingId: posted.booking.id,
      chefId: chef.id,
      clientId: posted.client.id,
      interviewNote: 'Five years on grill.',
      interviewedAt: server.now,
    });

    await renderBooking(posted);

    expect(await screen.findByText('Five years on grill.')).toBeOnTheScreen();
    expect(screen.getByText('Shortlisted')).toBeOnTheScreen();
  });

  test('sees how often an applicant has worked for them', async () => {
    const posted = await createPostedBooking(server);
    await createApplicant(server, posted.booking, { shiftCountsByClient: { [posted.client.id]: 6 } });

    await renderBooking(posted);

    expect(await screen.findByText('Worked for you 6 times')).toBeOnTheScreen();
  });

  test('is not offered Hire once an applicant loses verification', async () => {
    const posted = await createPostedBooking(server);
    const { chef } = await createApplicant(server, posted.booking);
    await renderBooking(posted);
    await screen.findByRole('button', { name: 'Hire Amara O.' });

    await updateDocument(server, 'chefProfiles', chef.id, { verification: 'pending' });

    await screen.findByText('Not available to hire at the moment');
    expect(screen.queryByRole('button', { name: 'Hire Amara O.' })).not.toBeOnTheScreen();
  });

  test('is offered no link to a hired chef whose account is deleted', async () => {
    const posted = await createPostedBooking(server);
    const { applicationId } = await createHiredChef(server, posted.booking);
    await updateDocument(server, 'applications', applicationId, { chefName: 'Former chef' });

    await renderBooking(posted);

    await screen.findByText('Their account has been deleted');
    expect(screen.queryByRole('button', { name: /Former chef/ })).not.toBeOnTheScreen();
  });

  test('declines an applicant', async () => {
    const posted = await createPostedBooking(server);
    await createApplicant(server, posted.booking);
    await renderBooking(posted);

    await press('Decline Amara O.');
    await press('Decline applicant');

    expect(await screen.findByText('Waiting for applicants')).toBeOnTheScreen();
  });

  test('cannot hire offline', async () => {
    const posted = await createPostedBooking(server);
    await createApplicant(server, posted.booking);
    const gateways = await renderBooking(posted);
    await screen.findByRole('button', { name: 'Hire Amara O.' });

    await setOnline(gateways, false);

    expect(screen.getByRole('button', { name: 'Go online to hire' })).toBeDisabled();
  });

  test('releases a hired chef', async () => {
    const posted = await createPostedBooking(server);
    await createHiredChef(server, posted.booking);
    await renderBooking(posted);

    await press(/^Amara O\./);
    await press(/^Release from booking/);
    await typeText('Reason', 'Covers are down');
    await press('Release chef');

    expect(await screen.findByText('0 of 1 hired')).toBeOnTheScreen();
  });
});
