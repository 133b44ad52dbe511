import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';

import { getLondonDate } from '../../../domain/core/london-time';
import { formatRelativeDate } from '../../../domain/core/text/format-dates';
import { canFindCover } from '../../../domain/hiring/cover';
import type { Shift } from '../../../domain/shifts/shift';
import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { ChefContactRow } from './ChefContactRow';

function CoverStatus({ shift, now }: { shift: Shift; now: number }) {
  const { coverBookingId, chefName } = shift;
  if (coverBookingId === undefined) {
    return canFindCover(shift, now) ? (
      <Badge label="The venue hasn’t posted cover" tone="warning" />
    ) : (
      <Badge label="No cover was posted" />
    );
  }
  return (
    <>
      <Badge label="Cover posted" tone="info" />
      <Button
        label="See cover"
        accessibilityLabel={`See cover for ${chefName}`}
        variant="secondary"
        isCompact
        onPress={() => router.push(`/staff/booking/${coverBookingId}`)}
      />
    </>
  );
}

/** Lists the single shifts that a hired chef dropped or missed. The hire itself can still be active. */
export function AbsencesCard({ shifts, now }: { shifts: Shift[]; now: number }) {
  if (shifts.length === 0) return null;
  return (
    <Card label="Shifts without their chef">
      {shifts.map((shift, index) => {
        const causeText = shift.cancellationCause === 'no_show' ? 'Didn’t turn up' : 'Cancelled';
        return (
          <Fragment key={shift.id}>
            {index > 0 && <Divider />}
            <ChefContactRow
              chefId={shift.chefId}
              name={shift.chefName}
              description={`${formatRelativeDate(shift.date, getLondonDate(now))} · ${causeText}`}
            />
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <CoverStatus shift={shift} now={now} />
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}
