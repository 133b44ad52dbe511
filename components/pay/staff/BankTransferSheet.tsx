import { formatPence } from '../../../domain/core/money';
import { recordBankTransferSchema } from '../../../domain/pay/contracts';
import type { Invoice } from '../../../domain/pay/invoice';
import { useRecordBankTransfer } from '../../../hooks/pay/use-invoices';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { FormTextField } from '../../shared/forms/FormTextField';
import { Sheet } from '../../shared/overlays/Sheet';
import { ErrorNotice } from '../../shared/states/Notice';

export function BankTransferSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const recordTransfer = useRecordBankTransfer();
  const { control, handleSubmit, formState } = useSchemaForm(recordBankTransferSchema, {
    invoiceId: invoice.id,
    paymentRef: '',
  });
  const submitTransfer = handleSubmit((values) => recordTransfer.mutate(values, { onSuccess: onClose }));
  return (
    <Sheet
      title="Record a transfer"
      onClose={onClose}
      hasChanges={formState.isDirty}
      footer={
        <>
          <ErrorNotice message={recordTransfer.errorMessage} />
          <Button
            label="Mark as paid"
            offlineLabel="Can’t record offline"
            isLoading={recordTransfer.isPending}
            onPress={submitTransfer}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        Check that the full {formatPence(invoice.totalPence)} has arrived from {invoice.customer.name}.
      </AppText>
      <FormTextField
        control={control}
        name="paymentRef"
        label="Reference"
        hint="As it appears on the bank statement"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitTransfer()}
      />
    </Sheet>
  );
}
