import MailOpen from 'lucide-react-native/icons/mail-open';

import { Badge } from '../shared/Badge';

export function InvitedBadge() {
  return <Badge label="Invited" tone="info" icon={MailOpen} />;
}
