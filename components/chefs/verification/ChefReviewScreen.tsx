import { useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import {
  DOCUMENT_ID_FIELDS,
  DOCUMENT_KIND_LABELS,
  type DocumentKind,
} from '../../../domain/chefs/chef-document';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { describeExpiryDate } from '../../../domain/chefs/right-to-work';
import { describeChangesSinceRejection, getRejectedSubmission } from '../../../domain/chefs/verification';
import { formatInstant } from '../../../domain/core/text/format-dates';
import { useInitialData } from '../../../hooks/core/use-initial-data';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useNow, useToday } from '../../../hooks/core/use-now';
import { CallChefButton } from '../../shared/controls/CallChefButton';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { AccountState } from '../../shared/states/AccountState';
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

function ResubmissionCard({ profile }: { profile: ChefProfile }) {
  const rejected = getRejectedSubmission(profile);
  if (!rejected || profile.verification !== 'pending') return null;
  const changes = describeChangesSinceRejection(profile);
  return (
    <Card label="Resubmitted">
      <DetailRow icon={History} tone="warning" title="Earlier reason" description={rejected.reason} />
      <DetailRow
        icon={PencilLine}
        tone={changes.length > 0 ? 'info' : 'danger'}
        title="What changed"
        description={changes.join('\n') || 'Nothing: the same name, level and document'}
      />
    </Card>
  );
}

function DetailsCard({ profile }: { profile: ChefProfile }) {
  const user = useLiveDocument('users', profile.id).data;
  const today = useToday();
  return (
    <Card label="Details">
      {user && <DetailRow icon={Mail} title="Email" description={user.email} />}
      {profile.rightToWorkExpiresOn && (
        <DetailRow
          icon={IdCard}
          title="Last approved right to work"
          description={describeExpiryDate(profile.rightToWorkExpiresOn, today)}
        />
      )}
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
  const profileQuery = useLiveDocument('chefProfiles', chefId);
  const openedProfile = useInitialData(profileQuery).data;
  const now = useNow();
  const profile = profileQuery.data;
  if (!profile) return <AccountState title={TITLE} documentQuery={profileQuery} />;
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
        <ResubmissionCard profile={profile} />
        <DocumentCard profile={profile} kind="right_to_work" />
        <DetailsCard profile={profile} />
        <ExperienceCard skills={profile.skills} cuisines={profile.cuisines} />
        <DocumentCard profile={profile} kind="food_hygiene" />
      </ScrollContent>
    </Screen>
  );
}
