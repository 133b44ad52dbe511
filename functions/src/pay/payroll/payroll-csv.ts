import { stringify } from 'csv-stringify/sync';

import type { BankDetails } from '../../../../domain/chefs/bank-account';
import type { PayStatement } from '../../../../domain/pay/pay-statement';

const formatPounds = (pence: number) => (pence / 100).toFixed(2);

export function buildPayrollRow(statement: PayStatement, bankDetails: BankDetails) {
  return {
    Statement: statement.id,
    'Week starting': statement.weekStart,
    'Chef ID': statement.chefId,
    Name: statement.chefFullName,
    'Account name': bankDetails.accountName,
    'Sort code': bankDetails.sortCode,
    'Account number': bankDetails.accountNumber,
    Hours: statement.hours.toFixed(2),
    'Gross pay': formatPounds(statement.grossPence),
    'Holiday pay': formatPounds(statement.holidayPayPence),
    'Total before tax': formatPounds(statement.totalPence),
  };
}

export type PayrollRow = ReturnType<typeof buildPayrollRow>;

/** The byte order mark makes Excel read accented names as UTF-8. */
export function formatPayrollCsv(rows: PayrollRow[]): string {
  return stringify(rows, {
    header: true,
    quoted: true,
    escape_formulas: true,
    bom: true,
    record_delimiter: 'windows',
  });
}
