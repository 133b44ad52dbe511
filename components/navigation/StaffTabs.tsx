import Banknote from 'lucide-react-native/icons/banknote';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { RoleTabs } from './RoleTabs';

export function StaffTabs() {
  return (
    <RoleTabs
      tabs={[
        { name: 'verify', label: 'Verify', icon: ShieldCheck },
        { name: 'interviews', label: 'Interviews', icon: PhoneCall },
        { name: 'support', label: 'Support', icon: LifeBuoy },
        { name: 'pay', label: 'Pay', icon: Banknote },
        { name: 'more', label: 'More', icon: LayoutGrid },
      ]}
    />
  );
}
