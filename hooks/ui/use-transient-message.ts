import { useEffect } from 'react';

import { SECOND_MS } from '../../domain/core/durations';
import { useAnnouncement } from './use-announcement';

const VISIBLE_DURATION_MS = 4 * SECOND_MS;

/** Announces `message`, then calls the stable function `onTimeout`. A new message restarts the timer. */
export function useTransientMessage(message: string | null, onTimeout: () => void): void {
  useAnnouncement(message);
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(onTimeout, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);
}
