/**
 * Each action lists the calls that users could make in a state. `variant` is a random integer that selects
 * the request's values, and `id` is a new UUID. A call with `sentAt` first moves the server's time forward.
 */
import { addDays, getWeekday } from '../../../domain/core/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/core/durations';
import { getLondonDate } from '../../../domain/core/london-time';
import { buildBookingRequest } from '../../factories/booking-requests';
import { CHEF_IDS, CLIENT_IDS, RECRUITER_ID } from './marketplace-state';

/** Neighbouring entries overlap or touch, and the last one ends on the next day. */
const SHIFT_TIMES = [
  { shiftStart: '09:00', shiftEnd: '15:00' },
  { shiftStart: '15:00', shiftEnd: '19:00' },
  { shiftStart: '12:00', shiftEnd: '20:00' },
  { shiftStart: '19:00', shiftEnd: '02:00', endsNextDay: true },
];
const CLOCK_IN_DELAYS_MINS = [0, -20, 5, 40, -45];
const CLOCK_OUT_DELAYS_MINS = [0, 10, -90, 240, 0];
const MAX_OPEN_BOOKING_COUNT = 3;
const reason = 'A reason';

const selectItem = (items, variant) => items[variant % items.length];
const filterByStatus = (documents, ...statuses) =>
  documents.filter(({ status }) => statuses.includes(status));
const listPendingApplications = ({ applications }) => filterByStatus(applications, 'applied', 'shortlisted');
const listOpenBookings = ({ bookings, now }) =>
  bookings.filter((booking) => booking.acceptsApplications && booking.endsAt > now);
const listActiveBookings = ({ bookings }) => filterByStatus(bookings, 'open', 'filled', 'in_progress');
const listUpcomingShifts = ({ shifts, now }) =>
  filterByStatus(shifts, 'scheduled').filter(({ endsAt }) => endsAt > now);
const listStartedShifts = ({ shifts, now }) => shifts.filter(({ startsAt }) => startsAt <= now);

function listActiveHires(state) {
  const bookingIds = listActiveBookings(state).map(({ id }) => id);
  return filterByStatus(state.applications, 'hired').filter(({ bookingId }) =>
    bookingIds.includes(bookingId),
  );
}

/** Lists the upcoming shifts that start first, so that working one skips few others. */
function listNextShifts(state) {
  const shifts = listUpcomingShifts(state);
  const firstStartsAt = Math.min(...shifts.map(({ startsAt }) => startsAt));
  return shifts.filter(({ startsAt }) => startsAt <= firstStartsAt + 6 * HOUR_MS);
}

/** Builds an action that calls `name` on a listed document. `callerField` names the caller; staff by default. */
function createDocumentAction(
  name,
  idField,
  { weight, callerField, listDocuments, buildFields = () => ({}) },
) {
  const listCalls = (state, randomValues) =>
    listDocuments(state).map((document) => ({
      name,
      callerId: document[callerField] ?? RECRUITER_ID,
      request: { [idField]: document.id, ...buildFields(document, randomValues) },
    }));
  return { [name]: { weight, listCalls } };
}

const createBookingAction = (name, options) =>
  createDocumentAction(name, 'bookingId', { callerField: 'clientId', ...options });
const createApplicationAction = (name, options) => createDocumentAction(name, 'applicationId', options);
const createShiftAction = (name, options) => createDocumentAction(name, 'shiftId', options);
const buildReason = () => ({ reason });

function listPostCalls(state, { variant, id }) {
  if (listOpenBookings(state).length >= MAX_OPEN_BOOKING_COUNT) return [];
  const startDate = addDays(getLondonDate(state.now), 1);
  const endDate = addDays(startDate, variant % 3);
  const type = endDate === startDate ? 'temp_shift' : 'long_temp';
  return CLIENT_IDS.flatMap((clientId) =>
    SHIFT_TIMES.map((times) => ({
      name: 'postBooking',
      callerId: clientId,
      request: buildBookingRequest({
        bookingId: id,
        venueId: clientId,
        chefsNeeded: 1 + (variant % 2),
        schedule: { type, startDate, endDate, ...times },
      }),
    })),
  );
}

function listApplyCalls(state) {
  const hasApplication = (bookingId, chefId) =>
    state.applications.some(
      ({ id, closeReason }) => id === `${bookingId}_${chefId}` && closeReason !== 'booking_filled',
    );
  return listOpenBookings(state).flatMap(({ id: bookingId }) =>
    CHEF_IDS.filter((chefId) => !hasApplication(bookingId, chefId)).map((chefId) => ({
      name: 'applyToBooking',
      callerId: chefId,
      request: { bookingId },
    })),
  );
}

/** An event whose time has passed arrives late. With `isPhoneAhead`, a later one arrives before its time. */
function buildClockCall(shift, kind, { variant, id }, { now, isPhoneAhead = false }) {
  const occurredAt =
    kind === 'clock_in'
      ? shift.startsAt + selectItem(CLOCK_IN_DELAYS_MINS, variant) * MINUTE_MS
      : shift.endsAt + selectItem(CLOCK_OUT_DELAYS_MINS, variant) * MINUTE_MS;
  const sentAt = Math.max(now, occurredAt);
  const position = { lat: shift.lat, lng: shift.lng };
  return {
    name: 'recordClockEvent',
    callerId: shift.chefId,
    request: { id, shiftId: shift.id, kind, occurredAt, sentAt, position },
    sentAt: isPhoneAhead ? now : sentAt,
  };
}

function listClockCalls(shifts, kinds, randomValues, options) {
  return shifts.flatMap((shift) => kinds.map((kind) => buildClockCall(shift, kind, randomValues, options)));
}

function listPayRunCalls({ shifts, adjustments, now }, { id }) {
  const hasWork = filterByStatus([...shifts, ...adjustments], 'approved', 'open').length > 0;
  const today = getLondonDate(now);
  const request = { payRunId: id, weekStart: addDays(today, 1 - getWeekday(today)) };
  return hasWork ? [{ name: 'runPayRun', callerId: RECRUITER_ID, request }] : [];
}

function listBulkApprovalCalls({ shifts }) {
  return CLIENT_IDS.map((clientId) => {
    const timesheets = filterByStatus(shifts, 'clocked_out')
      .filter((shift) => shift.clientId === clientId)
      .map(({ id, grossPence }) => ({ shiftId: id, grossPence }));
    return { name: 'approveTimesheets', callerId: clientId, request: { timesheets } };
  }).filter(({ request }) => request.timesheets.length > 0);
}

const HIRING_ACTIONS = {
  postBooking: { weight: 6, listCalls: listPostCalls },
  applyToBooking: { weight: 24, listCalls: listApplyCalls },
  inviteChef: {
    weight: 2,
    listCalls: (state) =>
      listApplyCalls(state).map(({ callerId, request }) => ({
        name: 'inviteChef',
        callerId: RECRUITER_ID,
        request: { ...request, chefId: callerId },
      })),
  },
  ...createApplicationAction('hireApplicant', {
    weight: 24,
    callerField: 'clientId',
    listDocuments: listPendingApplications,
  }),
  ...createApplicationAction('declineApplicant', {
    weight: 2,
    callerField: 'clientId',
    listDocuments: listPendingApplications,
  }),
  ...createApplicationAction('withdrawApplication', {
    weight: 2,
    callerField: 'chefId',
    listDocuments: listPendingApplications,
  }),
  ...createApplicationAction('withdrawFromHire', {
    weight: 2,
    callerField: 'chefId',
    listDocuments: listActiveHires,
    buildFields: buildReason,
  }),
  ...createApplicationAction('releaseChef', {
    weight: 2,
    callerField: 'clientId',
    listDocuments: listActiveHires,
    buildFields: buildReason,
  }),
  ...createBookingAction('cancelBooking', {
    weight: 1,
    listDocuments: ({ bookings }) => filterByStatus(bookings, 'open', 'filled'),
  }),
  ...createBookingAction('endBooking', {
    weight: 2,
    listDocuments: ({ bookings }) => filterByStatus(bookings, 'in_progress'),
  }),
  ...createBookingAction('editBooking', {
    weight: 3,
    listDocuments: (state) => listActiveBookings(state).filter(({ isCover }) => !isCover),
    buildFields: (_booking, { variant }) => ({
      rate: '18',
      duties: '',
      dressCode: '',
      notes: '',
      chefsNeeded: 1 + (variant % 3),
    }),
  }),
};

const COVER_ACTIONS = {
  ...createShiftAction('withdrawFromShift', {
    weight: 4,
    callerField: 'chefId',
    listDocuments: listUpcomingShifts,
    buildFields: buildReason,
  }),
  ...createShiftAction('cancelShift', {
    weight: 2,
    listDocuments: listUpcomingShifts,
    buildFields: buildReason,
  }),
  ...createShiftAction('reportRunningLate', {
    weight: 1,
    callerField: 'chefId',
    listDocuments: listNextShifts,
    buildFields: () => ({ delayMins: 10 }),
  }),
  reportNoShow: {
    weight: 4,
    listCalls: (state) =>
      listNextShifts(state).map(({ id, clientId, startsAt }) => ({
        name: 'reportNoShow',
        callerId: clientId,
        request: { shiftId: id },
        sentAt: startsAt + 20 * MINUTE_MS,
      })),
  },
  ...createShiftAction('contestNoShow', {
    weight: 2,
    callerField: 'chefId',
    listDocuments: ({ shifts }) =>
      filterByStatus(shifts, 'cancelled').filter((shift) => shift.cancellationCause === 'no_show'),
    buildFields: buildReason,
  }),
  ...createShiftAction('findCover', {
    weight: 30,
    callerField: 'clientId',
    listDocuments: ({ shifts, now }) =>
      shifts.filter((shift) => shift.coverStatus === 'offered' && shift.endsAt > now),
  }),
};

const CLOCK_ACTIONS = {
  clockIn: {
    weight: 12,
    listCalls: (state, randomValues) =>
      listClockCalls(listNextShifts(state), ['clock_in'], randomValues, state),
  },
  clockOut: {
    weight: 16,
    listCalls: (state, randomValues) =>
      listClockCalls(filterByStatus(state.shifts, 'clocked_in'), ['clock_out'], randomValues, state),
  },
  /** Either kind, on a started shift of any status: the event is late, repeated or out of order. */
  clockAnyShift: {
    weight: 6,
    listCalls: (state, randomValues) =>
      listClockCalls(listStartedShifts(state), ['clock_in', 'clock_out'], randomValues, state),
  },
  /** Staff settled the shift without the events that the phone now sends. */
  clockSettledShift: {
    weight: 3,
    listCalls: (state, randomValues) =>
      filterByStatus(state.shifts, 'approved', 'paid')
        .filter(({ clockOutAt }) => clockOutAt === null)
        .map((shift) =>
          buildClockCall(shift, shift.clockInAt === null ? 'clock_in' : 'clock_out', randomValues, state),
        ),
  },
  clockWithPhoneAhead: {
    weight: 1,
    listCalls: (state, randomValues) =>
      listClockCalls(listUpcomingShifts(state), ['clock_in', 'clock_out'], randomValues, {
        ...state,
        isPhoneAhead: true,
      }),
  },
};

const TIMESHEET_ACTIONS = {
  approveTimesheets: { weight: 6, listCalls: listBulkApprovalCalls },
  ...createShiftAction('approveTimesheet', {
    weight: 6,
    callerField: 'clientId',
    listDocuments: ({ shifts }) => filterByStatus(shifts, 'clocked_out'),
  }),
  ...createShiftAction('disputeTimesheet', {
    weight: 5,
    callerField: 'clientId',
    listDocuments: ({ shifts }) => filterByStatus(shifts, 'clocked_out'),
    buildFields: buildReason,
  }),
  ...createShiftAction('reopenShift', {
    weight: 1,
    listDocuments: (state) => filterByStatus(listStartedShifts(state), 'approved', 'cancelled'),
    buildFields: buildReason,
  }),
  ...createShiftAction('cancelDisputedShift', {
    weight: 1,
    listDocuments: ({ shifts }) => filterByStatus(shifts, 'disputed'),
    buildFields: buildReason,
  }),
  ...createShiftAction('correctShift', {
    weight: 8,
    listDocuments: ({ shifts }) => filterByStatus(shifts, 'disputed'),
    buildFields: ({ startsAt, endsAt }, { variant }) => ({
      clockInAt: startsAt,
      clockOutAt: endsAt + selectItem(CLOCK_OUT_DELAYS_MINS, variant) * MINUTE_MS,
      breakMins: 30,
      note: reason,
    }),
  }),
};

const PAY_ACTIONS = {
  runPayRun: { weight: 5, listCalls: listPayRunCalls },
  ...createShiftAction('adjustPaidShift', {
    weight: 4,
    listDocuments: ({ shifts }) => filterByStatus(shifts, 'paid'),
    buildFields: (_shift, { variant, id }) => ({ id, hours: selectItem([0, 2.25, 5, 9.5], variant), reason }),
  }),
  ...createDocumentAction('writeOffAdjustment', 'adjustmentId', {
    weight: 2,
    listDocuments: ({ adjustments }) => filterByStatus(adjustments, 'open').filter(({ hours }) => hours < 0),
    buildFields: buildReason,
  }),
  ...createShiftAction('keepPaidHours', {
    weight: 6,
    listDocuments: ({ shifts }) => shifts.filter((shift) => shift.isAwaitingAdjustment),
    buildFields: buildReason,
  }),
};

const ACCOUNT_ACTIONS = {
  ...createDocumentAction('suspendUser', 'userId', {
    weight: 1,
    listDocuments: ({ users }) => users.filter(({ role }) => role !== 'recruiter'),
    buildFields: buildReason,
  }),
  ...createDocumentAction('restoreUser', 'userId', {
    weight: 12,
    listDocuments: ({ users }) => users.filter(({ suspension }) => suspension),
  }),
  blockUser: {
    weight: 1,
    listCalls: ({ applications }) =>
      applications.flatMap(({ bookingId, chefId, clientId }) => [
        { name: 'blockUser', callerId: chefId, request: { userId: clientId, bookingId } },
        { name: 'blockUser', callerId: clientId, request: { userId: chefId } },
      ]),
  },
  unblockUser: {
    weight: 10,
    listCalls: ({ chefProfiles }) =>
      chefProfiles.flatMap(({ id: chefId, blockedClientIds = [] }) =>
        blockedClientIds.flatMap((clientId) => [
          { name: 'unblockUser', callerId: chefId, request: { userId: clientId } },
          { name: 'unblockUser', callerId: clientId, request: { userId: chefId } },
        ]),
      ),
  },
};

/** `weight` is an action's relative frequency. */
export const ACTIONS = {
  ...HIRING_ACTIONS,
  ...COVER_ACTIONS,
  ...CLOCK_ACTIONS,
  ...TIMESHEET_ACTIONS,
  ...PAY_ACTIONS,
  ...ACCOUNT_ACTIONS,
  repeatEarlierCall: { weight: 4, listCalls: ({ acceptedCalls }) => acceptedCalls.slice(-20) },
  runScheduledJobs: {
    weight: 3,
    listCalls: ({ now }) =>
      [0, HOUR_MS, 5 * HOUR_MS, DAY_MS].map((delayMs) => ({
        name: 'runScheduledJobs',
        sentAt: now + delayMs,
      })),
  },
};
