import { clsx } from 'clsx';
import { TextInput, View } from 'react-native';

import { CODE_LENGTH, readCodeInput } from '../../domain/auth/contracts';
import { AppText } from '../shared/AppText';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over a box per digit, so that paste and autofill work as in any text field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const getBorderClass = (index: number) => {
    if (hasError) return 'border-dangerText';
    return index === code.length ? 'border-brandText' : 'border-borderControl';
  };
  return (
    <View>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'min-h-14 flex-1 items-center justify-center rounded-input border',
              getBorderClass(index),
            )}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(readCodeInput(text, code))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS does not deliver touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
