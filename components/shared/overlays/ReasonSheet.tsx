import type { ReactNode } from 'react';
import * as z from 'zod';

import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { FormTextField } from '../forms/FormTextField';
import { ErrorNotice } from '../states/Notice';
import { Sheet } from './Sheet';

interface ReasonSheetProps {
  title: string;
  description: string;
  /** The callable's schema for the reason. */
  reasonField: z.ZodType<string, string>;
  placeholder: string;
  submitLabel: string;
  offlineLabel: string;
  isSubmitting: boolean;
  errorMessage: string | null;
  onSubmit: (reason: string) => void;
  onClose: () => void;
  /** Shown first, such as the effects of the action. */
  children?: ReactNode;
}

/** Asks for the written reason that a rejection, dispute or withdrawal requires. */
export function ReasonSheet({
  title,
  description,
  reasonField,
  placeholder,
  submitLabel,
  offlineLabel,
  isSubmitting,
  errorMessage,
  onSubmit,
  onClose,
  children,
}: ReasonSheetProps) {
  const { control, handleSubmit, formState } = useSchemaForm(z.object({ reason: reasonField }), {
    reason: '',
  });
  const submitReason = handleSubmit(({ reason }) => onSubmit(reason));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasChanges={formState.isDirty}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label={submitLabel}
            variant="danger"
            isLoading={isSubmitting}
            offlineLabel={offlineLabel}
            onPress={submitReason}
          />
        </>
      }
    >
      {children}
      <AppText color="textSecondary">{description}</AppText>
      <FormTextField control={control} name="reason" label="Reason" placeholder={placeholder} multiline />
    </Sheet>
  );
}
