import { cancelledShiftRatingMigration, shiftReminderMigration } from '../../../scripts/migrations/shifts';
import { loadFormat1 } from '../../support/format-1';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test('gives each scheduled shift of format 1 reminders 15 minutes after its start and end', async () => {
  await loadFormat1(server);

  await shiftReminderMigration.run(server);

  const shifts = await server.listDocuments('shifts', { status: 'scheduled' });
  const delaysMs = shifts.flatMap((shift) => [
    shift.lateAlertDueAt - shift.startsAt,
    shift.clockOutReminderDueAt - shift.endsAt,
  ]);
  expect(new Set(delaysMs)).toEqual(new Set([900_000]));
});

test('removes the rating of a cancelled shift once when repeated', async () => {
  await loadFormat1(server);
  const [{ id: shiftId, chefId }] = await server.listDocuments('shifts', { isRated: true });
  await server.db.doc(`shifts/${shiftId}`).update({ status: 'cancelled' });
  await server.db.doc(`chefProfiles/${chefId}`).update({ ratingCount: 3 });

  await cancelledShiftRatingMigration.run(server);
  await cancelledShiftRatingMigration.run(server);

  expect(await server.getDocument('ratings', shiftId)).toBeUndefined();
  expect(await server.getDocument('chefProfiles', chefId)).toMatchObject({ ratingCount: 2 });
});
