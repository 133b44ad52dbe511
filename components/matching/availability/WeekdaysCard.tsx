import { View } from 'react-native';

import { formatWeekday } from '../../../domain/bookings/format-booking';
import { ALL_WEEKDAYS } from '../../../domain/core/calendar';
import { toggleWeekday, type Availability } from '../../../domain/matching/availability';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Card } from '../../shared/layout/Card';
import { DayTile } from './DayTile';

interface WeekdaysCardProps {
  availability: Availability;
  onChange: (availability: Availability) => void;
}

export function WeekdaysCard({ availability, onChange }: WeekdaysCardProps) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card label="Every week">
      <View className="-m-0.5 flex-row">
        {ALL_WEEKDAYS.map((weekday) => {
          const isOff = availability.weekdaysOff.includes(weekday);
          return (
            <DayTile
              key={weekday}
              label={isNarrowScreen ? formatWeekday(weekday).slice(0, 2) : formatWeekday(weekday)}
              accessibilityLabel={`Every ${formatWeekday(weekday)}`}
              variant={isOff ? 'off' : 'working'}
              textVariant="captionStrong"
              isOff={isOff}
              onPress={() => onChange(toggleWeekday(availability, weekday))}
            />
          );
        })}
      </View>
    </Card>
  );
}
