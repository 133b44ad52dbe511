import Landmark from 'lucide-react-native/icons/landmark';

import { bankDetailsSchema } from '../../../domain/chefs/contracts';
import { useUpdateBankDetails } from '../../../hooks/chefs/use-profile-changes';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { BankDetailsFields, EMPTY_BANK_DETAILS } from './BankDetailsFields';
import { ProfileEditor, ProfileFormLoader, type ProfileFormProps } from './ProfileEditor';

function BankDetailsForm({ title, profile }: ProfileFormProps) {
  const form = useSchemaForm(bankDetailsSchema, EMPTY_BANK_DETAILS);
  const updateBankDetailsMutation = useUpdateBankDetails();
  return (
    <ProfileEditor
      title={title}
      form={form}
      saveState={updateBankDetailsMutation}
      onSave={updateBankDetailsMutation.mutate}
    >
      <Card>
        <DetailRow
          icon={Landmark}
          tone="success"
          title={`Account ending ${profile.bankAccountLastDigits}`}
          description="Your pay goes here. Enter another account to replace it."
        />
      </Card>
      <BankDetailsFields form={form} />
    </ProfileEditor>
  );
}

export function EditBankDetailsScreen() {
  return <ProfileFormLoader title="Bank account" Form={BankDetailsForm} />;
}
