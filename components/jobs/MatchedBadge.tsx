import Check from 'lucide-react-native/icons/check';

import { Badge } from '../shared/Badge';

export function MatchedBadge() {
  return <Badge label="Matched" tone="success" icon={Check} />;
}
