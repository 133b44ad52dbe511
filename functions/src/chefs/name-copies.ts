import { writeInPages } from '../core/batch-writes';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** Sets the chef's display name on every application, shift and thread of theirs. It is safe to repeat. */
export async function replaceChefNameCopies(
  { db }: Pick<ServerContext, 'db'>,
  chefId: string,
  chefName: string,
): Promise<void> {
  const applications = getCollection(db, 'applications').where('chefId', '==', chefId);
  const shifts = getCollection(db, 'shifts').where('chefId', '==', chefId);
  const threads = getCollection(db, 'threads').where('participantIds', 'array-contains', chefId);
  await Promise.all([
    writeInPages(applications, (batch, { ref }) => batch.update(ref, { chefName })),
    writeInPages(shifts, (batch, { ref }) => batch.update(ref, { chefName })),
    writeInPages(threads, (batch, { ref }) =>
      batch.update(ref, { [`participantNames.${chefId}`]: chefName }),
    ),
  ]);
}
