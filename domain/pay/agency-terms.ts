/** The account that clients pay by bank transfer. Both numbers are digits only. */
export interface TransferAccount {
  accountName: string;
  sortCode: string;
  accountNumber: string;
}

/** The agency's commercial terms, from the function parameters. */
export interface AgencyTerms {
  /** 1500 is 15%. */
  feeBasisPoints: number;
  paymentTermsDays: number;
  transferAccount: TransferAccount;
  /** The ISO weekday (Monday is 1) on which chefs are paid for the previous week. */
  payWeekday: number;
}

/**
 * `bookingFees/{bookingId}`: the fee when the booking was posted. A booking without this document has no fee.
 * It is separate because chefs can read bookings and shifts.
 */
export interface BookingFee {
  id: string;
  clientId: string;
  feeBasisPoints: number;
}
