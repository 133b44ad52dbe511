import type { BusinessRequest } from '../../../domain/accounts/contracts';
import { getSupportThreadId } from '../../../domain/messages/thread';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { savePerson } from './people/save-person';

/** Issued invoices keep the name and address that they were issued with. */
export async function updateBusiness(
  { phone, ...business }: BusinessRequest,
  context: CallerContext,
): Promise<void> {
  const { db, caller } = context;
  const clientReference = getCollection(db, 'clients').doc(caller.id);
  const userReference = getCollection(db, 'users').doc(caller.id);
  await db.runTransaction(async (transaction) => {
    const client = requireData(await transaction.get(clientReference));
    const user = requireData(await transaction.get(userReference));
    transaction.set(clientReference, { ...client, ...business });
    transaction.update(userReference, { phone });
    savePerson(transaction, context, { ...user, phone }, business);
    transaction.update(getCollection(db, 'threads').doc(getSupportThreadId(caller.id)), {
      participantNames: { [caller.id]: business.businessName },
    });
  });
}
