import { useState } from 'react';

import { rateField } from '../../../domain/core/fields';
import { formatPence } from '../../../domain/core/money';
import { formatRateFilter, formatShortRate } from '../../../domain/matching/format-match';
import { Button } from '../../shared/controls/Button';
import { ChipSelect } from '../../shared/controls/ChipSelect';
import { Sheet } from '../../shared/overlays/Sheet';
import { RateStepper } from '../RateStepper';

const INITIAL_RATE_PENCE = 1800;
const PRESET_RATES_PENCE = [1500, INITIAL_RATE_PENCE, 2000, 2500];

interface RateFilterSheetProps {
  minRatePence: number | null;
  onChange: (minRatePence: number | null) => void;
  onClose: () => void;
}

export function RateFilterSheet({ minRatePence, onChange, onClose }: RateFilterSheetProps) {
  const [rateText, setRateText] = useState(formatPence(minRatePence ?? INITIAL_RATE_PENCE));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: ratePence, error } = rateField.safeParse(rateText);
  function submitRate() {
    setIsSubmitted(true);
    if (ratePence !== undefined) onChange(ratePence);
  }
  return (
    <Sheet
      title="Hourly rate"
      onClose={onClose}
      footer={
        <>
          <Button
            label={ratePence === undefined ? 'Show jobs' : `Show jobs from ${formatShortRate(ratePence)}`}
            onPress={submitRate}
          />
          <Button label="Any rate" variant="text" isCompact onPress={() => onChange(null)} />
        </>
      }
    >
      <RateStepper
        label="Lowest rate"
        value={rateText}
        error={isSubmitted ? error?.issues[0]?.message : null}
        onChange={setRateText}
      />
      <ChipSelect
        label="Common rates"
        options={PRESET_RATES_PENCE}
        getLabel={formatRateFilter}
        value={ratePence}
        onChange={(presetPence) => setRateText(formatPence(presetPence))}
      />
    </Sheet>
  );
}
