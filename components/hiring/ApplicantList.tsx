import Users from 'lucide-react-native/icons/users';

import type { Booking } from '../../domain/bookings/booking';
import { formatCount } from '../../domain/core/text/format-text';
import type { Application } from '../../domain/hiring/application';
import { mergeLiveData } from '../../hooks/core/merge-live-data';
import type { PagedData } from '../../hooks/core/use-live-query';
import { useApplicants } from '../../hooks/hiring/use-applicants';
import { Button } from '../shared/controls/Button';
import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { StaleDataNotice } from '../shared/states/LiveList';
import { PendingState } from '../shared/states/PendingState';
import { ApplicantCard } from './ApplicantCard';

export interface ApplicantDecision {
  action: 'hire' | 'decline';
  application: Application;
}

interface ApplicantListProps {
  booking: Booking;
  onDecide: (decision: ApplicantDecision) => void;
}

function ApplicantGroup({
  list,
  onDecide,
}: { list: PagedData<Application> } & Pick<ApplicantListProps, 'onDecide'>) {
  return (
    <>
      {list.data?.map((application) => (
        <ApplicantCard
          key={application.id}
          application={application}
          onHire={() => onDecide({ action: 'hire', application })}
          onDecline={() => onDecide({ action: 'decline', application })}
        />
      ))}
      {list.hasMore && (
        <Button
          label="Show more"
          variant="secondary"
          offlineLabel="Go online to see more"
          isLoading={!list.isSynced}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}

/** Shortlisted applicants come first. Each group is its own paged query, in order of application. */
export function ApplicantList({ booking, onDecide }: ApplicantListProps) {
  const shortlisted = useApplicants(booking, 'shortlisted');
  const applied = useApplicants(booking, 'applied');
  const { data, isError, retry } = mergeLiveData(shortlisted, applied, (first, second) => [
    ...first,
    ...second,
  ]);

  if (booking.pendingApplicantCount === 0) {
    return (
      <Card>
        <DetailRow
          icon={Users}
          tone="info"
          title="Waiting for applicants"
          description="They’ll appear here, and we’ll notify you as each chef applies."
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeading title={formatCount(booking.pendingApplicantCount, 'applicant')} />
      {data ? (
        <>
          {isError && <StaleDataNotice retry={retry} />}
          <ApplicantGroup list={shortlisted} onDecide={onDecide} />
          <ApplicantGroup list={applied} onDecide={onDecide} />
        </>
      ) : (
        <PendingState isError={isError} retry={retry} />
      )}
    </>
  );
}
