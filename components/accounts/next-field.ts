import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Returns the props that make a field's return key focus `nextName` and keep the keyboard open. */
export function getNextFieldProps<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  nextName: FieldPath<Values>,
) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  } satisfies TextInputProps;
}
