import type { Functions } from 'firebase/functions';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/shared/controls/Chip';
import { Field } from '../../components/shared/forms/Field';
import { addDays, getWeekday } from '../../domain/core/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import { getLondonDate, getLondonInstant, getLondonTime } from '../../domain/core/london-time';
import { formatDate } from '../../domain/core/text/format-dates';
import { advanceDevClock, getDevClockTime } from './dev-clock';

function getNextMondayMorning(now: number): number {
  const today = getLondonDate(now);
  return getLondonInstant(addDays(today, 8 - getWeekday(today)), '09:00');
}

const CLOCK_STEPS: Record<string, (now: number) => number> = {
  '+15 min': (now) => now + 15 * MINUTE_MS,
  '+1 hour': (now) => now + HOUR_MS,
  '+8 hours': (now) => now + 8 * HOUR_MS,
  '+1 day': (now) => now + DAY_MS,
  'Next Monday, 09:00': getNextMondayMorning,
};

/** Shows the stack's time and moves it forward. */
export function ClockControls({ functions }: { functions: Functions }) {
  const [now, setNow] = useState(getDevClockTime);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function advanceClock(instant: number): Promise<void> {
    try {
      await advanceDevClock(functions, instant);
      setNow(getDevClockTime());
      setErrorMessage(undefined);
    } catch (error) {
      setErrorMessage(`advanceDevClock failed: ${String(error)}`);
    }
  }

  return (
    <Field label={`Clock: ${formatDate(getLondonDate(now))}, ${getLondonTime(now)}`} error={errorMessage}>
      <View className="flex-row flex-wrap gap-x-2">
        {Object.entries(CLOCK_STEPS).map(([label, getTargetTime]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => void advanceClock(getTargetTime(getDevClockTime()))}
          />
        ))}
      </View>
    </Field>
  );
}
