import { useState } from 'react';

import { useGateways } from '../../../lib/gateways/context';
import type { DateTimePickerProps } from '../../../lib/gateways/types';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

/** The picker shows an out-of-range value as the nearest limit, without reporting a change. */
function clampValue({ value, minimumDate = value, maximumDate = value }: DateTimePickerProps): string {
  if (value < minimumDate) return minimumDate;
  return value > maximumDate ? maximumDate : value;
}

/** Asks for one date or time with the platform's picker. Mount it to open it; `onChange` or `onDismiss` ends it. */
export function DateTimePrompt({ title, ...pickerProps }: DateTimePickerProps & { title: string }) {
  const { presentation, Picker } = useGateways().dateTimePicker;
  const [draftValue, setDraftValue] = useState(() => clampValue(pickerProps));
  if (presentation === 'dialog') return <Picker {...pickerProps} />;
  return (
    <Sheet
      title={title}
      onClose={pickerProps.onDismiss}
      footer={<Button label="Done" onPress={() => pickerProps.onChange(draftValue)} />}
    >
      <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
    </Sheet>
  );
}
