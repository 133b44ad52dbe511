/** The sign-in state of one email address, or of one phone that has signed in to it. Its id is an HMAC. */
export interface SignInCode {
  /** On a phone's state only: the id of the address's state. */
  addressHash?: string;
  /** Null once the code has been used. */
  codeHash: string | null;
  /** An HMAC of the code and the `requestId` that used it. Absent until then. */
  requestHash?: string | null;
  expiresAt: number;
  /** Wrong entries against the current code. */
  attemptCount: number;
  sendTimes: number[];
  failureTimes: number[];
  /** Firestore TTL field. */
  retainUntil: Date;
}
