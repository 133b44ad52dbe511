import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import { useGateways } from '../../lib/gateways/context';

/** Returns the current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { getCurrentTime } = useGateways();
  const [now, setNow] = useState(getCurrentTime);
  useEffect(() => {
    const refreshTime = () => setNow(getCurrentTime());
    const timer = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getCurrentTime, intervalMs]);
  return now;
}

/** Returns today's date in London. */
export function useToday(): string {
  return getLondonDate(useNow());
}
