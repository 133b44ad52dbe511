export const payRefusals = {
  pay_week_not_started: 'That week hasn’t started yet.',
  pay_run_empty: 'There are no approved shifts left to pay for that week.',
  pay_run_in_progress: 'A pay run is already under way. It has to finish first.',
  pay_run_changed: 'What’s due has changed since the preview, so nothing was issued.',
  pay_run_already_started: 'This pay run has already started, with different figures. Open it from Pay.',
  payroll_not_exported: 'Export the payroll file before you confirm payment.',
  payroll_already_paid: 'These chefs have been paid, so the file can’t be exported again.',
  statement_in_payroll:
    'This statement is paid through the payroll file, so it can’t be marked as paid here.',
  payment_in_progress: 'A card payment for this invoice is going through. Check again in two minutes.',
  invoice_already_paid: 'This invoice has already been paid.',
  invoice_payment_changed: 'This invoice’s payment has changed since you opened it. Check it and try again.',
  shift_not_paid: 'Only a paid shift can be adjusted. Correct its times instead.',
  adjustment_unchanged: 'The shift already has those hours.',
  adjustment_already_saved:
    'Your earlier correction was saved, and this one wasn’t. Close this and check the shift.',
  adjustment_accounts_deleted: 'Both accounts have been deleted, so there’s nobody to pay or charge.',
  adjustment_not_waiting: 'This correction is no longer waiting, so it can’t be written off.',
};
