import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';

import { formatInstant } from '../../../domain/core/text/format-dates';
import { preventLineBreaks } from '../../../domain/core/text/format-text';
import type { ClockOutcome } from '../../../domain/shifts/clock-event';
import type { ClockLogEntry } from '../../../domain/shifts/contracts';
import { CLOCK_KIND_LABELS, formatClockDistance } from '../../../domain/shifts/format-shift';
import type { Shift } from '../../../domain/shifts/shift';
import { useNow } from '../../../hooks/core/use-now';
import { useClockLog } from '../../../hooks/shifts/use-disputes';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { ErrorNotice } from '../../shared/states/Notice';
import { Skeleton } from '../../shared/states/Skeleton';

const OUTCOME_LABELS: Record<ClockOutcome, string> = {
  applied: 'Accepted',
  duplicate: 'Repeat, ignored',
  needs_review: 'For you to check',
  clock_in_too_early: 'Refused as too early',
  clock_in_too_late: 'Refused as too late',
  clock_event_in_future: 'Refused as dated in the future',
  not_clocked_in: 'Refused with no clock-in',
};

function ClockLogRow({ entry, now }: { entry: ClockLogEntry; now: number }) {
  const { kind, occurredAt, receivedAt, distanceM, outcome } = entry;
  const location = distanceM === null ? 'no reliable location' : formatClockDistance(distanceM);
  return (
    <DetailRow
      icon={kind === 'clock_in' ? LogIn : LogOut}
      tone={outcome === 'applied' ? 'success' : 'warning'}
      title={`${CLOCK_KIND_LABELS[kind]} · ${preventLineBreaks(formatInstant(occurredAt, now))}`}
      description={`${OUTCOME_LABELS[outcome]} · ${location}\nReceived: ${formatInstant(receivedAt, now)}`}
    />
  );
}

/** Every clock event that the server received for the shift, including those that did not change it. */
export function ClockLogCard({ shift }: { shift: Shift }) {
  const { data: entries, isLoading, isError, isPaused, refetch } = useClockLog(shift);
  const now = useNow();
  if (isLoading) return <Skeleton shape="section" />;
  return (
    <Card label="Taps from the chef’s phone">
      {entries?.map((entry) => (
        <ClockLogRow key={entry.id} entry={entry} now={now} />
      ))}
      {entries?.length === 0 && (
        <AppText color="textSecondary">None received. A phone without signal may still send some.</AppText>
      )}
      {isPaused && <AppText color="textSecondary">These will load when you’re back online.</AppText>}
      {isError && (
        <>
          <ErrorNotice message="We couldn’t load the taps." />
          <Button label="Retry" variant="secondary" isCompact onPress={() => void refetch()} />
        </>
      )}
    </Card>
  );
}
