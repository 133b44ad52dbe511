import Zap from 'lucide-react-native/icons/zap';

import { Badge } from './Badge';

export function UrgentBadge() {
  return <Badge label="Urgent" tone="accent" icon={Zap} />;
}
