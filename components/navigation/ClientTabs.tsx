import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';

import { useBookingsWithApplicantsCount } from '../../hooks/bookings/use-bookings';
import { useUnreadThreadCount } from '../../hooks/messages/use-threads';
import { useUnpaidInvoiceCount } from '../../hooks/pay/use-invoices';
import { useTimesheetCount } from '../../hooks/shifts/use-timesheets';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { RoleTabs } from './RoleTabs';

export function ClientTabs() {
  const bookingCount = useBookingsWithApplicantsCount();
  const timesheetCount = useTimesheetCount();
  const invoiceCount = useUnpaidInvoiceCount();
  const unreadThreadCount = useUnreadThreadCount();
  const timesheetsLabel = useIsNarrowScreen() ? 'Hours' : 'Timesheets';
  return (
    <RoleTabs
      tabs={[
        { name: 'bookings', label: 'Bookings', icon: CalendarDays, count: bookingCount },
        { name: 'timesheets', label: timesheetsLabel, icon: ClipboardCheck, count: timesheetCount },
        { name: 'invoices', label: 'Invoices', icon: ReceiptText, count: invoiceCount },
        { name: 'messages', label: 'Messages', icon: MessageCircle, count: unreadThreadCount },
        { name: 'account', label: 'Account', icon: Store },
      ]}
    />
  );
}
