import { useEffect, useEffectEvent } from 'react';
import { useForm, type FieldValues, type Path, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import { useWords } from '../strings';

/** `useForm`, whose errors on show follow a change of language. */
export function useCheckedForm<Values extends FieldValues, Output = Values>(
  options: UseFormProps<Values, unknown, Output>,
): UseFormReturn<Values, unknown, Output> {
  const form = useForm(options);
  const { language } = useWords();
  const reword = useEffectEvent(() => {
    const fields = Object.keys(form.formState.errors) as Path<Values>[];
    if (fields.length > 0) void form.trigger(fields);
  });
  useEffect(() => reword(), [language]);
  return form;
}
