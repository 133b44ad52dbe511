import { DOCUMENT_KIND_LABELS } from '../../../domain/chefs/chef-document';
import { documentPhotoSchema } from '../../../domain/chefs/contracts';
import { requiresReverification } from '../../../domain/chefs/verification';
import { useUploadDocument } from '../../../hooks/chefs/use-profile-changes';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { ProfileEditor, ProfileFormLoader, type ProfileFormProps } from './ProfileEditor';
import { RIGHT_TO_WORK_GUIDANCE, RightToWorkFields } from './RightToWorkFields';

function RightToWorkForm({ title, profile }: ProfileFormProps) {
  const form = useSchemaForm(documentPhotoSchema, { photo: undefined });
  const uploadDocumentMutation = useUploadDocument();
  return (
    <ProfileEditor
      title={title}
      form={form}
      saveState={uploadDocumentMutation}
      onSave={({ photo }) => uploadDocumentMutation.mutate({ kind: 'right_to_work', photo })}
      requiresReverification={({ photo }) =>
        requiresReverification(profile, { rightToWorkDocumentId: photo.documentId })
      }
    >
      <AppText color="textSecondary">{RIGHT_TO_WORK_GUIDANCE}</AppText>
      <RightToWorkFields control={form.control} currentDocumentId={profile.rightToWorkDocumentId} />
    </ProfileEditor>
  );
}

export function EditRightToWorkScreen() {
  return <ProfileFormLoader title={DOCUMENT_KIND_LABELS.right_to_work} Form={RightToWorkForm} />;
}
