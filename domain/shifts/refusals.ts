export const shiftRefusals = {
  clock_in_too_early: 'Clock-in opens 30 minutes before the shift starts.',
  clock_in_too_late: 'The shift had already ended.',
  not_clocked_in: 'There’s no clock-in for this shift.',
  timesheet_not_pending: 'This timesheet isn’t waiting for approval any more.',
  shift_not_disputed: 'This shift isn’t in dispute any more.',
  shift_not_approved: 'This shift hasn’t been approved.',
  shift_not_started: 'A cancelled shift can be reopened only after its start time.',
  shift_account_deleted: 'The chef or the venue has deleted their account, so this shift can’t be reopened.',
  shift_in_pay_run: 'This shift is already in a pay run, so it can’t be changed.',
  correction_out_of_range: 'The corrected times must be within a day of the booked shift.',
  already_rated: 'You’ve already rated this shift.',
};
