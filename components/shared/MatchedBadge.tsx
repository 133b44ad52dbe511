import Check from 'lucide-react-native/icons/check';

import { Badge } from './Badge';

/** `isMuted` is for a card that leads with a warning. */
export function MatchedBadge({ isMuted = false }: { isMuted?: boolean }) {
  return <Badge label="Matched" tone={isMuted ? 'neutral' : 'success'} icon={Check} />;
}
