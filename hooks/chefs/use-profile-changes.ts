import {
  completeChefSetupContract,
  removeCertificateContract,
  resubmitProfileContract,
  updateBankDetailsContract,
  updateExperienceContract,
  updatePersonalDetailsContract,
  uploadDocumentContract,
} from '../../domain/chefs/contracts';
import { geocodePostcodeContract } from '../../domain/core/postcode-contracts';
import { useCallable } from '../core/use-callable';

/** On success the session updates and the route guards lead to Jobs. */
export function useCompleteChefSetup() {
  return useCallable(completeChefSetupContract, {
    successMessage: 'Profile sent to our team',
    errorDisplay: 'inline',
  });
}

export function usePostcodeCheck() {
  return useCallable(geocodePostcodeContract, { errorDisplay: 'inline' });
}

export function useUpdatePersonalDetails() {
  return useCallable(updatePersonalDetailsContract, {
    successMessage: 'Details saved',
    errorDisplay: 'inline',
  });
}

export function useUpdateExperience() {
  return useCallable(updateExperienceContract, {
    successMessage: 'Level and skills saved',
    errorDisplay: 'inline',
  });
}

export function useUpdateBankDetails() {
  return useCallable(updateBankDetailsContract, {
    successMessage: 'Bank account saved',
    errorDisplay: 'inline',
  });
}

export function useUploadDocument() {
  return useCallable(uploadDocumentContract, { successMessage: 'Photo uploaded', errorDisplay: 'inline' });
}

export function useRemoveCertificate() {
  return useCallable(removeCertificateContract, {
    successMessage: 'Certificate removed',
    errorDisplay: 'inline',
  });
}

export function useResubmitProfile() {
  return useCallable(resubmitProfileContract, { successMessage: 'Profile sent to our team' });
}
