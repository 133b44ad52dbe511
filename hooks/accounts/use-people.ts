import type { QueryDocumentSnapshot } from 'firebase/firestore';

import { restoreUserContract, suspendUserContract } from '../../domain/accounts/contracts';
import type { Person } from '../../domain/accounts/person';
import { getSearchKey } from '../../domain/accounts/search-keys';
import type { User } from '../../domain/accounts/user';
import { getDayStart } from '../../domain/core/london-time';
import { canCancelShift } from '../../domain/hiring/cover';
import { useGateways } from '../../lib/gateways/context';
import {
  buildAllPeopleQuery,
  buildClientVacanciesQuery,
  buildPeopleSearchQuery,
  buildUpcomingChefShiftsQuery,
  buildUpcomingClientShiftsQuery,
  buildWorkedChefShiftsQuery,
  buildWorkedClientShiftsQuery,
} from '../../lib/queries/accounts';
import { useCallable } from '../core/use-callable';
import { usePagedQuery } from '../core/use-live-query';
import { useNow, useToday } from '../core/use-now';
import { useDebouncedValue } from '../ui/use-debounced-value';

const SEARCH_PAGE_SIZE = 20;
const WORK_PAGE_SIZE = 5;

export type PersonSummary = Omit<Person, 'searchKeys'>;
type Account = Pick<User, 'id' | 'role'>;

/** Omits `searchKeys`, which would fill the persisted cache. */
function readPersonSummary(document: QueryDocumentSnapshot<Person>): PersonSummary {
  const { searchKeys, ...summary } = document.data();
  return summary;
}

/** A blank `searchText` lists everyone by name. */
export function usePeopleSearch(searchText: string) {
  const { db } = useGateways();
  const searchKey = useDebouncedValue(getSearchKey(searchText));
  return usePagedQuery(
    ['people', searchKey],
    (limitCount) =>
      searchKey === null
        ? buildAllPeopleQuery(db, limitCount)
        : buildPeopleSearchQuery(db, searchKey, limitCount),
    { pageSize: SEARCH_PAGE_SIZE, readItem: readPersonSummary },
  );
}

export function useUpcomingShiftsOf({ id, role }: Account) {
  const { db } = useGateways();
  const dayStart = getDayStart(useToday());
  const buildQuery = role === 'chef' ? buildUpcomingChefShiftsQuery : buildUpcomingClientShiftsQuery;
  return usePagedQuery(
    ['personUpcomingShifts', id],
    (limitCount) => buildQuery(db, id, dayStart, limitCount),
    {
      pageSize: WORK_PAGE_SIZE,
    },
  );
}

export function useWorkedShiftsOf({ id, role }: Account) {
  const { db } = useGateways();
  const buildQuery = role === 'chef' ? buildWorkedChefShiftsQuery : buildWorkedClientShiftsQuery;
  return usePagedQuery(['personWorkedShifts', id], (limitCount) => buildQuery(db, id, limitCount), {
    pageSize: WORK_PAGE_SIZE,
  });
}

/** Returns the client's bookings that accept applications. */
export function useVacanciesOf(clientId: string) {
  const { db } = useGateways();
  return usePagedQuery(
    ['personVacancies', clientId],
    (limitCount) => buildClientVacanciesQuery(db, clientId, limitCount),
    { pageSize: WORK_PAGE_SIZE },
  );
}

/** Returns true when a suspension of the account would cancel a shift or close a booking. */
export function useHasWorkToCancel(account: Account): boolean {
  const now = useNow();
  const shifts = useUpcomingShiftsOf(account).data ?? [];
  const vacancies = useVacanciesOf(account.id).data ?? [];
  return account.role === 'chef' ? shifts.some((shift) => canCancelShift(shift, now)) : vacancies.length > 0;
}

export function useSuspendUser() {
  return useCallable(suspendUserContract, { successMessage: 'Account suspended', errorDisplay: 'inline' });
}

export function useRestoreUser() {
  return useCallable(restoreUserContract, { successMessage: 'Account restored', errorDisplay: 'inline' });
}
