import { disputeTimesheetContract } from '../../../domain/shifts/contracts';
import { ShiftReasonSheet, type ShiftReasonAction } from './ShiftReasonSheet';

const DISPUTE_ACTION: ShiftReasonAction = {
  contract: disputeTimesheetContract,
  title: 'Dispute the hours',
  description: 'The Hotpass team will check the hours with you both. The chef can read your reason.',
  placeholder: 'For example, left at 21:00 and not 23:00',
  submitLabel: 'Send dispute',
  successMessage: 'Dispute sent to the Hotpass team',
};

export function ClientDisputeSheet(props: { shiftId: string; onClose: () => void }) {
  return <ShiftReasonSheet {...props} action={DISPUTE_ACTION} />;
}
