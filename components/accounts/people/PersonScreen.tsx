import { useLocalSearchParams } from 'expo-router';

import type { User } from '../../../domain/accounts/user';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatDate } from '../../../domain/core/text/format-dates';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { ChefAbsencesCard } from '../../hiring/cover/ChefAbsencesCard';
import { PersonReports } from '../../moderation/PersonReports';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { AccountState } from '../../shared/states/AccountState';
import { PersonContactCard } from './PersonContactCard';
import { RightToWorkCard } from './RightToWorkCard';
import { SignInLockNotice } from './SignInLockNotice';
import { SuspendButton, SuspensionStatus } from './SuspensionActions';
import { UpcomingShiftsCard, VacanciesCard, WorkedShiftsCard } from './WorkCards';

function PersonPage({ user }: { user: User }) {
  const isChef = user.role === 'chef';
  const profile = useLiveDocument('chefProfiles', isChef ? user.id : null).data;
  const client = useLiveDocument('clients', isChef ? null : user.id).data;
  const joinedText = `Joined ${formatDate(getLondonDate(user.createdAt), 'd MMM yyyy')}`;
  return (
    <Screen header={<ScreenHeader title={isChef ? 'Chef' : 'Client'} subtitle={joinedText} />}>
      <ScrollContent>
        <SuspensionStatus user={user} />
        <SignInLockNotice userId={user.id} />
        <PersonContactCard user={user} profile={profile} client={client} />
        {profile && <RightToWorkCard profile={profile} />}
        {!isChef && <VacanciesCard clientId={user.id} />}
        <UpcomingShiftsCard user={user} profile={profile} />
        <WorkedShiftsCard user={user} />
        {isChef && <ChefAbsencesCard chefId={user.id} />}
        <PersonReports userId={user.id} />
        <SuspendButton user={user} />
      </ScrollContent>
    </Screen>
  );
}

export function PersonScreen() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const userQuery = useLiveDocument('users', userId);
  return userQuery.data ? (
    <PersonPage user={userQuery.data} />
  ) : (
    <AccountState title="Person" documentQuery={userQuery} />
  );
}
