import type * as z from 'zod';

import type { Role } from '../accounts/user';

/**
 * What the app and the server agree on for one callable. The app sends the schema's input (text as
 * typed), and the handler receives its output.
 */
export interface CallableContract<Schema extends z.ZodType = z.ZodType, Response = unknown> {
  name: string;
  /** The roles that may call it. `public` needs no sign-in. */
  access: readonly Role[] | 'public';
  schema: Schema;
  /** Defaults to 15 seconds in the app and 60 on the server. */
  timeoutSeconds?: number;
  /** Set on requests that fan out or send email. `bindCallable` counts them per user. */
  maxCallsPerHour?: number;
  /** `responseType` is never assigned: it only carries the `Response` type. */
  responseType?: Response;
}
