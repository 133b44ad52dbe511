import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { formatDate } from '../../../domain/core/text/format-dates';
import { formatClockEvent } from '../../../domain/shifts/format-shift';
import { useChefShift, useReportProblem } from '../../../hooks/shifts/use-chef-shifts';
import {
  useClockQueueContents,
  useDismissClockQueueReset,
  useDismissClockRefusal,
} from '../../../hooks/shifts/use-clock-queue';
import { useAnnouncement } from '../../../hooks/ui/use-announcement';
import type { ClockQueueContents } from '../../../lib/clock-queue/clock-queue-format';
import { retryClockStorage, useClockQueueStore } from '../../../stores/clock-queue-store';
import { Button } from '../../shared/controls/Button';
import { Notice } from '../../shared/states/Notice';

function StorageErrorNotice() {
  const unsavedEvent = useClockQueueStore((state) => state.unsavedEvent);
  const title = unsavedEvent
    ? `${formatClockEvent(unsavedEvent)} isn’t saved`
    : 'Your phone’s storage isn’t working';
  useAnnouncement(title);
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={title}
      description={
        unsavedEvent
          ? 'Free up some storage on your phone, then try again. We’ll keep the time.'
          : 'Clocking in and out needs it. Free up some storage, then try again.'
      }
    >
      <Button label="Try again" variant="secondary" isCompact onPress={() => void retryClockStorage()} />
    </Notice>
  );
}

function QueueResetNotice() {
  const dismissReset = useDismissClockQueueReset();
  const title = 'Some saved clock times couldn’t be read';
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title={title}
      description="You can clock in and out as usual. Check your recent shifts, and tap Report a problem on any that’s missing a time."
    >
      <Button label="Dismiss" variant="secondary" isCompact onPress={() => dismissReset.mutate()} />
    </Notice>
  );
}

function RefusedEventNotice({ event }: { event: ClockQueueContents['refused'][number] }) {
  const shift = useChefShift(event.shiftId).data;
  const dismissRefusal = useDismissClockRefusal();
  const reportProblem = useReportProblem();
  const shiftText = shift ? `${shift.venueName}, ${formatDate(shift.date)}. ` : '';
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={`${formatClockEvent(event)} wasn’t accepted`}
      description={shiftText + event.message}
    >
      <View className="flex-row gap-2">
        <Button
          label="Report a problem"
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() => reportProblem(event.shiftId)}
        />
        <Button
          label="Dismiss"
          variant="secondary"
          isCompact
          onPress={() => dismissRefusal.mutate(event.id)}
        />
      </View>
    </Notice>
  );
}

/** Shows storage failures and the events that the server refused. */
export function ClockQueueNotices() {
  const hasStorageError = useClockQueueStore((state) => state.hasStorageError);
  const { refused, wasReset } = useClockQueueContents();
  useAnnouncement(refused.at(-1)?.message);
  return (
    <>
      {hasStorageError && <StorageErrorNotice />}
      {wasReset && <QueueResetNotice />}
      {refused.map((event) => (
        <RefusedEventNotice key={event.id} event={event} />
      ))}
    </>
  );
}
