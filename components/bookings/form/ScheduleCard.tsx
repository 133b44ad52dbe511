import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_BREAK_MINS, PERMANENT_LISTING_DAYS } from '../../../domain/bookings/booking-limits';
import {
  findScheduleIssue,
  findTimingIssue,
  normalizeSchedule,
  type BookingSchedule,
} from '../../../domain/bookings/booking-schedule';
import type { BookingFormValues } from '../../../domain/bookings/contracts';
import { formatBookingDates } from '../../../domain/bookings/format-booking';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatCount } from '../../../domain/core/text/format-text';
import { BOOKING_TYPES, type BookingType } from '../../../domain/core/work-types';
import { listRemainingShifts } from '../../../domain/hiring/shift-clash';
import { AppText } from '../../shared/AppText';
import { ChipSelect } from '../../shared/controls/ChipSelect';
import { Stepper } from '../../shared/controls/Stepper';
import { SwitchRow } from '../../shared/controls/SwitchRow';
import { DateTimeField } from '../../shared/forms/DateTimeField';
import { FieldError } from '../../shared/forms/Field';
import { Card } from '../../shared/layout/Card';
import { Notice } from '../../shared/states/Notice';
import { ScheduleDateFields } from './ScheduleDateFields';

const BREAK_STEP_MINS = 15;
const TYPE_LABELS: Record<BookingType, string> = {
  temp_shift: 'One shift',
  long_temp: 'Long-term',
  perm: 'Permanent',
};

function SchedulePreview({ schedule, now }: { schedule: BookingSchedule; now: number }) {
  if (schedule.type === 'temp_shift') return null;
  if (schedule.type === 'perm') {
    return (
      <Notice
        tone="info"
        icon={Briefcase}
        title={`Listed for ${PERMANENT_LISTING_DAYS} days`}
        description="Give the typical hours. A permanent hire has no shifts or timesheets in the app."
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon={CalendarDays}
      title={`${formatCount(listRemainingShifts(schedule, now).length, 'shift')} for each chef`}
      description={formatBookingDates(normalizeSchedule(schedule, now))}
    />
  );
}

/** The fields constrain each other, so an issue is shown as soon as any of them causes it. */
export function ScheduleCard({ now }: { now: number }) {
  const { value: schedule, onChange } = useController<BookingFormValues, 'schedule'>({
    name: 'schedule',
  }).field;
  const issue = findScheduleIssue(schedule) ?? findTimingIssue(schedule, now);

  function updateSchedule(changes: Partial<BookingSchedule>) {
    onChange({ ...schedule, ...changes });
  }

  return (
    <Card label="When?">
      <ChipSelect
        label="Booking type"
        isJustified
        options={BOOKING_TYPES}
        getLabel={(type) => TYPE_LABELS[type]}
        value={schedule.type}
        onChange={(type) => updateSchedule({ type })}
      />
      <ScheduleDateFields
        schedule={schedule}
        issue={issue}
        today={getLondonDate(now)}
        onChange={updateSchedule}
      />
      <View className="flex-row flex-wrap items-center gap-2.5">
        <DateTimeField
          label="Start time"
          isLabelHidden
          className="min-w-[104px] flex-1"
          mode="time"
          value={schedule.shiftStart}
          onChange={(shiftStart) => updateSchedule({ shiftStart })}
        />
        <AppText color="textMuted">to</AppText>
        <DateTimeField
          label="End time"
          isLabelHidden
          className="min-w-[104px] flex-1"
          mode="time"
          isInvalid={issue?.field === 'shiftEnd'}
          value={schedule.shiftEnd}
          onChange={(shiftEnd) => updateSchedule({ shiftEnd })}
        />
      </View>
      {issue?.field === 'shiftEnd' && <FieldError message={issue.message} />}
      <View className="gap-1">
        <SwitchRow
          label="Finishes the next day"
          value={schedule.endsNextDay}
          onChange={(endsNextDay) => updateSchedule({ endsNextDay })}
        />
        <Stepper
          label="Unpaid break"
          hint="In minutes"
          min={0}
          max={MAX_BREAK_MINS}
          step={BREAK_STEP_MINS}
          value={schedule.breakMins}
          onChange={(breakMins) => updateSchedule({ breakMins })}
        />
      </View>
      {issue?.field === 'breakMins' && <FieldError message={issue.message} />}
      {!issue && <SchedulePreview schedule={schedule} now={now} />}
    </Card>
  );
}
