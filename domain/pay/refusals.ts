export const payRefusals = {
  pay_week_not_started: 'That week hasn’t started yet.',
  pay_run_empty: 'There are no approved shifts left to pay for that week.',
  pay_run_in_progress: 'A pay run is already under way. It has to finish first.',
  payroll_not_exported: 'Export the payroll file before you confirm payment.',
  payroll_already_paid: 'These chefs have been paid, so the file can’t be exported again.',
  payment_in_progress: 'A card payment for this invoice is going through. Check again in two minutes.',
  invoice_already_paid: 'This invoice has already been paid.',
  invoice_payment_changed: 'This invoice has been paid again since you opened it. Check it and try again.',
};
