import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { idField, uuidField } from '../core/fields';

const removePushTokenSchema = z.object({ userId: idField, deviceId: uuidField });
export type RemovePushTokenRequest = z.output<typeof removePushTokenSchema>;

/** It is public, because the phone calls it after sign-out. Only that phone knows its random `deviceId`. */
export const removePushTokenContract: CallableContract<typeof removePushTokenSchema, void> = {
  name: 'removePushToken',
  access: 'public',
  schema: removePushTokenSchema,
};
