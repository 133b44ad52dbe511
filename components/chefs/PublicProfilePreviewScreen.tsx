import Eye from 'lucide-react-native/icons/eye';

import { useUser } from '../../hooks/auth/use-session';
import { Notice } from '../shared/states/Notice';
import { PublicProfile } from './PublicProfile';

export function PublicProfilePreviewScreen() {
  return (
    <PublicProfile
      chefId={useUser().id}
      title="Public profile"
      notice={
        <Notice
          tone="info"
          icon={Eye}
          title="This is what venues see"
          description="Your postcode, phone number, minimum rate, documents and bank details stay private."
        />
      }
    />
  );
}
