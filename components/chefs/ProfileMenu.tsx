import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import FileBadge from 'lucide-react-native/icons/file-badge';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { DOCUMENT_KIND_LABELS } from '../../domain/chefs/chef-document';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { describeExpiryDate } from '../../domain/chefs/right-to-work';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatPhoneNumber } from '../../domain/core/text/format-phone';
import { formatCount } from '../../domain/core/text/format-text';
import { useUser } from '../../hooks/auth/use-session';
import { useToday } from '../../hooks/core/use-now';
import { MatchPreferencesSheet } from '../matching/MatchPreferencesSheet';
import { MenuGroup, MenuRow } from '../shared/controls/MenuGroup';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { formatTravelArea, formatWorkTerms } from './format-preferences';

export function ProfileMenu({ profile }: { profile: ChefProfile }) {
  const { phone } = useUser();
  const [isEditingPreferences, setIsEditingPreferences] = useState(false);
  const cuisineCountText = formatCount(profile.cuisines.length, 'cuisine');
  const skillCountText = formatCount(profile.skills.length, 'skill');
  const today = useToday();
  const expiresOn = profile.rightToWorkExpiresOn;
  const verifiedText = expiresOn ? describeExpiryDate(expiresOn, today) : 'Checked by our team';
  return (
    <>
      <SectionHeading title="Your details" />
      <MenuGroup>
        <MenuRow
          icon={User}
          tone="info"
          title="Name and phone"
          description={formatPhoneNumber(phone ?? '')}
          onPress={() => router.navigate('/chef/edit/details')}
        />
        <MenuRow
          icon={ChefHat}
          tone="brand"
          title="Level and skills"
          description={`${LEVEL_LABELS[profile.level]}\n${cuisineCountText} · ${skillCountText}`}
          onPress={() => router.navigate('/chef/edit/experience')}
        />
        <MenuRow
          icon={MapPin}
          tone="accent"
          title="What you’re looking for"
          description={`${formatTravelArea(profile)}\n${formatWorkTerms(profile)}`}
          onPress={() => setIsEditingPreferences(true)}
        />
        <MenuRow
          icon={CalendarDays}
          tone="warning"
          title="When I can work"
          description="Days off and job alerts"
          onPress={() => router.navigate('/chef/availability')}
        />
        <MenuRow
          icon={Landmark}
          tone="success"
          title="Bank account"
          description={`Ending ${profile.bankAccountLastDigits}`}
          onPress={() => router.navigate('/chef/edit/bank')}
        />
      </MenuGroup>
      <SectionHeading title="Documents" />
      <MenuGroup>
        <MenuRow
          icon={IdCard}
          tone="info"
          title={DOCUMENT_KIND_LABELS.right_to_work}
          description={profile.verification === 'verified' ? verifiedText : 'View or replace'}
          onPress={() => router.navigate('/chef/edit/right-to-work')}
        />
        <MenuRow
          icon={FileBadge}
          tone="warning"
          title={DOCUMENT_KIND_LABELS.food_hygiene}
          description={profile.foodHygieneDocumentId === null ? 'Add one to stand out' : 'On file'}
          onPress={() => router.navigate('/chef/edit/certificate')}
        />
      </MenuGroup>
      {isEditingPreferences && (
        <MatchPreferencesSheet profile={profile} onClose={() => setIsEditingPreferences(false)} />
      )}
    </>
  );
}
