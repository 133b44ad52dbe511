export const shiftRefusals = {
  clock_in_too_early: 'Clock-in opens 30 minutes before the shift starts.',
  clock_in_too_late: 'The shift had already ended.',
  not_clocked_in: 'There’s no clock-in for this shift.',
  clock_event_in_future:
    'Your phone’s date or time is ahead. Set it to automatic in your phone’s settings, then try again.',
  running_late_closed: 'It’s too late to send that. Message the venue instead.',
  timesheet_needs_review: 'These times need checking by the Hotpass team. Please dispute them.',
  timesheet_not_pending: 'This timesheet isn’t waiting for approval any more.',
  shift_not_disputed: 'This shift isn’t in dispute any more.',
  shift_not_approved: 'This shift hasn’t been approved.',
  shift_not_started: 'A cancelled shift can be reopened only after its start time.',
  shift_account_deleted:
    'The chef’s or the venue’s account is being deleted or has gone, so this shift can’t be changed.',
  shift_date_filled: 'Another chef has this place on that date, so the shift can’t be reopened.',
  shift_in_pay_run: 'This shift is already in a pay run, so it can’t be changed.',
  correction_out_of_range: 'The corrected times must be within a day of the booked shift.',
  correction_in_future: 'The corrected finish hasn’t happened yet.',
  correction_overlaps:
    'These times overlap another of this chef’s shifts. Correct that one first, or change these.',
  already_rated: 'You’ve already rated this shift, and that rating stands.',
};
