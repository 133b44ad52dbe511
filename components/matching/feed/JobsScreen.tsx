import { useMemo, useState } from 'react';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { APPLICATION_STATUSES } from '../../../domain/hiring/application';
import { useChefProfile } from '../../../hooks/chefs/use-chef-profile';
import { useNow } from '../../../hooks/core/use-now';
import { useApplications } from '../../../hooks/hiring/use-applications';
import { useShiftClashCheck } from '../../../hooks/hiring/use-shift-clash';
import { useJobFeed } from '../../../hooks/matching/use-job-feed';
import { useJobFilters } from '../../../hooks/matching/use-job-filters';
import { DeletionRequestNotice } from '../../accounts/deletion/DeletionRequestNotice';
import { PushPermissionNotice } from '../../notifications/PushPermissionNotice';
import { Screen } from '../../shared/layout/Screen';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { TabHeader } from '../../shared/layout/TabHeader';
import { LiveList } from '../../shared/states/LiveList';
import { PendingState } from '../../shared/states/PendingState';
import { MatchPreferencesSheet } from '../MatchPreferencesSheet';
import { VerificationNotice } from '../VerificationNotice';
import { EmptyFeed } from './EmptyFeed';
import { FilterChips } from './FilterChips';
import { FilterSummary } from './FilterSummary';
import { JobCard } from './JobCard';
import { JobsHeader } from './JobsHeader';

/** Collapsing the header moves the list, so these differ by more than the height that it loses. */
const COLLAPSE_SCROLL_OFFSET = 120;
const EXPAND_SCROLL_OFFSET = 40;

function JobFeed({ profile }: { profile: ChefProfile }) {
  const now = useNow();
  const { filters } = useJobFilters();
  const criteria = useMemo(() => ({ chef: profile, filters, now }), [profile, filters, now]);
  const feed = useJobFeed(criteria);
  const hasShiftClash = useShiftClashCheck();
  const { data: recentApplications } = useApplications(APPLICATION_STATUSES);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  // The header's controls stay in reach further down the list, and changing one starts again from the top.
  const listKey = `${filters.isMatchesOnly}:${filters.date}`;
  const [scrolledListKey, setScrolledListKey] = useState<string | null>(null);
  if (scrolledListKey !== null && scrolledListKey !== listKey) setScrolledListKey(null);
  function trackScroll(offset: number) {
    if (offset > COLLAPSE_SCROLL_OFFSET) setScrolledListKey(listKey);
    if (offset < EXPAND_SCROLL_OFFSET) setScrolledListKey(null);
  }

  return (
    <Screen
      header={
        <JobsHeader profile={profile} isCollapsed={scrolledListKey !== null} onEditPreferences={openSheet} />
      }
    >
      <LiveList
        key={listKey}
        list={feed}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
        header={
          <>
            <FilterChips />
            <FilterSummary />
            <DeletionRequestNotice />
            <VerificationNotice profile={profile} />
            <PushPermissionNotice isDenialHidden />
          </>
        }
        emptyState={<EmptyFeed profile={profile} criteria={criteria} onEditPreferences={openSheet} />}
        renderItem={(job) => (
          <JobCard
            job={job}
            chef={profile}
            now={now}
            hasShiftClash={hasShiftClash(job)}
            application={recentApplications?.find(({ bookingId }) => bookingId === job.id)}
          />
        )}
      />
      {isSheetOpen && <MatchPreferencesSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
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
