import type { ChefLevel } from '../core/levels';

/** One shift on a statement or an invoice, as it was approved. */
export interface PayLine {
  shiftId: string;
  date: string;
  venueName: string;
  level: ChefLevel;
  hours: number;
  ratePence: number;
  grossPence: number;
}

export type StatementStatus = 'draft' | 'sent' | 'paid';

/** `payStatements/{id}`. It holds its own lines, so it stays complete when an account is deleted. */
export interface PayStatement {
  id: string;
  payRunId: string;
  chefId: string;
  /** The full name. It stays after the chef's account is deleted. */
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
  createdAt: number;
  paidAt: number | null;
}
