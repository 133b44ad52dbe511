import { accountRefusals } from './accounts';
import { authRefusals } from './auth';
import { bookingRefusals } from './bookings';
import { chefRefusals } from './chefs';
import { commonRefusals } from './common';
import { hiringRefusals } from './hiring';
import { learningRefusals } from './learning';
import { payRefusals } from './pay';
import { shiftRefusals } from './shifts';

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
};

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;
