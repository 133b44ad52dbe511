import Lock from 'lucide-react-native/icons/lock';
import type { UseFormReturn } from 'react-hook-form';

import type { BankDetailsInput } from '../../../domain/chefs/contracts';
import { FormTextField } from '../../shared/forms/FormTextField';
import { INPUT_PRESETS } from '../../shared/forms/TextField';
import { Card } from '../../shared/layout/Card';
import { Notice } from '../../shared/states/Notice';

export const EMPTY_BANK_DETAILS: BankDetailsInput = { accountName: '', sortCode: '', accountNumber: '' };

export function BankDetailsFields({ form }: { form: UseFormReturn<BankDetailsInput> }) {
  return (
    <>
      <Card>
        <FormTextField
          {...INPUT_PRESETS.name}
          control={form.control}
          name="accountName"
          label="Name on the account"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('sortCode')}
        />
        <FormTextField
          control={form.control}
          name="sortCode"
          label="Sort code"
          placeholder="6 digits"
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('accountNumber')}
        />
        <FormTextField
          control={form.control}
          name="accountNumber"
          label="Account number"
          placeholder="8 digits"
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="done"
        />
      </Card>
      <Notice
        tone="neutral"
        icon={Lock}
        title="Only used to pay you"
        description="We store your bank details encrypted. Venues never see them."
      />
    </>
  );
}
