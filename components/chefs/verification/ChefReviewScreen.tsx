import { useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';

import {
  DOCUMENT_ID_FIELDS,
  DOCUMENT_KIND_LABELS,
  type DocumentKind,
} from '../../../domain/chefs/chef-document';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { formatInstant } from '../../../domain/core/format-dates';
import { useInitialData } from '../../../hooks/core/use-initial-data';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useNow } from '../../../hooks/core/use-now';
import { CallChefButton } from '../../shared/controls/CallChefButton';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { Notice } from '../../shared/states/Notice';
import { ChefSummary } from '../ChefSummary';
import { DocumentPhoto } from '../DocumentPhoto';
import { ExperienceCard } from '../ExperienceCard';
import { formatTravelArea, formatWorkTerms } from '../format-preferences';
import { DecisionActions } from './DecisionActions';
import { ZoomablePhoto } from './ZoomablePhoto';

const TITLE = 'Review chef';

function DocumentCard({ profile, kind }: { profile: ChefProfile; kind: DocumentKind }) {
  const documentId = profile[DOCUMENT_ID_FIELDS[kind]];
  if (documentId === null) return null;
  const label = DOCUMENT_KIND_LABELS[kind];
  return (
    <Card label={label}>
      <DocumentPhoto documentId={documentId} label={`${label}, photo`} Viewer={ZoomablePhoto} />
    </Card>
  );
}

function DetailsCard({ profile }: { profile: ChefProfile }) {
  const user = useLiveDocument('users', profile.id).data;
  return (
    <Card label="Details">
      {user && <DetailRow icon={Mail} title="Email" description={user.email} />}
      <DetailRow icon={MapPin} title="Travels" description={formatTravelArea(profile)} />
      <DetailRow icon={Briefcase} title="Looking for" description={formatWorkTerms(profile)} />
      <DetailRow
        icon={Landmark}
        title="Bank account"
        description={`Ending ${profile.bankAccountLastDigits}`}
      />
      <CallChefButton chefId={profile.id} />
    </Card>
  );
}

export function ChefReviewScreen() {
  const { chefId } = useLocalSearchParams<{ chefId: string }>();
  const live = useLiveDocument('chefProfiles', chefId);
  const openedProfile = useInitialData(live).data;
  const now = useNow();
  const profile = live.data;
  if (!profile) return <DocumentState title={TITLE} live={live} skeleton="profile" />;
  return (
    <Screen
      header={
        <ScreenHeader title={TITLE} subtitle={`Submitted: ${formatInstant(profile.submittedAt, now)}`} />
      }
      footer={openedProfile && <DecisionActions profile={profile} openedProfile={openedProfile} />}
    >
      <ScrollContent>
        <ChefSummary name={profile.fullName} level={profile.level} verification={profile.verification}>
          {profile.rejectReason !== null && (
            <Notice
              tone="danger"
              icon={CircleAlert}
              title="Reason given"
              description={profile.rejectReason}
            />
          )}
        </ChefSummary>
        <DocumentCard profile={profile} kind="right_to_work" />
        <DetailsCard profile={profile} />
        <ExperienceCard skills={profile.skills} cuisines={profile.cuisines} />
        <DocumentCard profile={profile} kind="food_hygiene" />
      </ScrollContent>
    </Screen>
  );
}
