import { MAX_BOOKING_DAYS, MAX_LEAD_DAYS } from '../../../domain/bookings/booking-limits';
import type { BookingSchedule, ScheduleIssue } from '../../../domain/bookings/booking-schedule';
import { addDays, countDaysBetween } from '../../../domain/core/calendar';
import type { BookingType } from '../../../domain/core/work-types';
import { DateTimeField } from '../../shared/forms/DateTimeField';
import { WeekdayPicker } from './WeekdayPicker';

const START_DATE_LABELS: Record<BookingType, string> = {
  temp_shift: 'Date',
  long_temp: 'First day',
  perm: 'Start date',
};

interface ScheduleDateFieldsProps {
  schedule: BookingSchedule;
  issue: ScheduleIssue | null;
  today: string;
  onChange: (changes: Partial<BookingSchedule>) => void;
}

export function ScheduleDateFields({ schedule, issue, today, onChange }: ScheduleDateFieldsProps) {
  const { type, startDate, endDate, endsNextDay, workingWeekdays } = schedule;
  const getError = (field: ScheduleIssue['field']) => (issue?.field === field ? issue.message : null);

  /** When `nextStartDate` is after `endDate`, `endDate` moves by the same number of days. */
  function changeStartDate(nextStartDate: string) {
    const movedEndDate = addDays(nextStartDate, countDaysBetween(startDate, endDate));
    onChange({ startDate: nextStartDate, endDate: nextStartDate > endDate ? movedEndDate : endDate });
  }

  return (
    <>
      <DateTimeField
        label={START_DATE_LABELS[type]}
        isLabelHidden={type === 'temp_shift'}
        mode="date"
        // An overnight shift that started yesterday can still be running.
        minimumDate={endsNextDay && type !== 'perm' ? addDays(today, -1) : today}
        maximumDate={addDays(today, MAX_LEAD_DAYS)}
        error={getError('startDate')}
        value={startDate}
        onChange={changeStartDate}
      />
      {type === 'long_temp' && (
        <>
          <DateTimeField
            label="Last day"
            mode="date"
            minimumDate={startDate}
            maximumDate={addDays(startDate, MAX_BOOKING_DAYS - 1)}
            error={getError('endDate')}
            value={endDate}
            onChange={(nextEndDate) => onChange({ endDate: nextEndDate })}
          />
          <WeekdayPicker
            weekdays={workingWeekdays}
            error={getError('workingWeekdays')}
            onChange={(weekdays) => onChange({ workingWeekdays: weekdays })}
          />
        </>
      )}
    </>
  );
}
