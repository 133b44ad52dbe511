import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../../domain/core/durations';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getLondonTime } from '../../../domain/core/london-time';
import { formatPence } from '../../../domain/core/money';
import { formatTimeRange } from '../../../domain/core/text/format-dates';
import { canClockIn, canClockOut, getClockInOpensAt } from '../../../domain/shifts/clocking';
import { formatDuration } from '../../../domain/shifts/format-shift';
import { useNow } from '../../../hooks/core/use-now';
import { useCurrentShifts } from '../../../hooks/shifts/use-chef-shifts';
import { useRecordClockEvent } from '../../../hooks/shifts/use-clock-queue';
import type { LocalShift } from '../../../lib/clock-queue/local-shift';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { Icon } from '../../shared/Icon';
import type { GradientName } from '../../shared/layout/GradientFill';
import { HeroCard } from '../../shared/layout/HeroCard';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

interface ClockCardProps {
  shift: LocalShift;
  /** Replaces the venue and level before clock-in, on a screen whose header names them. */
  payText?: string;
}

interface ClockHeroProps {
  gradient: GradientName;
  status: string;
  detail: string;
  figure: string;
  caption: string;
  captionVariant?: 'body' | 'caption';
  children: ReactNode;
}

function ClockHero({ gradient, status, detail, figure, caption, captionVariant, children }: ClockHeroProps) {
  return (
    <HeroCard gradient={gradient}>
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2">
        <View className="flex-row items-center gap-1.5 rounded-full bg-onFillShade px-2.5 py-1">
          <View className="h-2 w-2 rounded-full bg-onFill" />
          <AppText variant="badge" color="onFill">
            {status}
          </AppText>
        </View>
        <AppText variant="captionStrong" color="onFill">
          {detail}
        </AppText>
      </View>
      <View>
        <AppText variant="figure" color="onFill">
          {figure}
        </AppText>
        <AppText variant={captionVariant} color="onFill">
          {caption}
        </AppText>
      </View>
      <View className="gap-3 pt-2">{children}</View>
    </HeroCard>
  );
}

/** Waits for the current shifts, which can include an open one, unless they fail to load. */
function ClockInButton({ shiftId }: { shiftId: string }) {
  const recordEvent = useRecordClockEvent();
  const { data: currentShifts, isError } = useCurrentShifts();
  const openShift = currentShifts?.find(({ status }) => status === 'clocked_in');
  const [isConfirming, setIsConfirming] = useState(false);

  async function switchShift(openShiftId: string) {
    setIsConfirming(false);
    if (await recordEvent(openShiftId, 'clock_out')) await recordEvent(shiftId, 'clock_in');
  }

  return (
    <>
      <Button
        label="Clock in"
        icon={LogIn}
        variant="onBrandHero"
        isLoading={currentShifts === undefined && !isError}
        onPress={() => (openShift ? setIsConfirming(true) : void recordEvent(shiftId, 'clock_in'))}
      />
      {isConfirming && openShift && (
        <ConfirmDialog
          title="Clock out first?"
          message={`You’re still clocked in at ${openShift.venueName}, and you can only be on one shift at a time.`}
          confirmLabel="Clock out, then in"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => void switchShift(openShift.id)}
        />
      )}
    </>
  );
}

function ClockInHero({ shift, now, payText }: ClockCardProps & { now: number }) {
  const { startsAt, endsAt } = shift;
  const isOpen = canClockIn(shift, now);
  const remainingMs = Math.ceil((startsAt - now) / MINUTE_MS) * MINUTE_MS;
  return (
    <ClockHero
      gradient="brand"
      status={now < startsAt ? `Starts in ${formatDuration(remainingMs)}` : 'Started'}
      detail={`${formatPence(shift.ratePence)} an hour`}
      figure={formatTimeRange(startsAt, endsAt)}
      captionVariant={payText ? 'caption' : 'body'}
      caption={payText ?? `${shift.venueName} · ${LEVEL_LABELS[shift.level]}`}
    >
      {isOpen ? (
        <ClockInButton shiftId={shift.id} />
      ) : (
        <View className="min-h-control justify-center rounded-full bg-onFillShade px-4 py-2">
          <AppText variant="button" color="onFill" className="text-center">
            {now > endsAt
              ? 'Clock-in has closed'
              : `Clock-in opens at ${getLondonTime(getClockInOpensAt(shift))}`}
          </AppText>
        </View>
      )}
    </ClockHero>
  );
}

function ClockOutHero({ shift, clockInAt, now }: { shift: LocalShift; clockInAt: number; now: number }) {
  const recordEvent = useRecordClockEvent();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnShift = shift.status === 'clocked_in';
  const elapsedText = formatDuration(now - clockInAt);
  const elapsedFraction =
    now >= shift.endsAt ? 1 : Math.max(0, (now - clockInAt) / (shift.endsAt - clockInAt));
  const disputeFigure = shift.disputeSource === 'no_clock_out' ? 'No clock-out' : 'Cancelled';
  return (
    <ClockHero
      gradient={isOnShift ? 'success' : 'accent'}
      status={isOnShift ? 'On shift' : 'Still clocked in'}
      detail={`Clocked in ${getLondonTime(clockInAt)}`}
      figure={isOnShift ? elapsedText : disputeFigure}
      caption={`${shift.venueName} · ${
        isOnShift ? `until ${getLondonTime(shift.endsAt)}` : 'our team will check your hours'
      }`}
    >
      <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-onFillShade">
        <View
          className="h-full min-w-1.5 rounded-full bg-onFill"
          style={{ width: `${elapsedFraction * 100}%` }}
        />
      </View>
      <View>
        <Button
          label="Clock out"
          icon={LogOut}
          variant={isOnShift ? 'onSuccessHero' : 'onBrandHero'}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {shift.isWaitingToSync && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon icon={RefreshCw} size={14} color="onFill" />
          <AppText variant="captionStrong" color="onFill">
            Waiting to sync
          </AppText>
        </View>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Clock out now?"
          message={`You’ve been clocked in at ${shift.venueName} for ${elapsedText}. You can’t clock back in to this shift.`}
          confirmLabel="Yes, clock out"
          cancelLabel="Keep working"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            void recordEvent(shift.id, 'clock_out');
            setIsConfirming(false);
          }}
        />
      )}
    </ClockHero>
  );
}

/** The hero card of an unfinished shift, with its Clock in or Clock out button. */
export function ClockCard({ shift, payText }: ClockCardProps) {
  const now = useNow(REFRESH_INTERVAL_MS);
  return shift.clockInAt !== null && canClockOut(shift) ? (
    <ClockOutHero shift={shift} clockInAt={shift.clockInAt} now={now} />
  ) : (
    <ClockInHero shift={shift} now={now} payText={payText} />
  );
}
