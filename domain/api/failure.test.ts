import { expect, it } from 'vitest';
import { failureOfReply, isUnreachable, refusalOf } from './failure.ts';

it("reads a refusal's code and values, and drops its prose", () => {
  const failure = failureOfReply(409, { error: { code: 'ticket_used', message: 'Ticket already used' } });
  expect(failure).toEqual({ kind: 'refused', status: 409, code: 'ticket_used', values: {} });
  expect([refusalOf(failure), refusalOf(failure, 'ticket_used'), refusalOf(failure, 'not_today')]).toEqual([
    failure,
    failure,
    undefined,
  ]);
  expect(isUnreachable(failure)).toBe(false);
});

it("takes the server's trouble, and any reply that is not the API's, for broken", () => {
  const outage = { error: { code: 'unavailable', values: { service: 'pictures' } } };
  expect(failureOfReply(503, outage)).toEqual({ kind: 'broken', service: 'pictures' });
  for (const body of [{ error: { code: 'internal' } }, '<html>', null, { error: 'Forbidden' }]) {
    expect(failureOfReply(403, body)).toEqual({ kind: 'broken' });
  }
});
