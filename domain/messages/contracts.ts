import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { idField } from '../core/fields';

const markSupportDoneSchema = z.object({
  threadId: idField,
  /** The thread's `updatedAt` as the recruiter saw it. */
  seenUpdatedAt: z.int(),
});
export type MarkSupportDoneRequest = z.output<typeof markSupportDoneSchema>;

export const markSupportDoneContract: CallableContract<typeof markSupportDoneSchema, void> = {
  name: 'markSupportDone',
  access: ['recruiter'],
  schema: markSupportDoneSchema,
};
