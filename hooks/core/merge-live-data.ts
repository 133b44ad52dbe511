import type { LiveData } from './use-live-data';

/** Returns two live results as one, whose `data` is undefined until both have data. */
export function mergeLiveData<First, Second, Data>(
  first: LiveData<First>,
  second: LiveData<Second>,
  mergeData: (firstData: First, secondData: Second) => Data,
): LiveData<Data> {
  return {
    data:
      first.data === undefined || second.data === undefined ? undefined : mergeData(first.data, second.data),
    isSynced: first.isSynced && second.isSynced,
    isError: first.isError || second.isError,
    retry() {
      first.retry();
      second.retry();
    },
  };
}
