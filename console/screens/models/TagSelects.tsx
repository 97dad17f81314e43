import type { ReactElement } from 'react';
import type { ModelTags } from '#domain/api/models';
import { GENDERS, HAIR_LENGTHS } from '#domain/vocabulary';
import { SelectField } from '../../components/Field';
import { useWords } from '../../utils/strings';

interface Props {
  tags: Partial<ModelTags>;
  /** Where in the catalogue the two labels are. */
  labels?: 'tags' | 'queue.tagAll' | 'gallery.filter';
  /** The name of the option that sets no tag. Without it, there is none. */
  blank?: string;
  disabled?: boolean;
  onChange: (change: Partial<ModelTags>) => void;
}

export function TagSelects({ tags, labels = 'tags', blank, disabled, onChange }: Props): ReactElement {
  const { t } = useWords();
  const options = {
    gender: GENDERS.map((value) => ({ value, label: t(`models.genders.${value}`) })),
    length: HAIR_LENGTHS.map((value) => ({ value, label: t(`models.lengths.${value}`) })),
  };
  return (
    <>
      {(['gender', 'length'] as const).map((tag) => (
        <SelectField
          key={tag}
          label={t(`models.${labels}.${tag}`)}
          options={blank ? [{ value: '', label: blank }, ...options[tag]] : options[tag]}
          value={tags[tag] ?? ''}
          disabled={disabled}
          onChange={({ target }) => onChange({ [tag]: target.value || undefined })}
        />
      ))}
    </>
  );
}
