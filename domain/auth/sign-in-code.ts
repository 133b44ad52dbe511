/** The sign-in state of one email address. Its id is an HMAC of the address. */
export interface SignInCode {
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
