import { afterEach, expect, test } from 'vitest';
import { z } from 'zod';
import { failureOfReply } from '#domain/api/failure';
import { failureMessage } from './failure';
import { i18n } from './strings/words';
import { issueMessage } from './validation';

afterEach(() => i18n.changeLanguage('en'));

async function inBoth(say: () => string): Promise<string[]> {
  const english = say();
  await i18n.changeLanguage('ja');
  return [english, say()];
}

const seats = { problems: [{ field: 'options.defaults.seats', reason: 'too_big', limit: 1000 }] };

test.each([
  ['invalid_input', seats, 'A value was refused. Must be 1,000 or less.', '1,000以下で入力してください'],
  [
    'invalid_input',
    { problems: [{ field: 'id', reason: 'bad_format' }] },
    'There is nothing at this address.',
    '見つかりません',
  ],
  ['rate_limited', { seconds: 1 }, 'Too many requests. Try again in 1 second.', '1秒後'],
  [
    'code_taken',
    { code: '$t(common.save){{code}}' },
    'Another store already has the code $t(common.save){{code}}.',
    '$t(common.save){{code}}',
  ],
  ['unavailable', { service: 'disk' }, 'The server has run out of space. Tell whoever runs it.', '空き容量'],
  ['from_a_newer_server', undefined, 'The server refused this. Reload the page and try again.', '受け付けられません'],
])('%s is worded from its values, never from the reply', async (code, values, english, japanese) => {
  const failure = failureOfReply(422, { error: { code, values, message: 'id: Invalid UUID' } });
  expect(await inBoth(() => failureMessage(failure))).toEqual([english, expect.stringContaining(japanese)]);
});

test.each([
  [z.string().min(1, 'For programs'), '', 'Required', '入力してください'],
  [z.string().max(2, 'For programs'), 'long', 'Use at most 2 characters', '2文字以内で入力してください'],
  [z.int(), 1.5, 'Enter a whole number', '整数を入力してください'],
  [z.string().refine(() => false, 'For programs'), '', 'This value cannot be used', 'この値は使用できません'],
])("a form never shows a schema's own message (%#)", async (schema, typed, english, japanese) => {
  const [issue] = schema.safeParse(typed).error!.issues;
  expect(await inBoth(() => issueMessage(issue!))).toEqual([english, japanese]);
});
