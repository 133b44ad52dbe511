import {
  approveTimesheetContract,
  approveTimesheetsContract,
  keepPaidHoursContract,
  reportRunningLateContract,
  cancelDisputedShiftContract,
  correctShiftContract,
  disputeTimesheetContract,
  listClockEventsContract,
  rateShiftContract,
  recordClockEventContract,
  reopenShiftContract,
} from '../../../domain/shifts/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { approveTimesheet, approveTimesheets } from './approve-timesheet';
import { cancelDisputedShift } from './cancel-disputed-shift';
import { correctShift } from './correct-shift';
import { disputeMissedClockOuts } from './dispute-missed-clock-outs';
import { disputeTimesheet } from './dispute-timesheet';
import { keepPaidHours } from './keep-paid-hours';
import { listClockEvents } from './list-clock-events';
import { rateShift } from './rate-shift';
import { recordClockEvent } from './record-clock-event';
import { remindAboutTimesheets } from './remind-about-timesheets';
import { reopenShift } from './reopen-shift';
import { reportRunningLate } from './report-running-late';
import { sendShiftReminders } from './send-shift-reminders';

export const shiftsFeature: Feature = {
  callables: [
    bindCallable(recordClockEventContract, recordClockEvent),
    bindCallable(listClockEventsContract, listClockEvents),
    bindCallable(approveTimesheetContract, approveTimesheet),
    bindCallable(approveTimesheetsContract, approveTimesheets),
    bindCallable(disputeTimesheetContract, disputeTimesheet),
    bindCallable(correctShiftContract, correctShift),
    bindCallable(cancelDisputedShiftContract, cancelDisputedShift),
    bindCallable(reopenShiftContract, reopenShift),
    bindCallable(keepPaidHoursContract, keepPaidHours),
    bindCallable(reportRunningLateContract, reportRunningLate),
    bindCallable(rateShiftContract, rateShift),
  ],
  scheduledJobs: [
    { name: 'disputeMissedClockOuts', handler: disputeMissedClockOuts },
    { name: 'sendShiftReminders', handler: sendShiftReminders },
    { name: 'remindAboutTimesheets', handler: remindAboutTimesheets },
  ],
};
