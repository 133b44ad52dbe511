import { Redirect } from 'expo-router';

import { useOptionalUser } from '../hooks/auth/use-session';
import { getStartPath } from '../lib/routes';

export default function IndexRoute() {
  return <Redirect href={getStartPath(useOptionalUser())} />;
}
