import {
  cancelDisputedShiftContract,
  disputeTimesheetContract,
  keepPaidHoursContract,
  reopenShiftContract,
} from '../../../domain/shifts/contracts';
import type { ShiftReasonAction } from '../timesheets/ShiftReasonSheet';

export const CANCEL_ACTION: ShiftReasonAction = {
  contract: cancelDisputedShiftContract,
  title: 'Cancel this shift?',
  description: 'The chef won’t be paid and the venue won’t be charged. Both can read your reason.',
  placeholder: 'For example, a confirmed no-show',
  submitLabel: 'Cancel without pay',
  successMessage: 'Shift cancelled',
};

export const DISPUTE_ACTION: ShiftReasonAction = {
  contract: disputeTimesheetContract,
  title: 'Open a dispute',
  description:
    'You can then correct the times or cancel the shift. The chef and the venue can read your reason.',
  placeholder: 'What needs checking',
  submitLabel: 'Open dispute',
  successMessage: 'Dispute opened',
};

export const REOPEN_ACTION: ShiftReasonAction = {
  ...DISPUTE_ACTION,
  contract: reopenShiftContract,
  title: 'Reopen this shift',
};

export const KEEP_HOURS_ACTION: ShiftReasonAction = {
  contract: keepPaidHoursContract,
  title: 'Keep the paid hours?',
  description: 'The pay and the invoice stay as they are. The chef and the venue can read your reason.',
  placeholder: 'How you confirmed the hours',
  submitLabel: 'Keep these hours',
  successMessage: 'Hours kept',
};
