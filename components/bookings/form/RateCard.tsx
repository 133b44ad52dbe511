import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { NATIONAL_LIVING_WAGE } from '../../../domain/bookings/booking-limits';
import type { EditBookingValues } from '../../../domain/bookings/contracts';
import { rateField } from '../../../domain/core/fields';
import { formatPence } from '../../../domain/core/money';
import { formatDate } from '../../../domain/core/text/format-dates';
import { AppText } from '../../shared/AppText';
import { FieldError } from '../../shared/forms/Field';
import { INPUT_PRESETS, TextField } from '../../shared/forms/TextField';
import { Card } from '../../shared/layout/Card';
import { Notice } from '../../shared/states/Notice';

function LivingWageNotice({ rate }: { rate: string }) {
  const ratePence = rateField.safeParse(rate).data;
  if (ratePence === undefined || ratePence >= NATIONAL_LIVING_WAGE.ratePence) return null;
  const effectiveDate = formatDate(NATIONAL_LIVING_WAGE.effectiveDate, 'd MMMM yyyy');
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title="Under the legal minimum for workers aged 21 and over"
      description={`The National Living Wage is ${formatPence(NATIONAL_LIVING_WAGE.ratePence)} an hour from ${effectiveDate}.`}
    />
  );
}

interface RateCardProps {
  /** Receives the rate as typed. */
  renderNotice: (rate: string) => ReactNode;
  /** Shown between the rate and its notices. */
  children?: ReactNode;
}

/** Edits the `rate` of the enclosing form. */
export function RateCard({ renderNotice, children }: RateCardProps) {
  const {
    field: { ref, value: rate, onChange, onBlur },
    fieldState,
  } = useController<EditBookingValues, 'rate'>({ name: 'rate' });

  function formatOnBlur() {
    const ratePence = rateField.safeParse(rate).data;
    if (ratePence !== undefined) onChange(formatPence(ratePence));
    onBlur();
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="label" color="textMuted" role="heading">
            Hourly rate
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Before holiday pay
          </AppText>
        </View>
        <TextField
          {...INPUT_PRESETS.money}
          ref={ref}
          label="Hourly rate"
          isLabelHidden
          className="w-2/5 min-w-[100px]"
          placeholder="£0.00"
          returnKeyType="done"
          selectTextOnFocus
          isInvalid={fieldState.invalid}
          value={rate}
          onChangeText={onChange}
          onBlur={formatOnBlur}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      {children}
      <LivingWageNotice rate={rate} />
      {renderNotice(rate)}
    </Card>
  );
}
