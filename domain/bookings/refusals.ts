export const bookingRefusals = {
  booking_in_past: 'That shift has already ended. Choose a later date or time.',
  role_start_in_past: 'The start date can’t be in the past.',
  booking_too_far_ahead: 'You can book up to a year ahead.',
  booking_already_posted: 'This booking had already been posted, without your latest changes.',
  booking_not_editable: 'This booking has closed, so it can’t be changed.',
  rate_decreased: 'The rate of a posted booking can only go up.',
  headcount_below_hired: 'You can’t need fewer chefs than you’ve hired. Release a chef first.',
  rate_locked: 'The rate can’t change once a chef is hired.',
  interview_application_closed: 'This application is no longer waiting for a decision.',
  interview_in_future: 'The interview time can’t be in the future.',
};
