import type { Charges } from '../pay';

export interface Invoice extends Charges {
  id: string;
  payRunId: string;
  clientId: string;
  weekStart: string;
  status: 'issued' | 'paid' | 'failed';
  paymentRef: string | null;
  createdAt: number;
}
