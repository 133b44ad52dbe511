import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { formatShortName } from '../../../domain/core/text/format-text';
import { getSupportThreadId } from '../../../domain/messages/thread';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import type { DocumentChange } from '../core/trigger';
import { replaceChefNameCopies } from './name-copies';

async function readFullName({ db }: ServerContext, chefId: string): Promise<string | undefined> {
  return (await getCollection(db, 'chefProfiles').doc(chefId).get()).data()?.fullName;
}

/** Copies the profile's current name, and repeats if a concurrent rename changed it meanwhile. */
async function copyCurrentName(context: ServerContext, chefId: string): Promise<void> {
  const fullName = await readFullName(context, chefId);
  if (fullName === undefined) return;
  await replaceChefNameCopies(context, chefId, formatShortName(fullName));
  // Staff see the full name in the support thread.
  await getCollection(context.db, 'threads')
    .doc(getSupportThreadId(chefId))
    .update({ [`participantNames.${chefId}`]: fullName });
  if ((await readFullName(context, chefId)) !== fullName) await copyCurrentName(context, chefId);
}

export async function syncChefName(
  { before, after }: DocumentChange<ChefProfile>,
  context: ServerContext,
): Promise<void> {
  if (before && after && before.fullName !== after.fullName) await copyCurrentName(context, after.id);
}
