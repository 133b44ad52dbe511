import { scheduledJobs } from '../../functions/src/features';
import { createDevServerContext } from './gateways';

/** Runs every scheduled job once, at the stack's time. The emulator never fires `onSchedule`. */
export async function runScheduledJobs(): Promise<void> {
  for (const { name, handler } of scheduledJobs) {
    await handler(createDevServerContext()).catch((error: unknown) =>
      console.error(`Job ${name} failed`, error),
    );
  }
}
