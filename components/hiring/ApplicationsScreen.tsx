import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import {
  APPLICATION_STATUSES,
  PENDING_APPLICATION_STATUSES,
  type Application,
  type ApplicationStatus,
} from '../../domain/hiring/application';
import { useNow } from '../../hooks/core/use-now';
import { useApplications } from '../../hooks/hiring/use-applications';
import { Button } from '../shared/controls/Button';
import { SegmentedControl } from '../shared/controls/SegmentedControl';
import { Screen } from '../shared/layout/Screen';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { ApplicationCard } from './ApplicationCard';
import { WithdrawPrompt } from './WithdrawPrompt';

const SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'waiting', label: 'Waiting' },
  { value: 'hired', label: 'Hired' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

const FILTERS: Record<Segment, { statuses: ApplicationStatus[]; emptyTitle: string }> = {
  all: { statuses: APPLICATION_STATUSES, emptyTitle: 'No applications yet' },
  waiting: { statuses: PENDING_APPLICATION_STATUSES, emptyTitle: 'Nothing waiting on a venue' },
  hired: { statuses: ['hired'], emptyTitle: 'No hires yet' },
};

export function ApplicationsScreen() {
  const now = useNow();
  const [segment, setSegment] = useState<Segment>('all');
  const [applicationToWithdraw, setApplicationToWithdraw] = useState<Application | null>(null);
  const { statuses, emptyTitle } = FILTERS[segment];
  const applications = useApplications(statuses);
  return (
    <Screen
      header={
        <ScreenHeader title="My applications">
          <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
        </ScreenHeader>
      }
    >
      <LiveList
        key={segment}
        list={applications}
        emptyState={
          <EmptyState
            icon={Send}
            title={emptyTitle}
            description="Apply for a job and follow its progress here."
          >
            <Button label="Find a job" onPress={() => router.dismissTo('/chef/jobs')} />
          </EmptyState>
        }
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            now={now}
            onWithdraw={() => setApplicationToWithdraw(application)}
          />
        )}
      />
      {applicationToWithdraw && (
        <WithdrawPrompt application={applicationToWithdraw} onClose={() => setApplicationToWithdraw(null)} />
      )}
    </Screen>
  );
}
