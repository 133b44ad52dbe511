import {
  completeClientSetupContract,
  completeDeletionContract,
  discardUnfinishedAccountContract,
  getVenueAccessContract,
  grantRecruiterContract,
  removeRecruiterContract,
  removeVenueContract,
  requestDeletionContract,
  restoreUserContract,
  saveVenueContract,
  suspendUserContract,
  updateBusinessContract,
  withdrawDeletionContract,
} from '../../../domain/accounts/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { completeClientSetup } from './complete-client-setup';
import { completeDeletion } from './deletion/complete-deletion';
import { requestDeletion, withdrawDeletion } from './deletion/deletion-request';
import { discardUnfinishedAccount } from './discard-unfinished-account';
import { getVenueAccess } from './get-venue-access';
import { grantRecruiter } from './grant-recruiter';
import { restoreUser, suspendUser } from './people/suspension';
import { removeRecruiter } from './remove-recruiter';
import { removeVenue } from './remove-venue';
import { saveVenue } from './save-venue';
import { updateBusiness } from './update-business';

export const accountsFeature: Feature = {
  callables: [
    bindCallable(completeClientSetupContract, completeClientSetup),
    bindCallable(updateBusinessContract, updateBusiness),
    bindCallable(saveVenueContract, saveVenue),
    bindCallable(removeVenueContract, removeVenue),
    bindCallable(getVenueAccessContract, getVenueAccess),
    bindCallable(grantRecruiterContract, grantRecruiter),
    bindCallable(removeRecruiterContract, removeRecruiter),
    bindCallable(suspendUserContract, suspendUser),
    bindCallable(restoreUserContract, restoreUser),
    bindCallable(discardUnfinishedAccountContract, discardUnfinishedAccount),
    bindCallable(requestDeletionContract, requestDeletion),
    bindCallable(withdrawDeletionContract, withdrawDeletion),
    bindCallable(completeDeletionContract, completeDeletion),
  ],
};
