import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { reportFormSchema, type RequestedTarget } from '../../domain/moderation/contracts';
import { CONTEXT_MESSAGE_COUNT, REPORT_REASON_LABELS, REPORT_REASONS } from '../../domain/moderation/report';
import { useSubmitReport } from '../../hooks/moderation/use-reports';
import { useSchemaForm } from '../../hooks/ui/use-schema-form';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { ChipSelect } from '../shared/controls/ChipSelect';
import { FieldError } from '../shared/forms/Field';
import { FormTextField } from '../shared/forms/FormTextField';
import { Sheet } from '../shared/overlays/Sheet';
import { ErrorNotice } from '../shared/states/Notice';

interface ReportSheetProps {
  title: string;
  target: RequestedTarget;
  onClose: () => void;
}

export function ReportSheet({ title, target, onClose }: ReportSheetProps) {
  const submitReport = useSubmitReport();
  const { control, handleSubmit, formState } = useSchemaForm(reportFormSchema, { details: '' });
  const submitForm = handleSubmit((values) =>
    submitReport.mutate({ ...values, target }, { onSuccess: onClose }),
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasChanges={Boolean(formState.dirtyFields.details)}
      footer={
        <>
          <ErrorNotice message={submitReport.errorMessage} />
          <Button
            label="Send report"
            offlineLabel="Go online to report"
            isLoading={submitReport.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {target.kind === 'message'
          ? `Our team will see this message and the ${CONTEXT_MESSAGE_COUNT} before it. `
          : 'Our team reads every report. '}
        We won’t say who reported it. If anyone is in danger, call 999.
      </AppText>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <View className="gap-2">
            <AppText variant="label" color="textMuted">
              What’s wrong?
            </AppText>
            <ChipSelect
              label="What’s wrong?"
              options={REPORT_REASONS}
              getLabel={(reason) => REPORT_REASON_LABELS[reason]}
              value={field.value}
              onChange={field.onChange}
            />
            <FieldError message={fieldState.error?.message} />
          </View>
        )}
      />
      <FormTextField
        control={control}
        name="details"
        label="More detail"
        placeholder="Anything that helps us understand"
        multiline
      />
    </Sheet>
  );
}
