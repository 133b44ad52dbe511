import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';

export function HowItWorksCard() {
  return (
    <Card label="How Hotpass works">
      <DetailRow
        icon={CalendarPlus}
        tone="brand"
        title="Post a booking"
        description="One shift, long-term or permanent"
      />
      <DetailRow
        icon={ChefHat}
        tone="info"
        title="Choose your chef"
        description="We verify every applicant"
      />
      <DetailRow
        icon={ClipboardCheck}
        tone="success"
        title="Approve the hours"
        description="We pay the chef and invoice you"
      />
    </Card>
  );
}
