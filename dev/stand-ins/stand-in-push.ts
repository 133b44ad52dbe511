import type { NotificationPayload } from '../../domain/notifications/notification';
import type { PushGateway, PushPermission } from '../../lib/gateways/types';

/** The app's side of the fake push provider. `FakePushGateway` is the server's side. */
export class StandInPush implements PushGateway {
  permission: PushPermission = 'granted';
  /** The permission that `register` sets when `permission` is `undetermined`. */
  promptAnswer: PushPermission = 'granted';
  /** The push that started the app. */
  launchPayload: NotificationPayload | null = null;
  private readonly callbacks = new Set<(payload: NotificationPayload) => void>();

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  register(): Promise<string | null> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return Promise.resolve(this.permission === 'granted' ? 'stand-in-push-token' : null);
  }

  unregister(): Promise<void> {
    return Promise.resolve();
  }

  onReceive(callback: (payload: NotificationPayload) => void): () => void {
    this.callbacks.add(callback);
    if (this.launchPayload) callback(this.launchPayload);
    this.launchPayload = null;
    return () => this.callbacks.delete(callback);
  }

  /** Fires `onReceive`, as a tap on a push does. */
  openPush(payload: NotificationPayload): void {
    for (const callback of this.callbacks) callback(payload);
  }
}
