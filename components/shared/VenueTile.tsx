import type { LucideIcon } from 'lucide-react-native';
import Beer from 'lucide-react-native/icons/beer';
import Hotel from 'lucide-react-native/icons/hotel';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';

import type { VenueType } from '../../domain/accounts/venue';
import type { Tone } from '../../lib/theme';
import { IconTile } from './IconTile';

const VENUE_TILES: Record<VenueType, { icon: LucideIcon; tone: Tone }> = {
  restaurant: { icon: Utensils, tone: 'brand' },
  hotel: { icon: Hotel, tone: 'info' },
  pub: { icon: Beer, tone: 'warning' },
  bistro: { icon: Wine, tone: 'accent' },
  events: { icon: PartyPopper, tone: 'success' },
  other: { icon: Store, tone: 'neutral' },
};

export function VenueTile({ type }: { type: VenueType }) {
  return <IconTile {...VENUE_TILES[type]} isLarge />;
}
