import type { NotificationPayload } from '../domain/notifications/notification';
import type { PushGateway, PushResult } from '../functions/src/gateways/types';

export interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  data: NotificationPayload;
}

/** Records each send in memory, and passes it to `onSend` for a reader in another process. */
export class FakePushGateway implements PushGateway {
  readonly sentPushes: RecordedPush[] = [];

  constructor(private readonly onSend?: (push: RecordedPush) => Promise<unknown>) {}

  async send(userId: string, title: string, body: string, data: NotificationPayload): Promise<PushResult> {
    const push = { userId, title, body, data };
    this.sentPushes.push(push);
    await this.onSend?.(push);
    return 'sent';
  }
}
