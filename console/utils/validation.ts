import { z } from 'zod';
import { strings } from './strings';

const words = strings.common.invalid;

// Loaded before any schema. `jitless` keeps zod from probing `eval`, which the content security policy forbids.
z.config({
  jitless: true,
  customError: (issue) => {
    if (issue.code === 'invalid_type') return issue.expected === 'int' ? words.wholeNumber : words.number;
    if (issue.code === 'invalid_format' && issue.format === 'email') return words.email;
    if (issue.code === 'too_small') return words.atLeast(Number(issue.minimum));
    if (issue.code === 'too_big') return words.atMost(Number(issue.maximum));
    return undefined;
  },
});
