import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import { View } from 'react-native';

import { JOB_SORT_KEYS, type JobSortKey } from '../../../domain/matching/feed/filters';
import { ChoiceCard } from '../../shared/controls/ChoiceCard';
import { Sheet } from '../../shared/overlays/Sheet';

export const SORT_OPTIONS = {
  startTime: { title: 'Soonest', description: 'The next to start comes first', icon: Clock },
  distance: { title: 'Nearest', description: 'The closest to home comes first', icon: MapPin },
  rate: { title: 'Best paid', description: 'The highest hourly rate comes first', icon: PoundSterling },
};

interface SortSheetProps {
  value: JobSortKey;
  onChange: (sortKey: JobSortKey) => void;
  onClose: () => void;
}

export function SortSheet({ value, onChange, onClose }: SortSheetProps) {
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <View role="radiogroup" aria-label="Sort by" className="gap-2">
        {JOB_SORT_KEYS.map((sortKey) => (
          <ChoiceCard
            key={sortKey}
            {...SORT_OPTIONS[sortKey]}
            isSelected={sortKey === value}
            onPress={() => onChange(sortKey)}
          />
        ))}
      </View>
    </Sheet>
  );
}
