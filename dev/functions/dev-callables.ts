import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { DEV_MAIL_COLLECTION, DEV_PAYMENT_OUTCOME_COLLECTION, type ReceivedMail } from '../dev-collections';
import type { PaymentOutcome } from '../FakePaymentGateway';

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
    setDevPaymentOutcome: onCall<{ invoiceId: string; outcome: PaymentOutcome }>(async ({ data }) => {
      await getFirestore()
        .collection(DEV_PAYMENT_OUTCOME_COLLECTION)
        .doc(data.invoiceId)
        .set({ outcome: data.outcome });
    }),
  };
}
