import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../../domain/bookings/booking';
import { rateField } from '../../../domain/core/fields';
import { CHEF_LEVELS, getLevelRank, LEVEL_SHORT_LABELS } from '../../../domain/core/levels';
import { formatPence } from '../../../domain/core/money';
import { WORK_TYPE_LABELS, WORK_TYPES } from '../../../domain/core/work-types';
import type { FeedCriteria } from '../../../domain/matching/feed/feed';
import {
  DEFAULT_SHEET_FILTERS,
  JOB_SORT_KEYS,
  START_PERIODS,
  type JobFilters,
} from '../../../domain/matching/feed/filters';
import { SORT_LABELS } from '../../../domain/matching/feed/format-filters';
import { formatJobCount } from '../../../domain/matching/format-match';
import { useJobCount } from '../../../hooks/matching/use-job-count';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Button } from '../../shared/controls/Button';
import { Chip } from '../../shared/controls/Chip';
import { toggleValue } from '../../shared/controls/ChipSelect';
import { Field } from '../../shared/forms/Field';
import { Sheet } from '../../shared/overlays/Sheet';
import { RateStepper } from '../RateStepper';

const START_PERIOD_LABELS = { morning: 'Morning', midday: 'Midday', evening: 'Evening' };
const START_PERIOD_ICONS = { morning: Sunrise, midday: Sun, evening: Moon };
const START_PERIOD_DESCRIPTIONS = {
  morning: 'Morning, before 11:00',
  midday: 'Midday, 11:00 to 15:00',
  evening: 'Evening, from 15:00',
};

interface OptionRowProps<Option extends string> {
  label: string;
  role: 'radio' | 'checkbox';
  options: readonly Option[];
  selectedOptions: readonly (Option | null)[];
  labels: Record<Option, string>;
  accessibilityLabels?: Record<Option, string>;
  icons?: Record<Option, LucideIcon>;
  onPress: (option: Option) => void;
}

function OptionRow<Option extends string>(props: OptionRowProps<Option>) {
  const { label, role, options, selectedOptions, labels, accessibilityLabels, icons, onPress } = props;
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Field label={label}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        className="flex-row flex-wrap gap-1.5"
      >
        {options.map((option) => (
          <View key={option} className={isNarrowScreen ? 'grow' : 'flex-1'}>
            <Chip
              isLarge
              role={role}
              label={labels[option]}
              accessibilityLabel={accessibilityLabels?.[option]}
              icon={isNarrowScreen ? undefined : icons?.[option]}
              isSelected={selectedOptions.includes(option)}
              onPress={() => onPress(option)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

function formatApplyLabel(jobCount: number | undefined): string {
  if (jobCount === undefined) return 'Show jobs';
  return jobCount === 0 ? 'Save – no jobs fit' : `Show ${formatJobCount(jobCount)}`;
}

interface FiltersSheetProps {
  criteria: FeedCriteria;
  invitedBookings: readonly Booking[];
  onApply: (filters: JobFilters) => void;
  onClose: () => void;
}

/** Edits a draft of the sort and filters, and counts the jobs that it would list. */
export function FiltersSheet({ criteria, invitedBookings, onApply, onClose }: FiltersSheetProps) {
  const { chef, filters: savedFilters } = criteria;
  const [draft, setDraft] = useState(savedFilters);
  const [rateText, setRateText] = useState(
    savedFilters.minRatePence === null ? '' : formatPence(savedFilters.minRatePence),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedRate = rateField.nullable().safeParse(rateText.trim() || null);
  const filters = parsedRate.success ? { ...draft, minRatePence: parsedRate.data } : null;
  const jobCount = useJobCount(filters && { ...criteria, filters }, invitedBookings);
  // A level above the chef's can still be selected from before the profile changed.
  const levelOptions = CHEF_LEVELS.filter(
    (level) => getLevelRank(level) <= getLevelRank(chef.level) || savedFilters.levels.includes(level),
  );

  const updateDraft = (changes: Partial<JobFilters>) => setDraft({ ...draft, ...changes });
  function clearDraft() {
    updateDraft(DEFAULT_SHEET_FILTERS);
    setRateText('');
  }
  function applyDraft() {
    setIsSubmitted(true);
    if (filters) onApply(filters);
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      action={<Button label="Clear" variant="text" isCompact onPress={clearDraft} />}
      footer={<Button label={formatApplyLabel(jobCount)} onPress={applyDraft} />}
    >
      <OptionRow
        label="Sort by"
        role="radio"
        options={JOB_SORT_KEYS}
        labels={SORT_LABELS}
        selectedOptions={[draft.sortKey]}
        onPress={(sortKey) => updateDraft({ sortKey })}
      />
      <OptionRow
        label="Starts"
        role="checkbox"
        options={START_PERIODS}
        labels={START_PERIOD_LABELS}
        accessibilityLabels={START_PERIOD_DESCRIPTIONS}
        icons={START_PERIOD_ICONS}
        selectedOptions={draft.startPeriods}
        onPress={(period) => updateDraft({ startPeriods: toggleValue(draft.startPeriods, period) })}
      />
      {levelOptions.length > 1 && (
        <OptionRow
          label="Level"
          role="checkbox"
          options={levelOptions}
          labels={LEVEL_SHORT_LABELS}
          selectedOptions={draft.levels}
          onPress={(level) => updateDraft({ levels: toggleValue(draft.levels, level) })}
        />
      )}
      <OptionRow
        label="Kind of work"
        role="checkbox"
        options={WORK_TYPES}
        labels={WORK_TYPE_LABELS}
        selectedOptions={[draft.workType]}
        onPress={(workType) => updateDraft({ workType: workType === draft.workType ? null : workType })}
      />
      <RateStepper
        label="Rate from"
        value={rateText}
        firstStepPence={chef.minRatePence}
        error={isSubmitted ? parsedRate.error?.issues[0]?.message : null}
        onChange={setRateText}
      />
    </Sheet>
  );
}
