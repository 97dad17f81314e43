import type { ReactElement } from 'react';
import { get, type FieldError, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { LANGUAGES } from '#domain/languages';
import { formatLanguage } from '../utils/format';
import { useWords } from '../utils/strings';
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

/** One field for each language. Put them in a row, such as a `fields` one. */
export function LocalizedFields<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hideLabel,
  hint,
  rows,
}: Props<Values, Output>): ReactElement[] {
  const { t } = useWords();
  const errorAt = (path: string): string | undefined => (get(form.formState.errors, path) as FieldError)?.message;
  return LANGUAGES.map((language, index) => {
    const props = {
      label: t('common.inLanguage', { label, language: formatLanguage(language) }),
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
