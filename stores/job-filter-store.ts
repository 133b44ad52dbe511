import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import {
  DEFAULT_JOB_FILTERS,
  upgradeVersion1Filters,
  type JobFilters,
  type Version1JobFilters,
} from '../domain/matching/feed/filters';

interface JobFilterState {
  /** The chef who chose `filters`. Anyone else on this device gets the defaults. */
  userId: string | null;
  filters: JobFilters;
}

export const useJobFilterStore = create<JobFilterState>()(
  persist((): JobFilterState => ({ userId: null, filters: DEFAULT_JOB_FILTERS }), {
    name: 'hotpass.jobFilters',
    version: 2,
    migrate(version1State) {
      const { userId, filters } = version1State as { userId: string | null; filters: Version1JobFilters };
      return { userId, filters: upgradeVersion1Filters(filters) };
    },
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
