/** Each invariant returns its violations in a state. They restate the rules, and import none of them. */
import { CHEF_IDS, listAcceptedRequests } from './marketplace-state';

const sumValues = (items, field) => items.reduce((total, item) => total + item[field], 0);

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

function listOverlaps(shifts, getInterval) {
  return listPairs(shifts)
    .filter(([first, second]) => first.chefId === second.chefId)
    .filter((pair) => {
      const [first, second] = pair.map(getInterval);
      return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
    })
    .map(([first, second]) => `${first.id} overlaps ${second.id}`);
}

/** A shift that was once cancelled can return as a dispute about past work, after its replacement was hired. */
function isLiveShift({ status, history = [] }) {
  return status !== 'cancelled' && history.every(({ kind }) => kind !== 'cancelled');
}

/** Returns the id of the booking that `bookingId` is cover for, or `bookingId` if it is not cover. */
function getOriginalBookingId(shifts, bookingId) {
  const coveredShift = shifts.find(({ coverBookingId }) => coverBookingId === bookingId);
  return coveredShift ? getOriginalBookingId(shifts, coveredShift.bookingId) : bookingId;
}

function listExcessShifts(shifts, bookingId, maxCount) {
  return [...new Set(shifts.map(({ date }) => date))]
    .map((date) => [date, shifts.filter((shift) => shift.date === date).length])
    .filter(([, count]) => count > maxCount)
    .map(([date, count]) => `${bookingId} has ${count} live shifts on ${date}; the limit is ${maxCount}`);
}

function listOverfilledFutureDates({ bookings, shifts, now }) {
  return bookings.flatMap(({ id, chefsNeeded }) => {
    const futureShifts = shifts.filter(
      (shift) => shift.bookingId === id && shift.status === 'scheduled' && shift.startsAt > now,
    );
    return listExcessShifts(futureShifts, id, chefsNeeded);
  });
}

/** A headcount can drop after a date was worked or covered, so the limit is the booking's highest headcount. */
function listOverfilledDates(state) {
  const { shifts } = state;
  const editRequests = listAcceptedRequests(state, 'editBooking');
  return listAcceptedRequests(state, 'postBooking').flatMap(({ bookingId, chefsNeeded }) => {
    const edits = editRequests.filter((request) => request.bookingId === bookingId);
    const liveShifts = shifts.filter(
      (shift) => isLiveShift(shift) && getOriginalBookingId(shifts, shift.bookingId) === bookingId,
    );
    return listExcessShifts(
      liveShifts,
      bookingId,
      Math.max(chefsNeeded, ...edits.map((edit) => edit.chefsNeeded)),
    );
  });
}

function listPayableOverlaps({ shifts }) {
  const payableShifts = shifts.filter(
    ({ status, hours }) => ['clocked_out', 'approved', 'paid'].includes(status) && hours > 0,
  );
  return listOverlaps(payableShifts, (shift) => {
    const { clockInAt, clockOutAt } = shift.correction ?? shift;
    return { startsAt: clockInAt, endsAt: clockOutAt };
  });
}

function listDoubleBookings({ shifts, now }) {
  const heldShifts = shifts.filter(
    ({ status, endsAt }) => ['scheduled', 'clocked_in'].includes(status) && endsAt > now,
  );
  return listOverlaps(heldShifts, (shift) => shift);
}

function listCountMismatches({ bookings, applications }) {
  return bookings.flatMap((booking) => {
    const ownApplications = applications.filter(({ bookingId }) => bookingId === booking.id);
    const countWithStatus = (...statuses) =>
      ownApplications.filter(({ status }) => statuses.includes(status)).length;
    const expectedCounts = {
      hiredCount: countWithStatus('hired'),
      pendingApplicantCount: countWithStatus('applied', 'shortlisted'),
      endedHireCount: ownApplications.filter(({ hireEnd }) => hireEnd).length,
    };
    return Object.entries(expectedCounts)
      .filter(([field, count]) => (booking[field] ?? 0) !== count)
      .map(([field, count]) => `${booking.id} has ${field} ${booking[field]}; expected ${count}`);
  });
}

function listHeldIntervalMismatches({ chefProfiles, shifts }) {
  const formatIntervals = (entries) =>
    entries
      .map(([id, { startsAt, endsAt }]) => `${id} ${startsAt}-${endsAt}`)
      .sort()
      .join(', ');
  return chefProfiles.flatMap(({ id: chefId, heldIntervals = {} }) => {
    const heldShifts = shifts.filter(
      (shift) => shift.chefId === chefId && ['scheduled', 'clocked_in'].includes(shift.status),
    );
    const stored = formatIntervals(Object.entries(heldIntervals));
    const expected = formatIntervals(heldShifts.map((shift) => [shift.id, shift]));
    return stored === expected ? [] : `${chefId} has heldIntervals [${stored}]; expected [${expected}]`;
  });
}

function listSuspendedChefShifts({ users, shifts, now }) {
  const suspendedIds = users
    .filter(({ id, suspension }) => suspension && CHEF_IDS.includes(id))
    .map(({ id }) => id);
  return shifts
    .filter(
      ({ chefId, status, startsAt }) =>
        suspendedIds.includes(chefId) && status === 'scheduled' && startsAt > now,
    )
    .map(({ id }) => `${id} is scheduled for a suspended chef`);
}

/** Lists each shift once for its chef and once for its client, with its lines on that party's documents. */
function listShiftAccounts({ shifts, payStatements, invoices }) {
  const documentsByParty = Object.entries({ chef: payStatements, client: invoices });
  return shifts.flatMap((shift) =>
    documentsByParty.map(([party, documents]) => ({
      shift,
      party,
      lines: documents
        .filter((document) => document[`${party}Id`] === shift[`${party}Id`])
        .flatMap(({ lines }) => lines)
        .filter(({ shiftId }) => shiftId === shift.id),
    })),
  );
}

function listLineCountMismatches(state) {
  return listShiftAccounts(state).flatMap(({ shift, party, lines }) => {
    const lineCount = lines.filter(({ adjustment }) => !adjustment).length;
    const expectedCount = shift.status === 'paid' ? 1 : 0;
    return lineCount === expectedCount
      ? []
      : `${shift.id} is ${shift.status}, with ${lineCount} ${party} lines`;
  });
}

/** The final hours are those of the last distinct `adjustPaidShift` request, or else the approved hours. */
function getFinalHours(state, shift) {
  const requests = listAcceptedRequests(state, 'adjustPaidShift').filter(
    ({ shiftId }) => shiftId === shift.id,
  );
  return [...new Set(requests)].at(-1)?.hours ?? shift.hours;
}

/** A write-off counts only until the next adjustment, which brings its party back to the final hours. */
function listFinalHourMismatches(state) {
  const paidAccounts = listShiftAccounts(state).filter(({ shift }) => shift.status === 'paid');
  return paidAccounts.flatMap(({ shift, party, lines }) => {
    const unissuedAdjustments = state.adjustments.filter(
      (adjustment) =>
        adjustment.shiftId === shift.id &&
        adjustment.party === party &&
        adjustment.status !== 'issued' &&
        !adjustment.isSuperseded,
    );
    const entries = [...lines, ...unissuedAdjustments];
    const finalHours = getFinalHours(state, shift);
    const actual = `${sumValues(entries, 'hours')} h, ${sumValues(entries, 'grossPence')}p`;
    const expected = `${finalHours} h, ${finalHours * shift.ratePence}p`;
    return actual === expected ? [] : `${shift.id} totals ${actual} for its ${party}; expected ${expected}`;
  });
}

function listInvalidDocuments({ payStatements, invoices }) {
  return [...payStatements, ...invoices]
    .filter(
      ({ lines, hours, grossPence, totalPence }) =>
        totalPence < 0 ||
        hours !== sumValues(lines, 'hours') ||
        grossPence !== sumValues(lines, 'grossPence'),
    )
    .map(({ id, hours, grossPence }) => `${id} has hours ${hours} and grossPence ${grossPence}`);
}

const INVARIANTS = {
  'no future date exceeds the headcount': listOverfilledFutureDates,
  'no date is overfilled, including its cover': listOverfilledDates,
  'no chef holds two shifts at once': listDoubleBookings,
  'no chef’s payable time overlaps': listPayableOverlaps,
  'a booking’s counts equal its applications': listCountMismatches,
  'a chef’s held intervals equal their held shifts': listHeldIntervalMismatches,
  'a suspended chef holds no future shift': listSuspendedChefShifts,
  'a paid shift is on exactly one statement and one invoice': listLineCountMismatches,
  'lines and unissued adjustments add up to the final hours': listFinalHourMismatches,
  'a document equals the sum of its lines, and is not negative': listInvalidDocuments,
};

export function listViolations(state) {
  return Object.entries(INVARIANTS).flatMap(([description, listInvariantViolations]) =>
    listInvariantViolations(state).map((violation) => `Expected that ${description}: ${violation}`),
  );
}
