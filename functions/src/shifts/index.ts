import {
  approveTimesheetContract,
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
import { approveTimesheet } from './approve-timesheet';
import { cancelDisputedShift } from './cancel-disputed-shift';
import { correctShift } from './correct-shift';
import { disputeMissedClockOuts } from './dispute-missed-clock-outs';
import { disputeTimesheet } from './dispute-timesheet';
import { listClockEvents } from './list-clock-events';
import { rateShift } from './rate-shift';
import { recordClockEvent } from './record-clock-event';
import { reopenShift } from './reopen-shift';

export const shiftsFeature: Feature = {
  callables: [
    bindCallable(recordClockEventContract, recordClockEvent),
    bindCallable(listClockEventsContract, listClockEvents),
    bindCallable(approveTimesheetContract, approveTimesheet),
    bindCallable(disputeTimesheetContract, disputeTimesheet),
    bindCallable(correctShiftContract, correctShift),
    bindCallable(cancelDisputedShiftContract, cancelDisputedShift),
    bindCallable(reopenShiftContract, reopenShift),
    bindCallable(rateShiftContract, rateShift),
  ],
  scheduledJobs: [{ name: 'disputeMissedClockOuts', handler: disputeMissedClockOuts }],
};
