import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';

import { formatPence } from '../../../domain/core/money';
import { formatDate } from '../../../domain/core/text/format-dates';
import { formatCount, preventLineBreaks } from '../../../domain/core/text/format-text';
import { formatDocumentSummary } from '../../../domain/pay/format-pay';
import { calculateStatementAmounts } from '../../../domain/pay/pay-documents';
import type { PayFigure, PayForecast } from '../../../domain/pay/pay-forecast';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { Divider } from '../../shared/layout/Divider';
import { Sheet } from '../../shared/overlays/Sheet';
import { AmountHero } from '../AmountHero';
import { StatementBreakdown } from '../Breakdown';
import { PayLines } from '../PayLines';

type FigureName = Exclude<keyof PayForecast, 'payDate'>;

const FIGURE_TEXT: Record<FigureName, { title: string; description: string }> = {
  next: { title: 'Your next pay', description: 'Tax and National Insurance come off before it reaches you.' },
  overdue: {
    title: 'Still owed to you',
    description: 'We haven’t confirmed this payment yet. Message us if it hasn’t reached you.',
  },
  later: { title: 'Approved for later', description: 'These are paid after your next pay.' },
  unapproved: {
    title: 'Waiting for approval',
    description: 'These are paid once their hours are approved, so the amount can change.',
  },
  waitingAdjustments: {
    title: 'Corrections to come',
    description: 'A reduction waits for a statement that’s large enough to cover it.',
  },
};

const FIGURE_ROWS = [
  { name: 'overdue', icon: Clock, tone: 'warning' },
  { name: 'later', icon: CalendarClock, tone: 'success' },
  { name: 'unapproved', icon: Hourglass, tone: 'warning' },
  { name: 'waitingAdjustments', icon: PencilLine, tone: 'info' },
] as const;

function formatFigureSummary({ lines }: PayFigure): string {
  return formatDocumentSummary({ lines, hours: calculateStatementAmounts(lines).hours });
}

function FigureSheet({
  name,
  figure,
  onClose,
}: {
  name: FigureName;
  figure: PayFigure;
  onClose: () => void;
}) {
  function openShift(shiftId: string) {
    onClose();
    router.navigate(`/chef/shift/${shiftId}`);
  }
  return (
    <Sheet title={FIGURE_TEXT[name].title} onClose={onClose}>
      <AppText color="textSecondary">{FIGURE_TEXT[name].description}</AppText>
      <Divider />
      <PayLines lines={figure.lines} onOpenShift={openShift} />
      <Divider />
      <StatementBreakdown amounts={figure} />
    </Sheet>
  );
}

function NextPayHero({ forecast: { payDate, next }, onOpen }: { forecast: PayForecast; onOpen: () => void }) {
  const hasLines = next.lines.length > 0;
  return (
    <AmountHero
      label={`Next pay · ${formatDate(payDate)}`}
      figure={formatPence(next.totalPence)}
      caption={
        hasLines
          ? `Includes holiday pay · ${preventLineBreaks('before tax')}`
          : 'Shifts count here once the venue approves them'
      }
    >
      {hasLines && (
        <Button
          label={`See ${formatCount(new Set(next.lines.map((line) => line.shiftId)).size, 'shift')}`}
          variant="onBrandHero"
          isCompact
          className="pt-3"
          onPress={onOpen}
        />
      )}
    </AmountHero>
  );
}

export function PayForecastCards({ forecast }: { forecast: PayForecast }) {
  const [openName, setOpenName] = useState<FigureName | null>(null);
  const rows = FIGURE_ROWS.filter(({ name }) => forecast[name].lines.length > 0);
  return (
    <>
      <NextPayHero forecast={forecast} onOpen={() => setOpenName('next')} />
      {rows.length > 0 && (
        <MenuGroup>
          {rows.map(({ name, icon, tone }) => (
            <MenuRow
              key={name}
              icon={icon}
              tone={tone}
              title={FIGURE_TEXT[name].title}
              description={formatFigureSummary(forecast[name])}
              trailing={<AppText variant="button">{formatPence(forecast[name].totalPence)}</AppText>}
              onPress={() => setOpenName(name)}
            />
          ))}
        </MenuGroup>
      )}
      {openName && (
        <FigureSheet name={openName} figure={forecast[openName]} onClose={() => setOpenName(null)} />
      )}
    </>
  );
}
