import Check from 'lucide-react-native/icons/check';

import { Badge } from './Badge';

export function MatchedBadge() {
  return <Badge label="Matched" tone="success" icon={Check} />;
}
