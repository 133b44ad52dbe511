/** Every callable and the roles that may call it. `callable-guards.test.ts` fails on any difference. */
export const CALLABLE_ROLES = {
  // accounts
  completeClientSetup: ['client'],
  updateBusiness: ['client'],
  saveVenue: ['client'],
  removeVenue: ['client'],
  getVenueAccess: ['chef'],
  grantRecruiter: ['recruiter'],
  removeRecruiter: ['recruiter'],
  suspendUser: ['recruiter'],
  restoreUser: ['recruiter'],
  discardUnfinishedAccount: ['chef', 'client'],
  requestDeletion: ['chef', 'client'],
  withdrawDeletion: ['chef', 'client'],
  completeDeletion: ['recruiter'],

  // auth
  requestCode: 'public',
  verifyCode: 'public',
  getSignInLock: ['recruiter'],
  clearSignInLock: ['recruiter'],

  // bookings
  postBooking: ['client'],
  saveBookingDraft: ['client'],
  deleteBookingDraft: ['client'],
  editBooking: ['client'],

  // chefs
  completeChefSetup: ['chef'],
  updatePersonalDetails: ['chef'],
  updateExperience: ['chef'],
  updateBankDetails: ['chef'],
  uploadDocument: ['chef'],
  removeCertificate: ['chef'],
  resubmitProfile: ['chef'],
  approveChef: ['recruiter'],
  rejectChef: ['recruiter'],

  // core
  reportAppError: 'public',

  // hiring
  applyToBooking: ['chef'],
  withdrawApplication: ['chef'],
  withdrawFromHire: ['chef'],
  logInterview: ['recruiter'],
  hireApplicant: ['client'],
  declineApplicant: ['client'],
  releaseChef: ['client'],
  cancelBooking: ['client'],
  endBooking: ['client'],
  withdrawFromShift: ['chef'],
  reportNoShow: ['client'],
  contestNoShow: ['chef'],
  findCover: ['client'],
  cancelShift: ['recruiter'],

  // invitations
  inviteChef: ['client', 'recruiter'],
  listEarlierChefs: ['client'],
  listFreeChefs: ['recruiter'],

  // learning
  saveModule: ['recruiter'],
  retireModule: ['recruiter'],

  // matching
  countMatchingChefs: ['client'],
  updateAvailability: ['chef'],
  updateMatchPreferences: ['chef'],

  // messages
  markSupportDone: ['recruiter'],

  // moderation
  blockUser: ['chef', 'client'],
  unblockUser: ['chef', 'client'],
  submitReport: ['chef', 'client'],
  resolveReport: ['recruiter'],

  // notifications
  removePushToken: 'public',

  // pay
  getAgencyTerms: ['chef', 'client', 'recruiter'],
  previewPayRun: ['recruiter'],
  runPayRun: ['recruiter'],
  exportPayroll: ['recruiter'],
  confirmPayroll: ['recruiter'],
  payInvoice: ['client'],
  recordBankTransfer: ['recruiter'],
  reversePayment: ['recruiter'],
  recordPayrollShared: ['recruiter'],
  recordDirectPayment: ['recruiter'],
  sumUnpaidInvoices: ['recruiter'],
  exportInvoice: ['client', 'recruiter'],
  exportStatement: ['chef', 'recruiter'],
  adjustPaidShift: ['recruiter'],
  writeOffAdjustment: ['recruiter'],

  // postcodes
  geocodePostcode: ['chef', 'client'],

  // shifts
  recordClockEvent: ['chef'],
  listClockEvents: ['recruiter'],
  approveTimesheet: ['client', 'recruiter'],
  disputeTimesheet: ['client', 'recruiter'],
  correctShift: ['recruiter'],
  cancelDisputedShift: ['recruiter'],
  reopenShift: ['recruiter'],
  approveTimesheets: ['client'],
  keepPaidHours: ['recruiter'],
  reportRunningLate: ['chef'],
  rateShift: ['client'],
};
