import { useState } from 'react';
import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import { formatDate } from '../../../domain/core/text/format-dates';
import { formatHours } from '../../../domain/core/text/format-text';
import { canWriteOffAdjustment, type PayAdjustment } from '../../../domain/pay/adjustment';
import { writeOffAdjustmentSchema } from '../../../domain/pay/contracts';
import { useShiftAdjustments, useWriteOffAdjustment } from '../../../hooks/pay/use-adjustments';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';
import { ExpandableRows } from '../ExpandableRows';
import { getAdjustmentBadge } from '../pay-badges';

function WriteOffSheet({ adjustment, onClose }: { adjustment: PayAdjustment; onClose: () => void }) {
  const writeOffMutation = useWriteOffAdjustment();
  const effect =
    adjustment.party === 'chef'
      ? `${adjustment.chefName} keeps the overpayment`
      : `${adjustment.venueName} gets no credit on an invoice`;
  return (
    <ReasonSheet
      title={`Write off ${formatPence(-adjustment.grossPence)} gross?`}
      description={`${effect}, and sees your reason. This can’t be undone.`}
      reasonField={writeOffAdjustmentSchema.shape.reason}
      placeholder="For example, settled by bank transfer"
      submitLabel="Write it off"
      offlineLabel="Can’t save offline"
      isSubmitting={writeOffMutation.isPending}
      errorMessage={writeOffMutation.errorMessage}
      onSubmit={(reason) =>
        writeOffMutation.mutate({ adjustmentId: adjustment.id, reason }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}

function AdjustmentRow({ adjustment, onWriteOff }: { adjustment: PayAdjustment; onWriteOff: () => void }) {
  const { party, chefName, venueName, date, hours, finalHours, grossPence, writeOffReason } = adjustment;
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <RowLabel
          title={party === 'chef' ? chefName : venueName}
          description={`${formatDate(date)} · ${formatHours(finalHours - hours)} to ${formatHours(finalHours)}`}
        />
        <AppText variant="button">{formatPence(grossPence)}</AppText>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Badge {...getAdjustmentBadge(adjustment)} />
        </View>
        {canWriteOffAdjustment(adjustment) && (
          <Button
            label="Write off"
            variant="secondary"
            isCompact
            offlineLabel="Offline"
            onPress={onWriteOff}
          />
        )}
      </View>
      {writeOffReason !== null && <AppText variant="caption">{writeOffReason}</AppText>}
    </View>
  );
}

interface AdjustmentsCardProps {
  label?: string;
  adjustments: PayAdjustment[];
  onWriteOffClosed?: () => void;
}

/** Adjustments as staff see them: one row per party. */
export function AdjustmentsCard({ label, adjustments, onWriteOffClosed }: AdjustmentsCardProps) {
  const [adjustmentToWriteOff, setAdjustmentToWriteOff] = useState<PayAdjustment | null>(null);
  function closeWriteOff() {
    setAdjustmentToWriteOff(null);
    onWriteOffClosed?.();
  }
  return (
    <>
      <Card label={label}>
        <ExpandableRows
          items={adjustments}
          renderRow={(adjustment) => (
            <AdjustmentRow adjustment={adjustment} onWriteOff={() => setAdjustmentToWriteOff(adjustment)} />
          )}
        />
      </Card>
      {adjustmentToWriteOff && <WriteOffSheet adjustment={adjustmentToWriteOff} onClose={closeWriteOff} />}
    </>
  );
}

/** Renders nothing for a shift that has never been adjusted. */
export function ShiftAdjustmentsCard({ shiftId }: { shiftId: string }) {
  const adjustments = useShiftAdjustments(shiftId).data;
  return adjustments?.length ? (
    <AdjustmentsCard label="Corrections since payment" adjustments={adjustments} />
  ) : null;
}
