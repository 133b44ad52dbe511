import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { WORK_TYPE_LABELS, WORK_TYPES } from '../../domain/core/work-types';
import type { MatchPreferenceValues } from '../../domain/matching/contracts';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { toggleValue } from '../shared/controls/ChipSelect';
import { ChoiceCard } from '../shared/controls/ChoiceCard';
import { Field } from '../shared/forms/Field';
import { INPUT_PRESETS, TextField } from '../shared/forms/TextField';
import { RadiusSlider } from './RadiusSlider';
import { RateStepper } from './RateStepper';

const WORK_TYPE_ICONS = { temp: CalendarClock, perm: Briefcase };

interface MatchPreferenceFieldsProps {
  values: MatchPreferenceValues;
  /** The shape of react-hook-form's `formState.errors`. */
  errors: Partial<Record<keyof MatchPreferenceValues, { message?: string }>>;
  onChange: (values: MatchPreferenceValues) => void;
}

/** The inputs of `matchPreferencesSchema`, as a controlled component. */
export function MatchPreferenceFields({ values, errors, onChange }: MatchPreferenceFieldsProps) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="gap-4">
      <TextField
        {...INPUT_PRESETS.postcode}
        label="Home postcode"
        icon={MapPin}
        placeholder="E8 3PH"
        returnKeyType="done"
        value={values.postcode}
        error={errors.postcode?.message}
        onChangeText={(postcode) => onChange({ ...values, postcode })}
      />
      <RadiusSlider radiusKm={values.radiusKm} onChange={(radiusKm) => onChange({ ...values, radiusKm })} />
      <RateStepper
        label="Minimum rate"
        value={values.minRate}
        error={errors.minRate?.message}
        onChange={(minRate) => onChange({ ...values, minRate })}
      />
      <Field label="Kind of work" error={errors.workTypes?.message}>
        <View role="group" aria-label="Kind of work" className="flex-row flex-wrap gap-2">
          {WORK_TYPES.map((workType) => (
            <ChoiceCard
              key={workType}
              role="checkbox"
              className={isNarrowScreen ? 'w-full' : 'min-w-[168px] flex-1'}
              icon={WORK_TYPE_ICONS[workType]}
              title={WORK_TYPE_LABELS[workType]}
              isSelected={values.workTypes.includes(workType)}
              onPress={() => onChange({ ...values, workTypes: toggleValue(values.workTypes, workType) })}
            />
          ))}
        </View>
      </Field>
    </View>
  );
}
