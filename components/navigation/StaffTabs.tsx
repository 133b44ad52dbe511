import Banknote from 'lucide-react-native/icons/banknote';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useDeletionRequestCount } from '../../hooks/accounts/use-deletions';
import { usePendingChefCount } from '../../hooks/chefs/use-verification';
import { useInterviewCount } from '../../hooks/hiring/use-interview-queue';
import { useUnansweredThreadCount } from '../../hooks/messages/use-threads';
import { useOpenReportCount } from '../../hooks/moderation/use-reports';
import { useDisputeCount } from '../../hooks/shifts/use-disputes';
import { RoleTabs } from './RoleTabs';

export function StaffTabs() {
  const pendingChefCount = usePendingChefCount();
  const interviewCount = useInterviewCount();
  const supportCount = useUnansweredThreadCount() + useOpenReportCount();
  const disputeCount = useDisputeCount();
  const deletionRequestCount = useDeletionRequestCount();
  return (
    <RoleTabs
      tabs={[
        { name: 'verify', label: 'Verify', icon: ShieldCheck, count: pendingChefCount },
        { name: 'interviews', label: 'Interviews', icon: PhoneCall, count: interviewCount },
        { name: 'support', label: 'Support', icon: LifeBuoy, count: supportCount },
        { name: 'pay', label: 'Pay', icon: Banknote, count: disputeCount },
        { name: 'more', label: 'More', icon: LayoutGrid, count: deletionRequestCount },
      ]}
    />
  );
}
