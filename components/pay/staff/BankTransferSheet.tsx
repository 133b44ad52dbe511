import { recordBankTransferSchema } from '../../../domain/callables/pay';
import type { Invoice } from '../../../domain/models/invoice';
import { formatPence } from '../../../domain/money';
import { useRecordBankTransfer } from '../../../hooks/use-invoices';
import { useSchemaForm } from '../../../hooks/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/Button';
import { FormTextField } from '../../shared/FormTextField';
import { ErrorNotice } from '../../shared/Notice';
import { Sheet } from '../../shared/Sheet';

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
