import { randomUUID } from 'node:crypto';

import {
  approveChefContract,
  rejectChefContract,
  resubmitProfileContract,
  updateExperienceContract,
  uploadDocumentContract,
} from '../../../domain/chefs/contracts';
import { describeChangesSinceRejection, pickReviewedProfile } from '../../../domain/chefs/verification';
import { checkRightToWork } from '../../../functions/src/chefs/verification/check-right-to-work';
import { createRecruiter } from '../../factories/accounts';
import { buildPhoto, createPendingChef } from '../../factories/chefs';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const CHEF = { id: 'chef' };
const RECRUITER = { id: 'recruiter' };
const EXPIRES_ON = '2027-03-01';
const REMINDER_AT = Date.parse('2027-02-01T09:00:00Z');
const EXPIRY_AT = Date.parse('2027-03-01T00:00:00Z');

const getProfile = () => server.getDocument('chefProfiles', CHEF.id);
const buildReview = async () => ({ chefId: CHEF.id, reviewed: pickReviewedProfile(await getProfile()) });
const approveChef = async (expiresOn) =>
  server.invokeCallable(approveChefContract, RECRUITER, { ...(await buildReview()), expiresOn });
const resubmitProfile = () => server.invokeCallable(resubmitProfileContract, CHEF);
const replaceDocument = () =>
  server.invokeCallable(uploadDocumentContract, CHEF, {
    kind: 'right_to_work',
    photo: buildPhoto(randomUUID()),
  });

function runCheckAt(instant) {
  server.now = instant;
  return checkRightToWork(server);
}

async function listExpiryNotifications(user) {
  const notifications = await server.listDocuments('notifications', { userId: user.id });
  return notifications.filter(({ id }) => id.startsWith('right-to-work'));
}

beforeEach(() => Promise.all([createPendingChef(server, CHEF), createRecruiter(server, RECRUITER)]));

describe('approval', () => {
  test('stores the expiry date', async () => {
    await approveChef(EXPIRES_ON);

    expect((await getProfile()).rightToWorkExpiresOn).toBe('2027-03-01');
  });

  test('refuses an expiry date of today', async () => {
    await expect(approveChef('2027-01-11')).rejects.toMatchObject({ reason: 'expiry_date_not_in_future' });
  });

  test('refuses a repeat with another expiry date', async () => {
    await approveChef(EXPIRES_ON);

    await expect(approveChef(null)).rejects.toMatchObject({ reason: 'chef_already_reviewed' });
  });

  test('of a new document with no time limit cancels the expiry', async () => {
    await approveChef(EXPIRES_ON);
    await replaceDocument();
    await approveChef(null);

    await runCheckAt(EXPIRY_AT);

    expect(await getProfile()).toMatchObject({ verification: 'verified', rightToWorkExpiresOn: null });
  });
});

describe('with an expiry date', () => {
  beforeEach(() => approveChef(EXPIRES_ON));

  test('sends no reminder more than 28 days before it', async () => {
    await runCheckAt(REMINDER_AT - 1);

    expect(await listExpiryNotifications(CHEF)).toEqual([]);
  });

  test('reminds the chef once, 28 days before it', async () => {
    await runCheckAt(REMINDER_AT);
    await runCheckAt(REMINDER_AT + 1000);

    expect(await listExpiryNotifications(CHEF)).toMatchObject([
      { title: 'Your right to work expires on 1 March 2027', createdAt: REMINDER_AT },
    ]);
  });

  test('tells staff how many held shifts fall after it', async () => {
    const buildInterval = (date) => ({
      bookingId: 'booking',
      date,
      startsAt: Date.parse(date),
      endsAt: Date.parse(date),
    });
    await server.db.doc('chefProfiles/chef').update({
      heldIntervals: { first: buildInterval('2027-03-01'), second: buildInterval('2027-03-02') },
    });

    await runCheckAt(REMINDER_AT);

    expect(await listExpiryNotifications(RECRUITER)).toMatchObject([
      { body: 'They hold 1 shift after that date.', payload: { screen: 'person', userId: 'chef' } },
    ]);
  });

  test('keeps the chef verified until that date', async () => {
    await runCheckAt(EXPIRY_AT - 1);

    expect((await getProfile()).verification).toBe('verified');
  });

  test('ends the verification on that date', async () => {
    await runCheckAt(EXPIRY_AT);

    expect(await getProfile()).toMatchObject({
      verification: 'rejected',
      rejectReason: 'Your right-to-work document expired on 1 March 2027.',
    });
  });

  test('keeps a chef who has sent a new document in the queue', async () => {
    await replaceDocument();

    await runCheckAt(EXPIRY_AT);

    expect((await getProfile()).verification).toBe('pending');
  });

  test('refuses a resubmission of the expired document', async () => {
    await runCheckAt(EXPIRY_AT);

    await expect(resubmitProfile()).rejects.toMatchObject({ reason: 'new_document_required' });
  });

  test('accepts a resubmission with a new document', async () => {
    await runCheckAt(EXPIRY_AT);
    await replaceDocument();

    await resubmitProfile();

    expect((await getProfile()).verification).toBe('pending');
  });
});

describe('a resubmission', () => {
  const rejectChef = async () =>
    server.invokeCallable(rejectChefContract, RECRUITER, { ...(await buildReview()), reason: 'Blurred' });

  test('keeps the earlier reason', async () => {
    await rejectChef();

    await resubmitProfile();

    expect((await getProfile()).rejectedSubmission.reason).toBe('Blurred');
  });

  test('lists what changed', async () => {
    await rejectChef();
    await replaceDocument();
    await server.invokeCallable(updateExperienceContract, CHEF, {
      level: 'cdp',
      cuisines: ['Thai'],
      skills: ['Wok'],
    });

    await resubmitProfile();

    expect(describeChangesSinceRejection(await getProfile())).toEqual([
      'New right-to-work document',
      'Level was sous chef',
    ]);
  });

  test('lists what changed since a rejection in stored format 1', async () => {
    await server.db.doc('chefProfiles/chef').update({ verification: 'rejected', rejectReason: 'Blurred' });
    await replaceDocument();

    await resubmitProfile();

    expect(describeChangesSinceRejection(await getProfile())).toEqual(['New right-to-work document']);
  });

  test('loses the earlier reason on approval', async () => {
    await rejectChef();
    await resubmitProfile();

    await approveChef(null);

    expect((await getProfile()).rejectedSubmission).toBeNull();
  });
});
