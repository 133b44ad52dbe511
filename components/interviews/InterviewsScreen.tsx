import { router } from 'expo-router';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useState } from 'react';

import { isPriorityApplication } from '../../domain/interview-queue';
import type { Application } from '../../domain/models/application';
import { useInterviewQueue } from '../../hooks/use-interview-queue';
import type { PagedData } from '../../hooks/use-live-query';
import { useToday } from '../../hooks/use-now';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { EmptyState } from '../shared/EmptyState';
import { LiveList } from '../shared/LiveList';
import { Screen } from '../shared/Screen';
import { SegmentedControl } from '../shared/SegmentedControl';
import { StatStrip } from '../shared/StatStrip';
import { TabHeader } from '../shared/TabHeader';
import { ApplicantSummary } from './ApplicantSummary';

const SEGMENTS = [
  { value: 'waiting', label: 'To call' },
  { value: 'interviewed', label: 'Interviewed' },
] as const;

const EMPTY_STATES = {
  waiting: {
    title: 'Nobody to call',
    description: 'New applicants appear here, with urgent and same-day bookings first.',
    otherSegment: 'interviewed',
    actionLabel: 'See who’s been interviewed',
  },
  interviewed: {
    title: 'No interviews waiting on a client',
    description: 'An interviewed chef stays here until the client decides.',
    otherSegment: 'waiting',
    actionLabel: 'See who to call',
  },
} as const;

/** Counts the loaded rows that pass `isCounted`. A `+` marks the count as a lower bound while pages remain. */
function formatLoadedCount(
  { data, hasMore }: PagedData<Application>,
  isCounted: (application: Application) => boolean = () => true,
): string {
  if (!data) return '–';
  return `${data.filter(isCounted).length}${hasMore ? '+' : ''}`;
}

export function InterviewsScreen() {
  const [segment, setSegment] = useState<keyof typeof EMPTY_STATES>('waiting');
  const today = useToday();
  const lists = {
    waiting: useInterviewQueue({ isInterviewed: false }),
    interviewed: useInterviewQueue({ isInterviewed: true }),
  };
  const { title, description, otherSegment, actionLabel } = EMPTY_STATES[segment];
  return (
    <Screen
      header={
        <TabHeader title="Interviews">
          <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
        </TabHeader>
      }
    >
      <LiveList
        key={segment}
        list={lists[segment]}
        header={
          <StatStrip
            stats={[
              { label: 'To call', value: formatLoadedCount(lists.waiting) },
              {
                label: 'Priority',
                color: 'accentText',
                value: formatLoadedCount(lists.waiting, (application) =>
                  isPriorityApplication(application, today),
                ),
              },
              {
                label: 'Shortlisted',
                color: 'infoText',
                value: formatLoadedCount(lists.interviewed, ({ status }) => status === 'shortlisted'),
              },
            ]}
          />
        }
        emptyState={
          <EmptyState icon={PhoneCall} tone="success" title={title} description={description}>
            <Button label={actionLabel} variant="secondary" onPress={() => setSegment(otherSegment)} />
          </EmptyState>
        }
        renderItem={(application) => (
          <Card onPress={() => router.navigate(`/staff/interview/${application.id}`)}>
            <ApplicantSummary application={application} today={today} />
          </Card>
        )}
      />
    </Screen>
  );
}
