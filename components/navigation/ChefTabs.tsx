import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';

import { useVenueAccessSync } from '../../hooks/accounts/use-venue-access';
import { useUnreadThreadCount } from '../../hooks/messages/use-threads';
import { useCurrentShifts } from '../../hooks/shifts/use-chef-shifts';
import { OnShiftBar } from '../shifts/clocking/OnShiftBar';
import { RoleTabs } from './RoleTabs';

export function ChefTabs() {
  // Subscribed on every tab, so that the shifts are on the phone before it loses signal.
  const shifts = useCurrentShifts().data;
  useVenueAccessSync(shifts);
  const unreadThreadCount = useUnreadThreadCount();
  return (
    <RoleTabs
      renderAccessory={(activeName) => activeName !== 'shifts' && <OnShiftBar shifts={shifts ?? []} />}
      tabs={[
        { name: 'jobs', label: 'Jobs', icon: Search },
        { name: 'shifts', label: 'Shifts', icon: CalendarClock },
        { name: 'earnings', label: 'Earnings', icon: Wallet },
        { name: 'messages', label: 'Messages', icon: MessageCircle, count: unreadThreadCount },
        { name: 'profile', label: 'Profile', icon: User },
      ]}
    />
  );
}
