import { createEmulatorAdminApp } from '../admin-app';
import type { ReceivedMail } from '../dev-collections';
import { getPortOffset, PORT_OFFSET_STEP } from '../environment';
import { startEmulators } from './emulators';
import { startSmtpServer } from './smtp-server';

/** Moves this process and its children to their own ports, so that they can run beside `npm run dev`. */
export function switchToIsolatedPorts(): void {
  process.env.EXPO_PUBLIC_PORT_OFFSET = String(getPortOffset() + PORT_OFFSET_STEP);
}

/** Starts the three emulators and the test SMTP server, and creates the default Admin SDK app. */
export async function startBackend(
  options: { host?: string; onMail?: (mail: ReceivedMail) => void } = {},
): Promise<void> {
  await startSmtpServer(options.onMail);
  await startEmulators(['auth', 'firestore', 'functions'], options.host);
  createEmulatorAdminApp();
}
