import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { Button } from '../shared/controls/Button';
import { Notice } from '../shared/states/Notice';

/** Tells an unverified chef why they cannot apply. */
export function VerificationNotice({ profile }: { profile: ChefProfile }) {
  if (profile.verification === 'verified') return null;
  if (profile.verification !== 'rejected') {
    return (
      <Notice tone="warning" icon={Hourglass} title="Verification pending – you can browse but not apply." />
    );
  }
  return (
    <Notice
      tone="danger"
      icon={ShieldAlert}
      title="We couldn’t verify you – you can browse but not apply."
      description={profile.rejectReason ?? undefined}
    >
      <Button
        label="Fix my profile"
        variant="secondary"
        isCompact
        onPress={() => router.navigate('/chef/profile')}
      />
    </Notice>
  );
}
