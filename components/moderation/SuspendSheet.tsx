import Ban from 'lucide-react-native/icons/ban';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { suspensionReasonField } from '../../domain/accounts/contracts';
import type { User } from '../../domain/accounts/user';
import { useAccountName } from '../../hooks/accounts/use-deletions';
import { useSuspendUser } from '../../hooks/accounts/use-people';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { AppText } from '../shared/AppText';
import { DetailRow } from '../shared/layout/DetailRow';
import { ReasonSheet } from '../shared/overlays/ReasonSheet';
import { Sheet } from '../shared/overlays/Sheet';
import { PendingState } from '../shared/states/PendingState';
import { ClosingBookingsCard, HeldShiftsCard } from './SuspensionEffects';

const TITLE = 'Suspend this account';

const EFFECT_TEXTS = {
  chef: {
    lost: 'Applying, being hired, job alerts and messaging venues. Their future shifts are cancelled, and the venues are offered cover.',
    kept: 'Support, clocking out, earned pay and the right to delete their account.',
  },
  client: {
    lost: 'Posting, hiring and messaging chefs. Their open bookings close, but chefs already hired keep their shifts.',
    kept: 'Support, timesheets, invoices and the right to delete their account.',
  },
};

function Effects({ user }: { user: User }) {
  const name = useAccountName(user);
  const isChef = user.role === 'chef';
  const { lost, kept } = EFFECT_TEXTS[isChef ? 'chef' : 'client'];
  return (
    <>
      <DetailRow icon={Ban} tone="danger" title={`${name} loses`} description={lost} />
      <DetailRow icon={LifeBuoy} tone="success" title="They keep" description={kept} />
      {isChef ? <HeldShiftsCard chefId={user.id} areCancelled /> : <ClosingBookingsCard clientId={user.id} />}
    </>
  );
}

interface SuspendSheetProps {
  userId: string;
  onClose: () => void;
  /** Called after a suspension, before `onClose`. */
  onSuspended?: () => void;
}

export function SuspendSheet({ userId, onClose, onSuspended }: SuspendSheetProps) {
  const userQuery = useLiveDocument('users', userId);
  const suspendMutation = useSuspendUser();
  if (!userQuery.data) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        {userQuery.data === null ? (
          <AppText color="textSecondary">This account has been deleted.</AppText>
        ) : (
          <PendingState {...userQuery} skeleton="section" />
        )}
      </Sheet>
    );
  }

  function finishSuspension() {
    onSuspended?.();
    onClose();
  }

  return (
    <ReasonSheet
      title={TITLE}
      description="They’ll see your reason. Nobody else outside the team will."
      reasonField={suspensionReasonField}
      placeholder="Say what happened, and what they can do about it"
      submitLabel="Suspend account"
      offlineLabel="Can’t suspend offline"
      isSubmitting={suspendMutation.isPending}
      errorMessage={suspendMutation.errorMessage}
      onSubmit={(reason) => suspendMutation.mutate({ userId, reason }, { onSuccess: finishSuspension })}
      onClose={onClose}
    >
      <Effects user={userQuery.data} />
    </ReasonSheet>
  );
}
