import { personalDetailsSchema } from '../../../domain/chefs/contracts';
import { requiresReverification } from '../../../domain/chefs/verification';
import { formatPhoneNumber } from '../../../domain/core/text/format-phone';
import { useUser } from '../../../hooks/auth/use-session';
import { useUpdatePersonalDetails } from '../../../hooks/chefs/use-profile-changes';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { PersonalDetailsFields } from './PersonalDetailsFields';
import { ProfileEditor, ProfileFormLoader, type ProfileFormProps } from './ProfileEditor';

function PersonalDetailsForm({ title, profile }: ProfileFormProps) {
  const phone = formatPhoneNumber(useUser().phone ?? '');
  const form = useSchemaForm(personalDetailsSchema, { fullName: profile.fullName, phone });
  const updateDetailsMutation = useUpdatePersonalDetails();
  return (
    <ProfileEditor
      title={title}
      form={form}
      saveState={updateDetailsMutation}
      onSave={updateDetailsMutation.mutate}
      requiresReverification={(values) =>
        requiresReverification(profile, personalDetailsSchema.parse(values))
      }
    >
      <PersonalDetailsFields form={form} />
    </ProfileEditor>
  );
}

export function EditPersonalDetailsScreen() {
  return <ProfileFormLoader title="Name and phone" Form={PersonalDetailsForm} />;
}
