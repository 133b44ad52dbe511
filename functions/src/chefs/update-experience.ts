import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { getLevelRank } from '../../../domain/core/levels';
import type { CallerContext } from '../core/context';
import { listRecruiterIds } from '../notifications/add-notification';
import { readProfile, saveProfileChanges } from './profile-store';

export async function updateExperience(
  experience: Pick<ChefProfile, 'level' | 'cuisines' | 'skills'>,
  context: CallerContext,
): Promise<void> {
  const changes = { ...experience, levelRank: getLevelRank(experience.level) };
  const recruiterIds = await listRecruiterIds(context);
  await context.db.runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, context, context.caller.id);
    saveProfileChanges(transaction, context, profile, changes, recruiterIds);
  });
}
