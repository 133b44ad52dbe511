import { Stack } from 'expo-router';

import { useOptionalUser } from '../../hooks/auth/use-session';
import { ScreenStack } from './ScreenStack';

/** A route whose guard is false does not exist: opening it leads to `index`, which redirects by role. */
export function GuardedRoutes() {
  const user = useOptionalUser();
  const activeRole = user?.hasCompletedSetup ? user.role : null;
  const setupRole = user?.hasCompletedSetup === false ? user.role : null;
  return (
    <ScreenStack>
      <Stack.Screen name="index" />
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={setupRole === 'chef'}>
        <Stack.Screen name="setup/chef" />
      </Stack.Protected>
      <Stack.Protected guard={setupRole === 'client'}>
        <Stack.Screen name="setup/client" />
      </Stack.Protected>
      <Stack.Protected guard={activeRole === 'chef'}>
        <Stack.Screen name="chef" />
      </Stack.Protected>
      <Stack.Protected guard={activeRole === 'client'}>
        <Stack.Screen name="client" />
      </Stack.Protected>
      <Stack.Protected guard={activeRole === 'recruiter'}>
        <Stack.Screen name="staff" />
      </Stack.Protected>
      <Stack.Protected guard={activeRole !== null}>
        <Stack.Screen name="(shared)" />
      </Stack.Protected>
    </ScreenStack>
  );
}
