import Clock from 'lucide-react-native/icons/clock';
import { Fragment } from 'react';
import { View } from 'react-native';

import { formatTimeRange } from '../../../domain/core/text/format-dates';
import { formatDuration } from '../../../domain/shifts/format-shift';
import type { Shift } from '../../../domain/shifts/shift';
import { Badge } from '../../shared/Badge';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { ChefContactRow } from './ChefContactRow';

interface LateChefsCardProps {
  shifts: Shift[];
  now: number;
  /** Defaults to opening the chef's page. */
  onPress?: (shift: Shift) => void;
}

export function LateChefsCard({ shifts, now, onPress }: LateChefsCardProps) {
  if (shifts.length === 0) return null;
  return (
    <Card label="Not clocked in">
      {shifts.map((shift, index) => (
        <Fragment key={shift.id}>
          {index > 0 && <Divider />}
          <ChefContactRow
            chefId={shift.chefId}
            name={shift.chefName}
            description={`${shift.venueName} · ${formatTimeRange(shift.startsAt, shift.endsAt)}`}
            onPress={onPress && (() => onPress(shift))}
          />
          <View className="flex-row flex-wrap gap-2">
            <Badge
              label={`${formatDuration(now - (shift.expectedAt ?? shift.startsAt))} late`}
              tone="danger"
              icon={Clock}
            />
            {shift.runningLateMins !== undefined && (
              <Badge label={`Said ${shift.runningLateMins} min late`} />
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
