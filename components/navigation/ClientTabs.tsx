import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';

import { RoleTabs } from './RoleTabs';

export function ClientTabs() {
  return (
    <RoleTabs
      tabs={[
        { name: 'bookings', label: 'Bookings', icon: CalendarDays },
        { name: 'timesheets', label: 'Timesheets', icon: ClipboardCheck },
        { name: 'invoices', label: 'Invoices', icon: ReceiptText },
        { name: 'messages', label: 'Messages', icon: MessageCircle },
        { name: 'account', label: 'Account', icon: Store },
      ]}
    />
  );
}
