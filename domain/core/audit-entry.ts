/** `auditLog/{id}`. It holds ids and no personal details, so it outlasts an account deletion. */
export interface AuditEntry {
  id: string;
  action:
    | 'sign_in_lock_cleared'
    | 'recruiter_granted'
    | 'recruiter_removed'
    | 'report_resolved'
    | 'payroll_exported'
    | 'statement_paid_directly'
    | 'shift_adjusted'
    | 'adjustment_written_off'
    | 'bank_details_changed'
    | 'user_suspended'
    | 'user_restored'
    | 'account_deleted'
    | 'shift_cancelled';
  /** The caller's uid, or `operator` for a script. */
  actorId: string;
  /** The id of the document that the action applies to. */
  targetId: string;
  createdAt: number;
}
