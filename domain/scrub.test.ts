import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scrubText, scrubValue } from './scrub.ts';

const link = 'https://salon.firebaseapp.com/__/auth/action?mode=signIn&oobCode=SECRET123&lang=en';

test.each([
  ['a sign-in link', `Could not open ${link}`, 'SECRET123'],
  ['an encoded link', encodeURIComponent(link), 'SECRET123'],
  ['a link encoded twice', encodeURIComponent(encodeURIComponent(link)), 'SECRET123'],
  ['a bare code', 'oobCode=SECRET123', 'SECRET123'],
  ['a bearer token', 'authorization: Bearer abc.def', 'abc.def'],
  ['an ID token', 'bad token eyJhbGciOiJub25lIn0.eyJzdWIiOiIxIn0.', 'eyJzdWIi'],
  ['a push token', 'dQw4w9:APA91bHun4MxP5', 'bHun4MxP5'],
  ['a barcode', 'Ticket S012-20270105-17 is used', '20270105-17'],
  ['a comment in JSON', JSON.stringify({ scores: [1], comment: 'My "ear" hurts' }), 'hurts'],
  ['a position', 'No route to 35.6580, 139.7016', '139.7016'],
  ['a station search', 'GET /stations?q=Shibuya failed', 'Shibuya'],
  ['an address in a path', 'PUT /operator/roles/desk%40example.com', 'desk%40'],
])('%s is taken out', (_name, text, secret) => {
  expect(text).toContain(secret);
  expect(scrubText(text)).not.toContain(secret);
});

test('no address survives, plain or encoded', () => {
  const forms = [String, encodeURIComponent, (email: string) => encodeURIComponent(encodeURIComponent(email))];
  const address = fc.emailAddress().filter((email) => /^[\w.+-]+@/.test(email));
  fc.assert(
    fc.property(address, fc.constantFrom(...forms), (email, form) => {
      expect(scrubText(`No user ${form(email)} here`)).toBe('No user [REDACTED] here');
    }),
    { seed: 1 },
  );
});

test('what a developer needs stays', () => {
  const text = "Cannot read properties of undefined (reading 'id') at node_modules/@scope/lib/index.js:10:5";
  expect(scrubText(text)).toBe(text);
});

test('private fields are blanked at any depth, and a cycle ends', () => {
  const data: Record<string, unknown> = { status: 500, body: [{ comment: 'hello', lat: 35.6, idToken: 'x' }] };
  data.self = data;
  expect(scrubValue(data)).toMatchObject({
    status: 500,
    body: [{ comment: '[REDACTED]', lat: '[REDACTED]', idToken: '[REDACTED]' }],
  });
});
