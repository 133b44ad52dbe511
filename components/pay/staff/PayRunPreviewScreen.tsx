import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';

import { getWeekStart } from '../../../domain/bookings/schedule';
import { formatCount } from '../../../domain/core/format-text';
import { formatPence } from '../../../domain/core/money';
import type { PayRunPreview } from '../../../domain/pay/contracts';
import { addWeeks, formatWeek, getLastWeekStart } from '../../../domain/pay/pay-weeks';
import { useToday } from '../../../hooks/core/use-now';
import { usePayRunPreview } from '../../../hooks/pay/use-pay-runs';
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
import { PayRunTotalsCards } from './PayRunTotalsCards';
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

function PayableSummary({ preview }: { preview: PayRunPreview }) {
  if (preview.statementTotals.shiftCount === 0) {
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
          description="Only shifts approved since then are included."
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
    </>
  );
}

export function PayRunPreviewScreen() {
  const today = useToday();
  const [weekStart, setWeekStart] = useState(getLastWeekStart(today));
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: preview, isError, isFetching, refetch } = usePayRunPreview(weekStart);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const canRun = preview !== undefined && !isError && preview.statementTotals.shiftCount > 0;
  return (
    <Screen
      offlineMessage="Offline. A pay run needs a connection."
      header={
        <ScreenHeader title="Pay run preview" subtitle="Nothing is issued until you confirm">
          <WeekPicker weekStart={weekStart} isCurrentWeek={isCurrentWeek} onChange={setWeekStart} />
        </ScreenHeader>
      }
      footer={
        canRun && (
          <FooterTotal label="To chefs" value={formatPence(preview.statementTotals.totalPence)}>
            <Button
              label="Run pay"
              offlineLabel="You’re offline"
              isLoading={isFetching}
              onPress={() => setIsConfirming(true)}
            />
          </FooterTotal>
        )
      }
    >
      <ScrollContent>
        {preview && !isError ? (
          <>
            <PayableSummary preview={preview} />
            <WaitingShifts {...preview} />
          </>
        ) : (
          <PendingState isError={isError && !isFetching} retry={() => void refetch()} skeleton="detail" />
        )}
      </ScrollContent>
      {isConfirming && preview && (
        <StartPayRunDialog
          weekStart={weekStart}
          isCurrentWeek={isCurrentWeek}
          totals={preview}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
