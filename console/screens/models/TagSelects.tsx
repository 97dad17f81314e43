import type { ReactElement } from 'react';
import type { ModelTags } from '#domain/api/models';
import { optionsOf, SelectField } from '../../components/Field';
import { strings } from '../../utils/strings';

const words = strings.models;
const OPTIONS = { gender: optionsOf(words.genders), length: optionsOf(words.lengths) };

interface Props {
  tags: Partial<ModelTags>;
  labels?: Record<keyof ModelTags, string>;
  /** The name of the option that sets no tag. Without it, there is none. */
  blank?: string;
  disabled?: boolean;
  onChange: (change: Partial<ModelTags>) => void;
}

export function TagSelects({ tags, labels = words, blank, disabled, onChange }: Props): ReactElement {
  return (
    <>
      {(['gender', 'length'] as const).map((tag) => (
        <SelectField
          key={tag}
          label={labels[tag]}
          options={blank ? [{ value: '', label: blank }, ...OPTIONS[tag]] : OPTIONS[tag]}
          value={tags[tag] ?? ''}
          disabled={disabled}
          onChange={({ target }) => onChange({ [tag]: target.value || undefined })}
        />
      ))}
    </>
  );
}
