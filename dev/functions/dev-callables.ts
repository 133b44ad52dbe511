import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { DEV_MAIL_COLLECTION, DEV_PAYMENT_OUTCOME_COLLECTION, type ReceivedMail } from '../dev-collections';
import type { PaymentOutcome } from '../FakePaymentGateway';
import { getClockOffset, getDevTime, setDevTime } from './dev-time';
import { runScheduledJobs } from './scheduled-jobs';

/** Callables for the dev panel and the stand-in card form. Call it after `setGlobalOptions`. */
export function createDevCallables() {
  return {
    getLatestDevMail: onCall(async () => {
      const mails = await getFirestore()
        .collection(DEV_MAIL_COLLECTION)
        .orderBy('receivedAt', 'desc')
        .limit(1)
        .get();
      return (mails.docs[0]?.data() as ReceivedMail | undefined) ?? null;
    }),
    getDevClockOffset: onCall(getClockOffset),
    advanceDevClock: onCall<{ instant: number }>(async ({ data }) => {
      setDevTime(Math.max(data.instant, getDevTime()));
      await runScheduledJobs();
    }),
    setDevPaymentOutcome: onCall<{ invoiceId: string; outcome: PaymentOutcome }>(async ({ data }) => {
      await getFirestore()
        .collection(DEV_PAYMENT_OUTCOME_COLLECTION)
        .doc(data.invoiceId)
        .set({ outcome: data.outcome });
    }),
  };
}
