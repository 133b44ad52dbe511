/** The live feed's paging state, as a reducer. */
import { getFeedKey, type FeedCriteria } from './feed';
import {
  chooseNextWindowSize,
  FIRST_PAGE_JOB_COUNT,
  getInitialWindowSize,
  type FeedWindow,
} from './feed-window';

interface FeedPaging {
  /** From `getFeedKey`. */
  feedKey: string;
  requiredCount: number;
  /** The size of the window to listen to. */
  windowSize: number;
  /** The latest window that had enough jobs, or all of them. It stays on screen while a larger one loads. */
  visibleWindow: FeedWindow | null;
}

type FeedPagingEvent =
  | { type: 'windowLoaded'; criteria: FeedCriteria; window: FeedWindow }
  | { type: 'endReached'; criteria: FeedCriteria; listedCount: number };

/** Returns `paging` if it belongs to `criteria`, and otherwise the state of a new feed. */
export function resolveFeedPaging(paging: FeedPaging | null, criteria: FeedCriteria): FeedPaging {
  const feedKey = getFeedKey(criteria);
  if (paging?.feedKey === feedKey) return paging;
  return {
    feedKey,
    requiredCount: FIRST_PAGE_JOB_COUNT,
    windowSize: getInitialWindowSize(criteria, FIRST_PAGE_JOB_COUNT),
    visibleWindow: null,
  };
}

function applyWindow(paging: FeedPaging, window: FeedWindow, criteria: FeedCriteria): FeedPaging {
  if (window.size !== paging.windowSize) return paging;
  const nextWindowSize = chooseNextWindowSize(window, criteria, paging.requiredCount);
  return nextWindowSize === null
    ? { ...paging, visibleWindow: window }
    : { ...paging, windowSize: nextWindowSize };
}

export function reduceFeedPaging(state: FeedPaging | null, event: FeedPagingEvent): FeedPaging {
  const paging = resolveFeedPaging(state, event.criteria);
  if (event.type === 'windowLoaded') return applyWindow(paging, event.window, event.criteria);
  if (!paging.visibleWindow) return paging;
  const requiredCount = Math.max(paging.requiredCount, event.listedCount + 1);
  return applyWindow({ ...paging, requiredCount }, paging.visibleWindow, event.criteria);
}
