import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';

import { Badge } from '../shared/Badge';

export function MatchedBadge() {
  return <Badge label="Matched" tone="success" icon={Check} />;
}

export function UrgentBadge() {
  return <Badge label="Urgent" tone="accent" icon={Zap} />;
}
