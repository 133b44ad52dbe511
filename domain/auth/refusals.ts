export const authRefusals = {
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Ask for a new code.',
  code_resend_too_soon: 'We’ve just sent a code. Wait 30 seconds before asking for another.',
  code_used_recently: 'Your last code has just been used. Wait 30 seconds, then ask for a new one.',
  code_send_limit_reached: 'You’ve asked for too many codes. Try again in an hour.',
  code_delivery_failed: 'We couldn’t send the email. Check the address and try again.',
  sign_in_locked:
    'Too many wrong codes for this email. Use a phone you’ve signed in on before, call us, or try again tomorrow.',
  account_disabled: 'This account has been closed.',
};
