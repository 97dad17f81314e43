import type { z } from 'zod';

/** A schema's own rule names one of these as `params: { reason }`. */
type RuleReason =
  'not_text' | 'unknown_id' | 'unlikely_year' | 'opens_too_late' | 'closes_too_early' | 'last_entry_too_early';

export type InputReason =
  /** `required` is also a value of the wrong type, and `not_allowed` one that is not among the choices. */
  | { reason: 'required' | 'bad_format' | 'not_allowed' | 'invalid' | RuleReason }
  /** Of characters, of a number, and of a list's items. */
  | { reason: 'too_long' | 'too_short' | 'too_big' | 'too_small' | 'too_many' | 'too_few'; limit: number };

/** `field` is a path such as `openHours.weekly.mon.0`, and empty for the input as a whole. */
export type InputProblem = { field: string } & InputReason;

/** Why a schema refused a value, for the server's replies and the console's forms alike. */
export function reasonOf(issue: z.core.$ZodIssue): InputReason {
  switch (issue.code) {
    case 'invalid_type':
      return { reason: 'required' };
    case 'invalid_format':
      return { reason: 'bad_format' };
    case 'invalid_value':
    case 'unrecognized_keys':
      return { reason: 'not_allowed' };
    case 'too_big': {
      const reason = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_big';
      return { reason, limit: Number(issue.maximum) };
    }
    case 'too_small': {
      if (issue.origin === 'string' && issue.minimum === 1) return { reason: 'required' };
      const reason = issue.origin === 'string' ? 'too_short' : issue.origin === 'array' ? 'too_few' : 'too_small';
      return { reason, limit: Number(issue.minimum) };
    }
    default:
      return { reason: (issue.code === 'custom' && issue.params?.reason) || 'invalid' };
  }
}
