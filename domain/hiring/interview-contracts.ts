import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { createRequiredTextField, dateField, idField, timeField } from '../core/fields';

export const logInterviewSchema = z.object({
  applicationId: idField,
  note: createRequiredTextField('a note for the client'),
  date: dateField,
  time: timeField,
  isShortlisted: z.boolean(),
});

export type LogInterviewRequest = z.output<typeof logInterviewSchema>;

export const logInterviewContract: CallableContract<typeof logInterviewSchema, void> = {
  name: 'logInterview',
  access: ['recruiter'],
  schema: logInterviewSchema,
};
