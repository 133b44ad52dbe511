import { formatPence } from '../../../../domain/core/money';
import { formatDate } from '../../../../domain/core/text/format-dates';
import { formatHours } from '../../../../domain/core/text/format-text';
import type { PayAdjustment } from '../../../../domain/pay/adjustment';
import type { NotificationContent } from '../../notifications/add-notification';

const PARTY_WORDS = {
  chef: { amount: 'gross pay', document: 'statement' },
  client: { amount: 'wages', document: 'invoice' },
};

function buildAdjustmentNotification(
  { id, party, partyId, shiftId, chefId, clientId, chefName, venueName, date }: PayAdjustment,
  { event, title, body }: { event: string; title: string; body: string },
): NotificationContent {
  const isChef = party === 'chef';
  return {
    id: `adjustment_${id}_${event}`,
    userId: partyId,
    type: 'pay',
    title,
    body: `${isChef ? venueName : `${chefName} at ${venueName}`}, ${formatDate(date)}. ${body}`,
    payload: { screen: isChef ? 'shift' : 'timesheet', shiftId },
    subjectUserId: isChef ? clientId : chefId,
  };
}

export function buildAdjustedNotification(adjustment: PayAdjustment): NotificationContent {
  const { party, hours, finalHours, grossPence, reason } = adjustment;
  const words = PARTY_WORDS[party];
  if (adjustment.status === 'nothing_due') {
    return buildAdjustmentNotification(adjustment, {
      event: 'opened',
      title: `Hours corrected to ${formatHours(finalHours)}`,
      body: `Your next ${words.document} doesn’t change. Reason: ${reason}`,
    });
  }
  const amount = `${formatPence(Math.abs(grossPence))} ${words.amount}`;
  const effect =
    grossPence < 0
      ? `${amount} comes off the next ${words.document} that covers it.`
      : `${amount} is added to your next ${words.document}.`;
  return buildAdjustmentNotification(adjustment, {
    event: 'opened',
    title: `Hours corrected from ${formatHours(finalHours - hours)} to ${formatHours(finalHours)}`,
    body: `${effect} Reason: ${reason}`,
  });
}

export function buildWrittenOffNotification(adjustment: PayAdjustment, reason: string): NotificationContent {
  const words = PARTY_WORDS[adjustment.party];
  return buildAdjustmentNotification(adjustment, {
    event: 'written_off',
    title: 'A correction is written off',
    body: `${formatPence(-adjustment.grossPence)} ${words.amount} won’t come off your next ${words.document}. Reason: ${reason}`,
  });
}
