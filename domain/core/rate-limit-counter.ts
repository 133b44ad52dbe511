/** `rateLimits/{id}`: the calls of one caller to one callable in one hour. The id is an HMAC of the three. */
export interface RateLimitCounter {
  callCount: number;
  /** Firestore TTL field. */
  retainUntil: Date;
}
