export const commonRefusals = {
  signed_out: 'You’ve been signed out. Sign in again to carry on.',
  forbidden: 'Your account can’t do that.',
  invalid_request: 'Some of those details aren’t right. Check them and try again.',
  not_found: 'We couldn’t find that. It may have been removed.',
  rate_limited: 'You’ve done that too many times in the last hour. Try again later, or call us.',
  deletion_requested: 'You’ve asked us to delete your account. Withdraw that in Settings to carry on.',
  postcode_not_found: 'We couldn’t find that postcode. Check it and try again.',
};
