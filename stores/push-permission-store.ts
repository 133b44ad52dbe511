import { create } from 'zustand';

import type { PushGateway, PushPermission } from '../lib/gateways/types';

/** The phone's permission, which outlasts a session. It is undefined until the first read. */
export const usePushPermissionStore = create<{ permission?: PushPermission }>()(() => ({}));

export async function refreshPushPermission(push: PushGateway): Promise<void> {
  usePushPermissionStore.setState({ permission: await push.getPermission() });
}
