import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';
import { reasonOf, type InputReason } from '#domain/api/inputProblems';
import { t, type PlainKey } from './strings';

// Loaded before any schema. `jitless` keeps zod from probing `eval`, which the content security policy forbids.
z.config({ jitless: true });

export function reasonMessage(problem: InputReason): string {
  if (!('limit' in problem)) return t(`invalid.reasons.${problem.reason}`);
  const { reason, limit } = problem;
  // As keys, these two would read as plural forms.
  const key = reason === 'too_many' || reason === 'too_few' ? (`${reason}_items` as const) : reason;
  return t(`invalid.reasons.${key}`, { limit });
}

/** Words a form's own rule: `refine(isFree, saying('people.exists'))`. */
export const saying = (key: PlainKey): { params: { key: PlainKey } } => ({ params: { key } });

/** What is wrong with a value, in the operator's language. */
export function issueMessage(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom' && issue.params?.key) return t(issue.params.key as PlainKey);
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('invalid.wholeNumber');
  if (issue.code === 'invalid_type' && issue.expected === 'number') return t('invalid.number');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('invalid.email');
  if (issue.code === 'invalid_format' && issue.format === 'date') return t('invalid.date');
  return reasonMessage(reasonOf(issue));
}

/** Checks a form against a schema. The schemas' own messages are the API's, and English. */
export function resolverOf<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const parsed = schema.safeParse(values);
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of parsed.error.issues) {
      errors[issue.path.join('.')] ??= { type: issue.code, message: issueMessage(issue) };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
