import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { DOCUMENT_KIND_LABELS } from '../../../domain/chefs/chef-document';
import { documentPhotoSchema } from '../../../domain/chefs/contracts';
import { useRemoveCertificate, useUploadDocument } from '../../../hooks/chefs/use-profile-changes';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { PhotoField } from './PhotoField';
import { ProfileEditor, ProfileFormLoader, type ProfileFormProps } from './ProfileEditor';

function RemoveCertificateButton({ documentId }: { documentId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const removeCertificateMutation = useRemoveCertificate();
  return (
    <>
      <Button label="Remove certificate" variant="text" icon={Trash} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Remove your certificate?"
          message="We’ll delete the photo and take the badge off your profile."
          confirmLabel="Remove"
          offlineLabel="Can’t remove offline"
          isDestructive
          isLoading={removeCertificateMutation.isPending || removeCertificateMutation.isSuccess}
          errorMessage={removeCertificateMutation.errorMessage}
          onConfirm={() => removeCertificateMutation.mutate({ documentId })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function CertificateForm({ title, profile: { foodHygieneDocumentId } }: ProfileFormProps) {
  const form = useSchemaForm(documentPhotoSchema, { photo: undefined });
  const uploadDocumentMutation = useUploadDocument();
  return (
    <ProfileEditor
      title={title}
      form={form}
      saveState={uploadDocumentMutation}
      onSave={({ photo }) => uploadDocumentMutation.mutate({ kind: 'food_hygiene', photo })}
    >
      <AppText color="textSecondary">
        This is optional. Venues see a badge on your profile, but not the certificate itself.
      </AppText>
      <PhotoField control={form.control} kind="food_hygiene" currentDocumentId={foodHygieneDocumentId} />
      {foodHygieneDocumentId !== null && <RemoveCertificateButton documentId={foodHygieneDocumentId} />}
    </ProfileEditor>
  );
}

export function EditCertificateScreen() {
  return <ProfileFormLoader title={DOCUMENT_KIND_LABELS.food_hygiene} Form={CertificateForm} />;
}
