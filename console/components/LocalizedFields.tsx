import type { ReactElement } from 'react';
import { get, type FieldError, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { LANGUAGES } from '#domain/languages';
import { formatLanguage } from '../utils/format';
import { t } from '../utils/strings';
import { TextArea, TextField } from './Field';

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Of a value from `inEveryLanguage`. */
  name: Path<Values>;
  label: string;
  hideLabel?: boolean;
  /** Shown once, under the first field. */
  hint?: string;
  /** Makes them text areas. */
  rows?: number;
}

/** Names the field whose path ends in a language. */
export const localizedLabel = (label: string, path: string): string =>
  t('common.inLanguage', { label, language: formatLanguage(path.split('.').at(-1)!) });

/** One field for each language. Put them in a row, such as a `fields` one. */
export function LocalizedFields<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hideLabel,
  hint,
  rows,
}: Props<Values, Output>): ReactElement[] {
  const errorAt = (path: string): string | undefined => (get(form.formState.errors, path) as FieldError)?.message;
  return LANGUAGES.map((language, index) => {
    const props = {
      label: localizedLabel(label, language),
      hideLabel,
      lang: language,
      hint: index === 0 ? hint : undefined,
      // That every language is blank is said once.
      error: errorAt(`${name}.${language}`) ?? (index === 0 ? errorAt(name) : undefined),
      ...form.register(`${name}.${language}` as Path<Values>, { deps: name }),
    };
    return rows ? <TextArea key={language} rows={rows} {...props} /> : <TextField key={language} {...props} />;
  });
}
