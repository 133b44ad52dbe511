import { personalDetailsSchema } from '../../domain/callables/chefs';
import { formatPhoneNumber } from '../../domain/format-phone';
import { requiresReverification } from '../../domain/verification';
import { useUpdatePersonalDetails } from '../../hooks/use-profile-changes';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useUser } from '../../hooks/use-session';
import { PersonalDetailsFields } from './PersonalDetailsFields';
import { ProfileEditor, ProfileFormLoader, type ProfileFormProps } from './ProfileEditor';

function PersonalDetailsForm({ title, profile }: ProfileFormProps) {
  const phone = formatPhoneNumber(useUser().phone ?? '');
  const form = useSchemaForm(personalDetailsSchema, { fullName: profile.fullName, phone });
  const updateDetails = useUpdatePersonalDetails();
  return (
    <ProfileEditor
      title={title}
      form={form}
      saveState={updateDetails}
      onSave={updateDetails.mutate}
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
