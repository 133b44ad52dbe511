import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import IdCard from 'lucide-react-native/icons/id-card';

import type { ChefProfile, Verification } from '../../../domain/chefs/chef-profile';
import { countShiftsAfterExpiry, describeExpiryDate } from '../../../domain/chefs/right-to-work';
import { formatCount } from '../../../domain/core/text/format-text';
import { useNow, useToday } from '../../../hooks/core/use-now';
import type { Tone } from '../../../lib/theme';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { Notice } from '../../shared/states/Notice';

const VERIFICATION_ROWS: Record<Verification, { title: string; tone: Tone }> = {
  none: { title: 'Right to work not checked', tone: 'neutral' },
  pending: { title: 'Waiting for verification', tone: 'warning' },
  verified: { title: 'Right to work verified', tone: 'success' },
  rejected: { title: 'Not verified', tone: 'danger' },
};

export function RightToWorkCard({ profile }: { profile: ChefProfile }) {
  const { id, verification, rightToWorkExpiresOn: expiresOn } = profile;
  const now = useNow();
  const today = useToday();
  const lateShiftCount = expiresOn ? countShiftsAfterExpiry(profile, expiresOn, now) : 0;
  return (
    <>
      <MenuGroup>
        <MenuRow
          {...VERIFICATION_ROWS[verification]}
          icon={IdCard}
          description={expiresOn ? describeExpiryDate(expiresOn, today) : 'Profile and documents'}
          onPress={() => router.navigate(`/staff/verification/${id}`)}
        />
      </MenuGroup>
      {lateShiftCount > 0 && (
        <Notice
          tone="warning"
          icon={CalendarX}
          title={`${formatCount(lateShiftCount, 'shift')} after the expiry date`}
          description="Get a new document in time, or cancel them below."
        />
      )}
    </>
  );
}
