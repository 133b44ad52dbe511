import { View } from 'react-native';

import { Badge } from '../shared/Badge';
import { Field } from '../shared/forms/Field';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';

function TagList({ label, tags }: { label: string; tags: string[] }) {
  return (
    <Field label={label}>
      <View className="flex-row flex-wrap gap-1.5">
        {tags.map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
      </View>
    </Field>
  );
}

export function ExperienceCard({ skills, cuisines }: { skills: string[]; cuisines: string[] }) {
  return (
    <Card>
      <TagList label="Skills" tags={skills} />
      <Divider />
      <TagList label="Cuisines" tags={cuisines} />
    </Card>
  );
}
