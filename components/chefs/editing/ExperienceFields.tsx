import { useController, type Control } from 'react-hook-form';

import { SUGGESTED_CUISINES, SUGGESTED_SKILLS } from '../../../domain/chefs/chef-tags';
import type { ExperienceInput } from '../../../domain/chefs/contracts';
import { CHEF_LEVELS, LEVEL_LABELS } from '../../../domain/core/levels';
import { ChipSelect } from '../../shared/controls/ChipSelect';
import { Field } from '../../shared/forms/Field';
import { Card } from '../../shared/layout/Card';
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
