import { mergeLiveData } from '../core/merge-live-data';
import type { PagedData } from '../core/use-live-query';

/** Returns two paged lists as one. The items of `second` follow once `first` has no more pages. */
export function concatenatePages<Item>(first: PagedData<Item>, second: PagedData<Item>): PagedData<Item> {
  return {
    ...mergeLiveData(first, second, (firstItems, secondItems) =>
      first.hasMore ? firstItems : [...firstItems, ...secondItems],
    ),
    hasMore: first.hasMore || second.hasMore,
    loadMore: first.hasMore ? first.loadMore : second.loadMore,
  };
}
