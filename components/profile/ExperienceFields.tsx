import { useController, type Control } from 'react-hook-form';

import type { ExperienceInput } from '../../domain/callables/chefs';
import { SUGGESTED_CUISINES, SUGGESTED_SKILLS } from '../../domain/chef-tags';
import { CHEF_LEVELS, LEVEL_LABELS } from '../../domain/levels';
import { Card } from '../shared/Card';
import { ChipSelect } from '../shared/ChipSelect';
import { Field } from '../shared/Field';
import { TagPicker } from './TagPicker';

export function ExperienceFields({ control }: { control: Control<ExperienceInput> }) {
  const { field, fieldState } = useController({ control, name: 'level' });
  return (
    <>
      <Card label="Level">
        <Field
          label="Level"
          isLabelHidden
          hint="You’ll see jobs at this level and below."
          error={fieldState.error?.message}
        >
          <ChipSelect
            label="Level"
            options={CHEF_LEVELS}
            getLabel={(level) => LEVEL_LABELS[level]}
            value={field.value}
            onChange={field.onChange}
          />
        </Field>
      </Card>
      <TagPicker
        control={control}
        name="cuisines"
        label="Cuisines"
        noun="cuisine"
        suggestions={SUGGESTED_CUISINES}
      />
      <TagPicker control={control} name="skills" label="Skills" noun="skill" suggestions={SUGGESTED_SKILLS} />
    </>
  );
}
