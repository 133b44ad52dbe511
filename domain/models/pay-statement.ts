export interface PayStatement {
  id: string;
  payRunId: string;
  chefId: string;
  /** The full name. It stays after the chef's account is deleted. */
  chefFullName: string;
  weekStart: string;
  hours: number;
  grossPence: number;
  holidayPayPence: number;
  status: 'draft' | 'sent' | 'paid';
  createdAt: number;
}
