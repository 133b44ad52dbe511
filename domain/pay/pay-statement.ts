import type { ChefLevel } from '../core/levels';

/** One shift on a statement or an invoice as it was approved, or one adjustment to a paid shift. */
export interface PayLine {
  shiftId: string;
  date: string;
  venueName: string;
  level: ChefLevel;
  hours: number;
  ratePence: number;
  grossPence: number;
  /** Present on an adjustment's line, whose `hours` and `grossPence` are differences and can be negative. */
  adjustment?: { id: string; reason: string };
}

export type StatementStatus = 'draft' | 'sent' | 'paid';

export const UNPAID_STATEMENT_STATUSES: StatementStatus[] = ['draft', 'sent'];

/** `payStatements/{id}`. It holds its own lines, so it stays complete when an account is deleted. */
export interface PayStatement {
  id: string;
  payRunId: string;
  chefId: string;
  /** Retained after the chef's account is deleted. */
  chefFullName: string;
  /** The pay run's week. A line that was approved late has an earlier date. */
  weekStart: string;
  isSupplementary: boolean;
  lines: PayLine[];
  hours: number;
  grossPence: number;
  holidayPayPence: number;
  /** Gross pay plus holiday pay, before tax. */
  totalPence: number;
  status: StatementStatus;
  /** Present when this statement would be the first paid to changed bank details. */
  bankDetailsChangedAt?: number;
  /** True when staff paid it outside the payroll file. */
  isPaidDirectly?: boolean;
  createdAt: number;
  paidAt: number | null;
}
