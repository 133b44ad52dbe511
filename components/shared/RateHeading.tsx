import { useWindowDimensions, View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import { NO_RATE_PENCE } from '../../domain/bookings/booking-limits';
import { formatPence } from '../../domain/core/money';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { AppText } from './AppText';
import { RowLabel } from './controls/RowLabel';
import { VenueTile } from './VenueTile';

/** Below this window width divided by the font scale, a long word in the title does not fit beside the rate. */
const MIN_ROW_WIDTH = 300;

interface RateHeadingProps {
  job: Pick<Booking, 'venueType' | 'ratePence'>;
  title: string;
  description: string;
}

/** The main row of a job's card: the venue's tile where there is room, a label and the hourly rate. */
export function RateHeading({ job, title, description }: RateHeadingProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const hasRate = job.ratePence !== NO_RATE_PENCE;
  const rateText = hasRate ? formatPence(job.ratePence) : '£ –';
  const unitText = hasRate ? 'an hour' : 'no rate yet';
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_ROW_WIDTH) {
    return (
      <View className="gap-1">
        <View className="flex-row">
          <RowLabel title={title} titleVariant="subheading" description={description} />
        </View>
        <AppText variant="title">
          {rateText}
          <AppText variant="caption" color="textMuted">
            {` ${unitText}`}
          </AppText>
        </AppText>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      {!isNarrowScreen && <VenueTile type={job.venueType} />}
      <RowLabel title={title} titleVariant="subheading" description={description} />
      <View className="items-end">
        <AppText variant="title">{rateText}</AppText>
        <AppText variant="caption" color="textMuted" className="-mt-1">
          {unitText}
        </AppText>
      </View>
    </View>
  );
}
