import { accountRefusals } from '../accounts/refusals';
import { authRefusals } from '../auth/refusals';
import { bookingRefusals } from '../bookings/refusals';
import { chefRefusals } from '../chefs/refusals';
import { hiringRefusals } from '../hiring/refusals';
import { learningRefusals } from '../learning/refusals';
import { messageRefusals } from '../messages/refusals';
import { moderationRefusals } from '../moderation/refusals';
import { payRefusals } from '../pay/refusals';
import { shiftRefusals } from '../shifts/refusals';
import { commonRefusals } from './common-refusals';

/** The user text for each stable reason code that a callable can refuse with. */
export const REFUSAL_MESSAGES = {
  ...commonRefusals,
  ...authRefusals,
  ...accountRefusals,
  ...chefRefusals,
  ...bookingRefusals,
  ...hiringRefusals,
  ...shiftRefusals,
  ...payRefusals,
  ...learningRefusals,
  ...messageRefusals,
  ...moderationRefusals,
};

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;
