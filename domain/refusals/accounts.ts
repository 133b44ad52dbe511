export const accountRefusals = {
  venue_pin_unconfirmed: 'Confirm the pin under the postcode first.',
  venue_limit_reached: 'You’ve reached the limit of 50 venues.',
  email_has_account: 'That email already has a chef or client account. Use a different one.',
  last_recruiter: 'The last recruiter can’t be removed. Add another one first.',
  setup_already_completed: 'This account is already set up, so it hasn’t been removed.',
  deletion_not_requested: 'This deletion request has been withdrawn.',
  deletion_has_outstanding_items: 'There are still shifts or payments to settle first.',
};
