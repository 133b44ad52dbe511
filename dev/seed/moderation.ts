import type { ServerContext } from '../../functions/src/core/context';
import { getCollection, requireData } from '../../functions/src/core/firestore';
import { submitReport } from '../../functions/src/moderation/submit-report';

export async function seedModeration(context: ServerContext): Promise<void> {
  const caller = requireData(await getCollection(context.db, 'users').doc('priya').get());
  await submitReport({ target: { kind: 'person', userId: 'tomasz' }, reason: 'other', details: 'He keeps asking my team for cash work on the side.' }, { ...context, caller });
}
