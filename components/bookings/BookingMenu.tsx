import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import type { Booking } from '../../domain/bookings/booking';
import { canCancelBooking, canEditBooking, canEndBooking } from '../../domain/bookings/booking-changes';
import { canRaiseRate } from '../../domain/bookings/booking-state';
import { useNow } from '../../hooks/core/use-now';
import { CancelBookingDialog } from '../hiring/CancelBookingDialog';
import { EndBookingDialog } from '../hiring/EndBookingDialog';
import { IconButton } from '../shared/controls/IconButton';
import { MenuGroup, MenuRow } from '../shared/controls/MenuGroup';
import { Sheet } from '../shared/overlays/Sheet';

export function openBookAgain({ id }: Booking): void {
  router.navigate(`/client/booking/new?repeatId=${id}`);
}

function BookingMenuSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const now = useNow();
  const [dialog, setDialog] = useState<'cancel' | 'end' | null>(null);
  const Dialog = dialog === 'cancel' ? CancelBookingDialog : EndBookingDialog;
  return (
    <Sheet
      title="Manage booking"
      onClose={onClose}
      overlay={dialog && <Dialog booking={booking} onClose={onClose} />}
    >
      <MenuGroup>
        {canEditBooking(booking) && (
          <MenuRow
            icon={Pencil}
            tone="info"
            title="Edit booking"
            description={
              canRaiseRate(booking) ? 'Number of chefs, rate and notes' : 'Number of chefs and notes'
            }
            onPress={() => {
              onClose();
              router.navigate(`/client/booking/edit/${booking.id}`);
            }}
          />
        )}
        <MenuRow
          icon={Repeat}
          tone="success"
          title="Book again"
          description="Copy it to new dates"
          onPress={() => {
            onClose();
            openBookAgain(booking);
          }}
        />
        {canCancelBooking(booking) && (
          <MenuRow
            icon={CalendarX}
            tone="danger"
            title="Cancel booking"
            description={booking.type === 'perm' ? 'Take the role down' : 'Until a chef clocks in'}
            onPress={() => setDialog('cancel')}
          />
        )}
        {canEndBooking(booking, now) && (
          <MenuRow
            icon={CalendarX}
            tone="danger"
            title="End early"
            description="Cancel remaining shifts"
            onPress={() => setDialog('end')}
          />
        )}
      </MenuGroup>
    </Sheet>
  );
}

/** The "…" button of an active booking, and its sheet of actions. */
export function BookingMenu({ booking }: { booking: Booking }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label="Manage booking" onPress={() => setIsOpen(true)} />
      {isOpen && <BookingMenuSheet booking={booking} onClose={() => setIsOpen(false)} />}
    </>
  );
}
