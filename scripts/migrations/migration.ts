import type { Query, Transaction, UpdateData } from 'firebase-admin/firestore';

import type { ServerContext } from '../../functions/src/core/context';
import { iteratePages } from '../../functions/src/core/firestore';
import { hasFields } from '../../functions/src/core/has-fields';

const DEFAULT_PAGE_SIZE = 50;

export type MigrationContext = Pick<ServerContext, 'db' | 'now'>;

/** A migration derives its result from current data, so it is safe to repeat and to interrupt. */
export interface Migration {
  name: string;
  /** Returns the number of documents that it changed. */
  run: (context: MigrationContext) => Promise<number>;
}

/**
 * Updates each result of `query` whose fields differ from those that `deriveFields` returns, and returns
 * their count. Each document is read again in its own transaction, because the app stays in use meanwhile.
 * The `pageSize` transactions of a page run concurrently.
 */
export async function migrateDocuments<Data extends object>(
  query: Query<Data>,
  deriveFields: (data: Data, transaction: Transaction) => Partial<Data> | Promise<Partial<Data>>,
  { pageSize = DEFAULT_PAGE_SIZE } = {},
): Promise<number> {
  let changedCount = 0;
  for await (const page of iteratePages(query, pageSize)) {
    const results = await Promise.all(
      page.map(({ ref }) =>
        query.firestore.runTransaction(async (transaction) => {
          const data = (await transaction.get(ref)).data();
          if (!data) return false;
          const fields = await deriveFields(data, transaction);
          if (hasFields(data, fields)) return false;
          transaction.update(ref, fields as UpdateData<Data>);
          return true;
        }),
      ),
    );
    changedCount += results.filter(Boolean).length;
  }
  return changedCount;
}
