import type { BankAccount } from '../../../domain/chefs/bank-account';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import {
  approveChefContract,
  completeChefSetupContract,
  rejectChefContract,
  removeCertificateContract,
  resubmitProfileContract,
  updateBankDetailsContract,
  updateExperienceContract,
  updatePersonalDetailsContract,
  uploadDocumentContract,
} from '../../../domain/chefs/contracts';
import type { ModuleCompletion } from '../../../domain/learning/module';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindCreateTrigger, bindWriteTrigger } from '../core/trigger';
import { isCalendarOnlyChange } from '../matching/calendar-change';
import { emailBankChange } from './bank/email-bank-change';
import { updateBankDetails } from './bank/update-bank-details';
import { completeChefSetup } from './complete-chef-setup';
import { refreshPublicChefProfile } from './public-profile';
import { removeCertificate } from './remove-certificate';
import { syncChefName } from './sync-chef-name';
import { updateExperience } from './update-experience';
import { updatePersonalDetails } from './update-personal-details';
import { uploadDocument } from './upload-document';
import { approveChef } from './verification/approve-chef';
import { checkRightToWork } from './verification/check-right-to-work';
import { rejectChef } from './verification/reject-chef';
import { resubmitProfile } from './verification/resubmit-profile';

export const chefsFeature: Feature = {
  callables: [
    bindCallable(completeChefSetupContract, completeChefSetup),
    bindCallable(updatePersonalDetailsContract, updatePersonalDetails),
    bindCallable(updateExperienceContract, updateExperience),
    bindCallable(updateBankDetailsContract, updateBankDetails),
    bindCallable(uploadDocumentContract, uploadDocument),
    bindCallable(removeCertificateContract, removeCertificate),
    bindCallable(resubmitProfileContract, resubmitProfile),
    bindCallable(approveChefContract, approveChef),
    bindCallable(rejectChefContract, rejectChef),
  ],
  triggers: [
    bindWriteTrigger<ChefProfile>('syncChefProfile', 'chefProfiles/{chefId}', async (change, context) => {
      if (isCalendarOnlyChange(change)) return;
      const profile = change.after ?? change.before;
      if (profile) await refreshPublicChefProfile(context, profile.id);
      await syncChefName(change, context);
    }),
    bindWriteTrigger<BankAccount>('emailBankChange', 'bankAccounts/{bankRef}', emailBankChange),
    bindCreateTrigger<ModuleCompletion>('addModuleBadge', 'completions/{completionId}', ({ data }, context) =>
      refreshPublicChefProfile(context, data.chefId),
    ),
  ],
  scheduledJobs: [{ name: 'checkRightToWork', handler: checkRightToWork }],
};
