import { MAX_VENUE_COUNT } from '../core/limits';

export const accountRefusals = {
  account_suspended: 'Your account is suspended. Message our team if you think that’s a mistake.',
  user_already_suspended: 'This account is already suspended, with a different reason.',
  user_not_suspendable: 'This account is being deleted, or has been.',
  venue_access_ended: 'These details are only for an upcoming shift.',
  venue_pin_unconfirmed: 'Confirm the pin under the postcode first.',
  venue_limit_reached: `You’ve reached the limit of ${MAX_VENUE_COUNT} venues. Remove one to add another.`,
  venue_has_bookings: 'This venue has a booking that hasn’t finished. Cancel it or let it finish first.',
  venue_has_drafts: 'A draft booking uses this venue. Delete it or change its venue first.',
  email_has_account: 'That email already has a chef or client account. Use a different one.',
  last_recruiter: 'The last recruiter can’t be removed. Add another one first.',
  setup_already_completed: 'This account is already set up, so it hasn’t been removed.',
  setup_already_saved: 'Your earlier answers were saved, without these changes. You can edit them now.',
  deletion_not_requested: 'This deletion request has been withdrawn.',
  deletion_has_outstanding_items: 'There are still shifts or payments to settle first.',
};
