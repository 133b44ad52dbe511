/** Emulator workers share no memory, so the fakes keep their state in these collections. */
export const DEV_MAIL_COLLECTION = 'devMail';
export const DEV_PUSH_COLLECTION = 'devPushes';
export const DEV_PAYMENT_OUTCOME_COLLECTION = 'devPaymentOutcomes';

/** `devMail/{id}`: a message that the test SMTP server received. */
export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}
