import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { formatDate, formatTimeRange } from '../../domain/core/text/format-dates';
import type { Shift } from '../../domain/shifts/shift';
import { useUser } from '../../hooks/auth/use-session';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { getNotificationPath } from '../../lib/routes';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { Icon } from '../shared/Icon';
import { DetailRow, type DetailRowProps } from '../shared/layout/DetailRow';

const SHIFT_SCREENS = { chef: 'shift', client: 'timesheet', recruiter: 'dispute' } as const;

/** `shift` is undefined while it loads, and null if it no longer exists. */
export function ShiftSummary({
  shift,
  trailing,
}: Pick<DetailRowProps, 'trailing'> & { shift: Shift | null | undefined }) {
  const { role } = useUser();
  const name = role === 'client' ? shift?.chefName : shift?.venueName;
  return (
    <DetailRow
      icon={CalendarClock}
      tone="info"
      title={name ?? (shift === null ? 'Shift no longer available' : 'Attached shift')}
      description={
        shift ? `${formatDate(shift.date)} · ${formatTimeRange(shift.startsAt, shift.endsAt)}` : ''
      }
      trailing={trailing}
    />
  );
}

/** The shift that a message is about. It opens that shift's screen for the user's role. */
export function ShiftAttachment({ shiftId }: { shiftId: string }) {
  const { role } = useUser();
  const { data: shift } = useLiveDocument('shifts', shiftId);
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <SpringPressable
      disabled={shift === null}
      onPress={() => router.navigate(getNotificationPath({ screen: SHIFT_SCREENS[role], shiftId }))}
      pressedScale={0.98}
      containerClassName="w-[85%]"
      className="rounded-card border border-border bg-surface p-3"
    >
      <ShiftSummary
        shift={shift}
        trailing={shift && !isNarrowScreen && <Icon icon={ChevronRight} size={18} color="textMuted" />}
      />
    </SpringPressable>
  );
}
