import type { Callable } from './callable';
import type { ServerContext } from './context';
import type { Trigger } from './trigger';

/** A job that runs every five minutes. It must be safe to run twice. */
interface ScheduledJob {
  name: string;
  handler: (context: ServerContext) => Promise<void>;
}

/** The functions that one feature deploys. */
export interface Feature {
  callables?: Callable[];
  triggers?: Trigger[];
  scheduledJobs?: ScheduledJob[];
}
