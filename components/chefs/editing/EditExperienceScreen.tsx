import { experienceSchema } from '../../../domain/chefs/contracts';
import { requiresReverification } from '../../../domain/chefs/verification';
import { useUpdateExperience } from '../../../hooks/chefs/use-profile-changes';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { ExperienceFields } from './ExperienceFields';
import { ProfileEditor, ProfileFormLoader, type ProfileFormProps } from './ProfileEditor';

function ExperienceForm({ title, profile }: ProfileFormProps) {
  const { level, cuisines, skills } = profile;
  const form = useSchemaForm(experienceSchema, { level, cuisines, skills });
  const updateExperienceMutation = useUpdateExperience();
  return (
    <ProfileEditor
      title={title}
      form={form}
      saveState={updateExperienceMutation}
      onSave={updateExperienceMutation.mutate}
      requiresReverification={(values) => requiresReverification(profile, values)}
    >
      <ExperienceFields control={form.control} />
    </ProfileEditor>
  );
}

export function EditExperienceScreen() {
  return <ProfileFormLoader title="Level and skills" Form={ExperienceForm} />;
}
