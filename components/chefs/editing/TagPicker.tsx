import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';

import { removeDuplicateTags } from '../../../domain/chefs/chef-tags';
import { createTagField, type ExperienceInput } from '../../../domain/chefs/contracts';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { Button } from '../../shared/controls/Button';
import { Chip } from '../../shared/controls/Chip';
import { ChipMultiSelect } from '../../shared/controls/ChipSelect';
import { FieldError } from '../../shared/forms/Field';
import { FormTextField } from '../../shared/forms/FormTextField';
import { Card } from '../../shared/layout/Card';
import { Sheet } from '../../shared/overlays/Sheet';

interface NewTagSheetProps {
  noun: string;
  onAdd: (tag: string) => void;
  onClose: () => void;
}

function NewTagSheet({ noun, onAdd, onClose }: NewTagSheetProps) {
  const { control, handleSubmit } = useSchemaForm(z.object({ tag: createTagField(noun) }), { tag: '' });
  const submitTag = handleSubmit(({ tag }) => onAdd(tag.trim()));
  return (
    <Sheet title={`Add a ${noun}`} onClose={onClose} footer={<Button label="Add" onPress={submitTag} />}>
      <FormTextField
        control={control}
        name="tag"
        label={`Your ${noun}`}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitTag()}
      />
    </Sheet>
  );
}

interface TagPickerProps {
  control: Control<ExperienceInput>;
  name: 'cuisines' | 'skills';
  label: string;
  /** The singular of `label`, in lower case. */
  noun: string;
  suggestions: string[];
}

export function TagPicker({ control, name, label, noun, suggestions }: TagPickerProps) {
  const { field, fieldState } = useController({ control, name });
  // A custom tag stays an option when it is deselected, so that one tap restores it.
  const [options, setOptions] = useState(() => [...new Set([...suggestions, ...field.value])]);
  const [isAdding, setIsAdding] = useState(false);

  function changeTags(tags: string[]) {
    field.onChange(tags);
    // Chips emit no blur event, and `onTouched` mode validates a field only after one.
    field.onBlur();
  }

  function addTag(text: string) {
    const tag = options.find((option) => option.toLowerCase() === text.toLowerCase()) ?? text;
    setOptions(removeDuplicateTags([...options, tag]));
    changeTags(removeDuplicateTags([...field.value, tag]));
    setIsAdding(false);
  }

  return (
    <Card label={label}>
      <ChipMultiSelect
        label={label}
        options={options}
        getLabel={String}
        values={field.value}
        onChange={changeTags}
      />
      <View className="-mb-1 -mt-2 items-start">
        <Chip label={`Add a ${noun}`} icon={Plus} onPress={() => setIsAdding(true)} />
      </View>
      <FieldError message={fieldState.error?.message} />
      {isAdding && <NewTagSheet noun={noun} onAdd={addTag} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
