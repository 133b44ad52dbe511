import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { User } from '../domain/accounts/user';

interface SessionState {
  /** A persisted copy of `users/{uid}`: offline, an expired ID token cannot supply the role. */
  user: User | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ user: null }), {
    name: 'hotpass.session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
