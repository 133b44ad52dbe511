import { router } from 'expo-router';
import PhoneCall from 'lucide-react-native/icons/phone-call';

import type { Application } from '../../../domain/hiring/application';
import { isPriorityApplication } from '../../../domain/hiring/interview-queue';
import type { PagedData } from '../../../hooks/core/use-live-query';
import { useToday } from '../../../hooks/core/use-now';
import { useInterviewQueue } from '../../../hooks/hiring/use-interview-queue';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { StatStrip } from '../../shared/layout/StatStrip';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { ApplicantSummary } from './ApplicantSummary';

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

type QueueSegment = keyof typeof EMPTY_STATES;

interface InterviewQueueProps {
  segment: QueueSegment;
  onChangeSegment: (segment: QueueSegment) => void;
}

export function InterviewQueue({ segment, onChangeSegment }: InterviewQueueProps) {
  const today = useToday();
  const lists = {
    waiting: useInterviewQueue({ isInterviewed: false }),
    interviewed: useInterviewQueue({ isInterviewed: true }),
  };
  const { title, description, otherSegment, actionLabel } = EMPTY_STATES[segment];
  return (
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
          <Button label={actionLabel} variant="secondary" onPress={() => onChangeSegment(otherSegment)} />
        </EmptyState>
      }
      renderItem={(application) => (
        <Card onPress={() => router.navigate(`/staff/interview/${application.id}`)}>
          <ApplicantSummary application={application} today={today} />
        </Card>
      )}
    />
  );
}
