import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { ServerContext } from './context';

type Params = Record<string, string>;

/** `before` is undefined for a create, and `after` for a delete. */
export interface DocumentChange<Data> {
  before: Data | undefined;
  after: Data | undefined;
  params: Params;
}

/** Triggers run at least once and in any order, and a failure is retried: handlers must be idempotent. */
export interface Trigger {
  name: string;
  createFunction: (getContext: () => ServerContext) => unknown;
}

/** `document` is a path pattern such as `threads/{threadId}/messages/{messageId}`. */
export function bindCreateTrigger<Data>(
  name: string,
  document: string,
  handler: (event: { data: Data; params: Params }, context: ServerContext) => Promise<void>,
): Trigger {
  return {
    name,
    createFunction: (getContext) =>
      onDocumentCreated({ document, retry: true }, async ({ data, params }) => {
        if (data) await handler({ data: data.data() as Data, params }, getContext());
      }),
  };
}

export function bindWriteTrigger<Data>(
  name: string,
  document: string,
  handler: (change: DocumentChange<Data>, context: ServerContext) => Promise<void>,
): Trigger {
  return {
    name,
    createFunction: (getContext) =>
      onDocumentWritten({ document, retry: true }, ({ data, params }) => {
        const before = data?.before.data() as Data | undefined;
        const after = data?.after.data() as Data | undefined;
        return handler({ before, after, params }, getContext());
      }),
  };
}
