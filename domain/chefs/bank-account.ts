export interface BankDetails {
  accountName: string;
  /** Six digits. */
  sortCode: string;
  /** Eight digits. */
  accountNumber: string;
}

/** `bankAccounts/{bankRef}`: `BankDetails` under AES-256-GCM, each part in base64. */
export interface BankAccount {
  id: string;
  chefId: string;
  iv: string;
  ciphertext: string;
  authTag: string;
  /** The time of a change of which the chef has not yet been emailed. */
  unreportedChangeAt?: number | null;
}
