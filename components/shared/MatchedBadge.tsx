import Check from 'lucide-react-native/icons/check';

import { Badge } from './Badge';

/** `isMuted` is for a card that shows a warning first. */
export function MatchedBadge({ isMuted = false }: { isMuted?: boolean }) {
  return <Badge label="Matched" tone={isMuted ? 'neutral' : 'success'} icon={Check} />;
}
