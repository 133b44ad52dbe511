import type { LucideIcon } from 'lucide-react-native';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getMaxFontScale, TEXT_STYLES, useColors } from '../../../lib/theme';
import { Icon } from '../Icon';
import { Field, getInputBoxClass, type FieldProps } from './Field';

/** The keyboard and autofill for each kind of value. Spread one into a text field. */
export const INPUT_PRESETS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  street: { autoComplete: 'address-line1', autoCapitalize: 'words', autoCorrect: false },
  town: { textContentType: 'addressCity', autoCapitalize: 'words', autoCorrect: false },
  postcode: { autoComplete: 'postal-code', autoCapitalize: 'characters', autoCorrect: false },
  money: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'className'> {
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = false,
  className,
  icon,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES.input;
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} className={className}>
      <View className={getInputBoxClass({ hasError: isInvalid || Boolean(error), isFocused })}>
        {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={getMaxFontScale('input')}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="flex-1 self-stretch px-0 py-3"
          style={{
            fontFamily,
            fontSize,
            color: colors.textPrimary,
            minHeight: inputProps.multiline ? 104 : undefined,
          }}
        />
      </View>
    </Field>
  );
}
