import { useState } from 'react';

import { hiringReasonField } from '../../../domain/hiring/contracts';
import { canContestNoShow } from '../../../domain/hiring/cover';
import type { Shift } from '../../../domain/shifts/shift';
import { useContestNoShow } from '../../../hooks/hiring/use-cover';
import { Button } from '../../shared/controls/Button';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';

function ContestNoShowSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const contestMutation = useContestNoShow();
  return (
    <ReasonSheet
      title="Contest this no-show?"
      description={`Our team will check with you and ${shift.venueName}, and pay any hours you worked. The venue will see your reason.`}
      reasonField={hiringReasonField}
      placeholder="When you arrived, and who you spoke to"
      submitLabel="Send to our team"
      offlineLabel="Go online to send"
      isSubmitting={contestMutation.isPending}
      errorMessage={contestMutation.errorMessage}
      onSubmit={(reason) => contestMutation.mutate({ shiftId: shift.id, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** It renders nothing unless `shift` is a no-show that its chef can contest. */
export function ContestNoShowButton({ shift }: { shift: Shift }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {canContestNoShow(shift) && (
        <Button label="I was there – contest this" variant="secondary" onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <ContestNoShowSheet shift={shift} onClose={() => setIsOpen(false)} />}
    </>
  );
}
