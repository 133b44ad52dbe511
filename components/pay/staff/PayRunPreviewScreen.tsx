import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { getWeekStart } from '../../../domain/bookings/schedule';
import { formatPence } from '../../../domain/core/money';
import { formatCount } from '../../../domain/core/text/format-text';
import type { PayRunPreview } from '../../../domain/pay/contracts';
import { addWeeks, formatWeek, getLastWeekStart } from '../../../domain/pay/pay-weeks';
import { useToday } from '../../../hooks/core/use-now';
import { usePayRunPreview } from '../../../hooks/pay/use-pay-runs';
import { useAnnouncement } from '../../../hooks/ui/use-announcement';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { IconButton } from '../../shared/controls/IconButton';
import { FooterTotal } from '../../shared/layout/FooterTotal';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { EmptyState } from '../../shared/states/EmptyState';
import { Notice } from '../../shared/states/Notice';
import { PendingState } from '../../shared/states/PendingState';
import { AdjustmentsCard } from '../adjustments/AdjustmentsCard';
import { CaptionedHeading } from './CaptionedHeading';
import { PayRunTotalsCards } from './PayRunTotalsCards';
import { PreviewDocumentsCard } from './PreviewDocumentsCard';
import { SetAsideShifts } from './SetAsideShifts';
import { StartPayRunDialog } from './StartPayRunDialog';
import { WaitingShifts } from './WaitingShifts';

interface WeekPickerProps {
  weekStart: string;
  isCurrentWeek: boolean;
  onChange: (weekStart: string) => void;
}

function WeekPicker({ weekStart, isCurrentWeek, onChange }: WeekPickerProps) {
  return (
    <View className="flex-row items-center rounded-full border border-border bg-surfaceSunken">
      <IconButton
        icon={ChevronLeft}
        isRepeatable
        label="Previous week"
        onPress={() => onChange(addWeeks(weekStart, -1))}
      />
      <AppText variant="button" aria-live="polite" className="flex-1 text-center">
        {formatWeek(weekStart)}
        {isCurrentWeek && ' (this week)'}
      </AppText>
      <IconButton
        icon={ChevronRight}
        isRepeatable
        label="Next week"
        isDisabled={isCurrentWeek}
        onPress={() => onChange(addWeeks(weekStart, 1))}
      />
    </View>
  );
}

function hasDocuments({ statements, invoices }: PayRunPreview): boolean {
  return statements.length + invoices.length > 0;
}

function PayableSummary({ preview }: { preview: PayRunPreview }) {
  if (!hasDocuments(preview)) {
    return (
      <EmptyState
        icon={CheckCheck}
        tone="success"
        title="Nothing to pay"
        description="There are no approved shifts left to pay for this week or earlier."
      >
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    );
  }
  return (
    <>
      {preview.isSupplementary && (
        <Notice
          tone="info"
          icon={Info}
          title="This week has been run before"
          description="Only shifts and corrections that are still to pay are included."
        />
      )}
      <PayRunTotalsCards {...preview} />
      {preview.lateShiftCount > 0 && (
        <Notice
          tone="neutral"
          icon={History}
          title={`Includes ${formatCount(preview.lateShiftCount, 'earlier shift')}`}
        />
      )}
      <PreviewDocumentsCard label="Each chef, before tax" documents={preview.statements} />
      <PreviewDocumentsCard label="Each client, with VAT" documents={preview.invoices} />
    </>
  );
}

function formatTotals({ statementTotals, invoiceTotals }: PayRunPreview): string {
  return `${formatPence(statementTotals.totalPence)} to chefs and ${formatPence(invoiceTotals.totalPence)} from clients`;
}

function ChangedTotalNotice({
  stalePreview,
  preview,
}: {
  stalePreview: PayRunPreview;
  preview: PayRunPreview;
}) {
  const title = 'Nothing was issued: the run has changed';
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={title}
      description={`You confirmed ${formatTotals(stalePreview)}. It’s now ${formatTotals(preview)}.`}
    />
  );
}

function WaitingAdjustments({ preview, onChange }: { preview: PayRunPreview; onChange: () => void }) {
  const { waitingAdjustments, waitingAdjustmentCount } = preview;
  if (waitingAdjustmentCount === 0) return null;
  return (
    <>
      <CaptionedHeading
        title="Corrections that wait"
        caption="Too large to come off this run"
        listedCount={waitingAdjustments.length}
        totalCount={waitingAdjustmentCount}
      />
      <AdjustmentsCard adjustments={waitingAdjustments} onWriteOffClosed={onChange} />
    </>
  );
}

export function PayRunPreviewScreen() {
  const today = useToday();
  const [weekStart, setWeekStart] = useState(getLastWeekStart(today));
  // A copy, so that a refetch cannot change the amounts in the open dialog.
  const [previewToConfirm, setPreviewToConfirm] = useState<PayRunPreview | null>(null);
  const [stalePreview, setStalePreview] = useState<PayRunPreview | null>(null);
  const { data: preview, isError, isFetching, refetch } = usePayRunPreview(weekStart);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const canRun = preview !== undefined && !isError && hasDocuments(preview);

  function selectWeek(selectedWeekStart: string) {
    setStalePreview(null);
    setWeekStart(selectedWeekStart);
  }

  function showNewTotal() {
    setStalePreview(previewToConfirm);
    setPreviewToConfirm(null);
    void refetch();
  }

  const isReloadingStalePreview = stalePreview !== null && isFetching;
  return (
    <Screen
      offlineMessage="Offline. A pay run needs a connection."
      header={
        <ScreenHeader title="Pay run preview" subtitle="Nothing is issued until you confirm">
          <WeekPicker weekStart={weekStart} isCurrentWeek={isCurrentWeek} onChange={selectWeek} />
        </ScreenHeader>
      }
      footer={
        canRun && (
          <FooterTotal label="To chefs" value={formatPence(preview.statementTotals.totalPence)}>
            <Button
              label="Run pay"
              offlineLabel="You’re offline"
              isLoading={isFetching}
              onPress={() => setPreviewToConfirm(preview)}
            />
          </FooterTotal>
        )
      }
    >
      <ScrollContent>
        {preview && !isError && !isReloadingStalePreview ? (
          <>
            {stalePreview && <ChangedTotalNotice stalePreview={stalePreview} preview={preview} />}
            <SetAsideShifts {...preview} />
            <PayableSummary preview={preview} />
            <WaitingAdjustments preview={preview} onChange={() => void refetch()} />
            <WaitingShifts {...preview} />
          </>
        ) : (
          <PendingState isError={isError && !isFetching} retry={() => void refetch()} skeleton="detail" />
        )}
      </ScrollContent>
      {previewToConfirm && (
        <StartPayRunDialog
          weekStart={weekStart}
          isCurrentWeek={isCurrentWeek}
          preview={previewToConfirm}
          onPreviewStale={showNewTotal}
          onCancel={() => setPreviewToConfirm(null)}
        />
      )}
    </Screen>
  );
}
