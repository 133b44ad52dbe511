import { createChef, createClient, createRecruiter } from '../../factories/accounts';
import { createPostedBooking, expectRefusal } from '../../factories/hiring';
import { createBookingThread, createMessage } from '../../factories/messages';
import { createRatedShift, submitReport } from '../../factories/moderation';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const listExcerptTexts = ({ excerpt }) => excerpt.map(({ text }) => text);

describe('a message', () => {
  let chef, client, thread;
  beforeEach(async () => ({ chef, client, thread } = await createBookingThread(server)));

  const createTarget = async (sender, overrides) => ({
    kind: 'message',
    ...(await createMessage(server, thread.id, sender, overrides)),
  });

  test('is copied with the four before it, and none after it', async () => {
    const targets = [];
    for (const number of [1, 2, 3, 4, 5, 6, 7]) {
      targets.push(await createTarget(client, { text: `Text ${number}`, sentAt: server.now + number }));
    }

    const report = await submitReport(server, chef, targets[5]);

    expect(listExcerptTexts(report)).toEqual(['Text 2', 'Text 3', 'Text 4', 'Text 5', 'Text 6']);
  });

  test('has its sender as the author', async () => {
    const report = await submitReport(server, client, await createTarget(chef));

    expect(report).toMatchObject({ authorId: chef.id, authorName: 'Amara Okafor', reporterId: client.id });
  });

  test('cannot be reported from outside its thread', async () => {
    await expectRefusal(
      submitReport(server, await createChef(server), await createTarget(client)),
      'not_found',
    );
  });

  test('cannot be reported by its sender', async () => {
    await expectRefusal(submitReport(server, chef, await createTarget(chef)), 'not_found');
  });
});

describe('a job', () => {
  test('is copied with its free text', async () => {
    const { booking } = await createPostedBooking(server, {
      duties: 'Grill',
      dressCode: '',
      notes: 'Cash only',
    });

    const report = await submitReport(server, await createChef(server), {
      kind: 'job',
      bookingId: booking.id,
    });

    expect(listExcerptTexts(report).slice(1)).toEqual(['Grill', 'Cash only']);
  });

  test('cannot be reported while it is a draft', async () => {
    const { booking } = await createPostedBooking(server, { status: 'draft' });

    const request = submitReport(server, await createChef(server), { kind: 'job', bookingId: booking.id });

    await expectRefusal(request, 'not_found');
  });
});

describe('a review', () => {
  let chef, client, shift, publicTarget;
  beforeEach(async () => {
    ({ chef, client, shift } = await createRatedShift(server));
    publicTarget = { kind: 'public_review', chefId: chef.id, comment: 'Useless' };
  });

  test('is copied when its chef reports it', async () => {
    const report = await submitReport(server, chef, { kind: 'review', shiftId: shift.id });

    expect(listExcerptTexts(report)).toEqual(['Performance 1, punctuality 1', 'Useless']);
  });

  test('is found by its comment when another client reports it', async () => {
    const report = await submitReport(server, await createClient(server), publicTarget);

    expect(report).toMatchObject({ target: { kind: 'review', shiftId: shift.id }, authorId: client.id });
  });

  test('cannot be reported by another chef', async () => {
    await expectRefusal(submitReport(server, await createChef(server), publicTarget), 'not_found');
  });

  test('cannot be reported by its author', async () => {
    await expectRefusal(submitReport(server, client, publicTarget), 'own_content');
  });
});

describe('a person', () => {
  let client, target;
  beforeEach(async () => {
    client = await createClient(server);
    target = { kind: 'person', userId: (await createChef(server)).id };
    await createRecruiter(server, { id: 'grace' });
  });

  test('is announced to staff once when the request repeats', async () => {
    await submitReport(server, client, target);

    const report = await submitReport(server, client, target);

    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: 'grace',
        title: 'A person was reported',
        body: 'Amara Okafor · Abuse or harassment',
        payload: { screen: 'report', reportId: report.id },
      },
    ]);
  });

  test('cannot be reported for another reason while the first report is open', async () => {
    await submitReport(server, client, target);

    await expectRefusal(submitReport(server, client, target, { reason: 'spam' }), 'already_reported');
  });

  test('needs details when the reason is “other”', async () => {
    await expectRefusal(submitReport(server, client, target, { reason: 'other' }), 'invalid_request');
  });

  test('cannot be reported after their account is deleted', async () => {
    await expectRefusal(
      submitReport(server, client, { kind: 'person', userId: 'deleted' }),
      'author_deleted',
    );
  });
});
