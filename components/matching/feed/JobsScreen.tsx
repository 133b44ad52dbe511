import { useMemo, useState } from 'react';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { useChefProfile } from '../../../hooks/chefs/use-chef-profile';
import { useNow } from '../../../hooks/core/use-now';
import { useInvitedJobs } from '../../../hooks/matching/use-invited-jobs';
import { listGroupJobIds } from '../../../hooks/matching/use-job-application';
import { useJobFeed } from '../../../hooks/matching/use-job-feed';
import { useJobFilters } from '../../../hooks/matching/use-job-filters';
import { DeletionRequestNotice } from '../../accounts/deletion/DeletionRequestNotice';
import { SuspensionNotice } from '../../accounts/SuspensionNotice';
import { PushPermissionNotice } from '../../notifications/PushPermissionNotice';
import { Screen } from '../../shared/layout/Screen';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { TabHeader } from '../../shared/layout/TabHeader';
import { LiveList } from '../../shared/states/LiveList';
import { PendingState } from '../../shared/states/PendingState';
import { MatchPreferencesSheet } from '../MatchPreferencesSheet';
import { VerificationNotice } from '../VerificationNotice';
import { EmptyFeed, EmptyOfflineFeed } from './EmptyFeed';
import { FiltersSheet } from './FiltersSheet';
import { FilterSummary } from './FilterSummary';
import { JobCard } from './JobCard';
import { JobsHeader } from './JobsHeader';
import { NoMatchesNotice } from './NoMatchesNotice';

/** The offsets differ by more than the collapsed height, so that collapsing cannot trigger expanding. */
const COLLAPSE_SCROLL_OFFSET = 120;
const EXPAND_SCROLL_OFFSET = 40;

function JobFeed({ profile }: { profile: ChefProfile }) {
  const now = useNow();
  const { filters, updateFilters } = useJobFilters();
  const { invitedBookingIds, invitedBookings } = useInvitedJobs();
  const criteria = useMemo(
    () => ({ chef: profile, filters, invitedBookingIds, now }),
    [profile, filters, invitedBookingIds, now],
  );
  const feed = useJobFeed(criteria, invitedBookings);
  const jobs = feed.data ?? [];
  const hasOnlyNonMatches = !feed.isFromCache && jobs.length > 0 && !jobs.some(({ match }) => match.isMatch);

  const [openSheet, setOpenSheet] = useState<'preferences' | 'filters' | null>(null);
  const openPreferences = () => setOpenSheet('preferences');
  const closeSheet = () => setOpenSheet(null);

  // A change of `filters` remounts the list, which returns it to the top.
  const listKey = JSON.stringify(filters);
  const [scrolledListKey, setScrolledListKey] = useState<string | null>(null);
  if (scrolledListKey !== null && scrolledListKey !== listKey) setScrolledListKey(null);
  function trackScroll(offset: number) {
    if (offset > COLLAPSE_SCROLL_OFFSET) setScrolledListKey(listKey);
    if (offset < EXPAND_SCROLL_OFFSET) setScrolledListKey(null);
  }

  return (
    <Screen
      header={
        <JobsHeader
          profile={profile}
          isCollapsed={scrolledListKey !== null}
          onEditPreferences={openPreferences}
          onOpenFilters={() => setOpenSheet('filters')}
        />
      }
    >
      <LiveList
        key={listKey}
        list={feed}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
        header={
          <>
            <FilterSummary feed={feed} />
            <SuspensionNotice />
            <DeletionRequestNotice />
            <VerificationNotice profile={profile} />
            {hasOnlyNonMatches && <NoMatchesNotice profile={profile} criteria={criteria} />}
            <PushPermissionNotice isDenialHidden />
          </>
        }
        emptyState={
          feed.isFromCache ? (
            <EmptyOfflineFeed />
          ) : (
            <EmptyFeed profile={profile} criteria={criteria} onEditPreferences={openPreferences} />
          )
        }
        renderItem={(job, index) => (
          <JobCard job={job} chef={profile} now={now} groupJobIds={listGroupJobIds(jobs, index)} />
        )}
      />
      {openSheet === 'preferences' && <MatchPreferencesSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'filters' && (
        <FiltersSheet
          criteria={criteria}
          invitedBookings={invitedBookings}
          onClose={closeSheet}
          onApply={(nextFilters) => {
            updateFilters(nextFilters);
            closeSheet();
          }}
        />
      )}
    </Screen>
  );
}

export function JobsScreen() {
  const profile = useChefProfile();
  if (profile.data) return <JobFeed profile={profile.data} />;
  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <PendingState isError={profile.isError || profile.data === null} retry={profile.retry} />
      </ScrollContent>
    </Screen>
  );
}
