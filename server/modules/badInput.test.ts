import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import set from 'lodash/set.js';
import { expect, it } from 'vitest';
import { ErrorReply } from '#domain/api/common';
import { BODY_LIMIT_BYTES } from '../http/server.ts';
import { serviceTurns } from '../db/schema/stations.ts';
import { describeApi } from '../testing/describeApi.ts';
import { machineFor } from '../testing/feed.ts';
import { newScene, ROUTES, send, type ExampleRequest } from '../testing/routeExamples.ts';

const SEED = 7;
const GENERATED_PER_ROUTE = 40;

type Path = string[];

interface Trial {
  label: string;
  request: ExampleRequest;
  /** Otherwise the input is only odd, and may be accepted. */
  mustBeRefused: boolean;
}

const nested = (depth: number): string => '['.repeat(depth) + ']'.repeat(depth);

const BAD_TEXT = ['a\0b', 'a\ud800b', 'x'.repeat(6000)];
const HUGE_NUMBERS = [1e308, -1e308, 2 ** 53];
const ONE_OF_EACH_TYPE = ['text', 7, true, { a: {} }, JSON.parse(nested(200))];
const ODD_VALUES = [
  ...[undefined, null, [], {}, '', ' ', 0, -1, 0.5, 2 ** 31, 32_768, 5e-324],
  ...['__proto__', 'constructor', `'); select 1; --`, '{"a",\\}', '%', '💈', '1e999', '-0'],
  ...['0000-01-01', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z', '9999-12', '99:99'],
  ...['00000000-0000-0000-0000-000000000000', '001-00000101-1'],
];

const typeOf = (value: unknown): string => (Array.isArray(value) ? 'array' : typeof value);

/** The way to every value in a request. Of the seven weekdays, one is enough. */
function pathsIn(value: unknown, path: Path): Path[] {
  if (typeof value !== 'object' || value === null) return [path];
  const entries = Object.entries(value).slice(0, path.at(-1) === 'weekly' ? 1 : undefined);
  return [path, ...entries.flatMap(([key, inner]) => pathsIn(inner, [...path, key]))];
}

function trialsFor(route: string, example: ExampleRequest): Trial[] {
  const { file, ...parts } = example;
  const paths = pathsIn(parts, []).filter((path) => path.length > 1);
  const trial = (path: Path, value: unknown, mustBeRefused: boolean): Trial => ({
    label: `${path.join('.')} = ${(Buffer.isBuffer(value) ? value.toString() : `${JSON.stringify(value)}`).slice(0, 80)}`,
    request: set(cloneDeep(example), path, value),
    mustBeRefused,
  });

  const trials = paths.flatMap((path) => {
    const type = typeOf(get(example, path));
    const bad: unknown[] = [...BAD_TEXT];
    // Outside a JSON body every value is text, and an import's defaults may be of several types.
    if (path[0] === 'body' && !file) {
      bad.push(...HUGE_NUMBERS, ...ONE_OF_EACH_TYPE.filter((value) => typeOf(value) !== type));
    }
    const odd = [...ODD_VALUES, ...HUGE_NUMBERS, ...ONE_OF_EACH_TYPE].filter((value) => !bad.includes(value));
    return [...bad.map((value) => trial(path, value, true)), ...odd.map((value) => trial(path, value, false))];
  });

  const generate = <Value>(arbitrary: fc.Arbitrary<Value>): Value[] =>
    fc.sample(arbitrary, { seed: SEED, numRuns: GENERATED_PER_ROUTE });
  const anyValue = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.string({ unit: 'binary' }), fc.double());
  for (const [path, value] of generate(fc.tuple(fc.constantFrom(['query', 'unexpected'], ...paths), anyValue))) {
    trials.push(trial(path, value, false));
  }

  if (file) {
    const noise = generate(fc.uint8Array({ maxLength: 300 })).map((bytes) => Buffer.from(bytes));
    const spliced = noise.map((bytes, at) => Buffer.concat([file.subarray(0, file.length - at), bytes]));
    trials.push(...noise.map((bytes) => trial(['file'], bytes, true)));
    trials.push(...spliced.map((bytes) => trial(['file'], bytes, false)));
  }

  if (!route.startsWith('GET')) {
    const broken = ['{', '{"a":1,}', '\0', '{"__proto__":{"admin":true}}', `"${'x'.repeat(BODY_LIMIT_BYTES)}"`];
    const wrongType = ['null', '7', '"text"', '1e999', nested(30_000)];
    const whole = (text: string, mustBeRefused: boolean, type = 'application/json'): Trial => ({
      label: `${type} body ${text.slice(0, 40)}`,
      request: { ...example, file: undefined, body: Buffer.from(text), headers: { 'content-type': type } },
      mustBeRefused,
    });
    const takesBody = example.body !== undefined;
    trials.push(
      ...broken.map((text) => whole(text, true)),
      ...wrongType.map((text) => whole(text, takesBody)),
      ...['text/plain', 'application/xml', 'multipart/form-data', 'multipart/form-data; boundary=b', ';'].map((type) =>
        whole('--b\r\nhalf a part', takesBody, type),
      ),
    );
  }
  // Odd input may use up the ticket or the code, after which bad input would be refused for the wrong reason.
  return [
    ...trials.filter(({ mustBeRefused }) => mustBeRefused),
    ...trials.filter(({ mustBeRefused }) => !mustBeRefused),
  ];
}

describeApi('bad input', (api) => {
  it.each(Object.entries(ROUTES))(
    'to %s gets a 4xx in the standard shape, and breaks nothing',
    async (route, [access, example]) => {
      const scene = await newScene(api);
      const caller = access === 'customer' ? scene.customer : access === 'feed' ? await machineFor(api) : api.admin;

      const faults = [];
      for (const { label, request, mustBeRefused } of trialsFor(route, await example(scene))) {
        // Otherwise each station search would wait a second for its turn.
        if (route === 'GET /stations') await api.db.delete(serviceTurns);
        const { status, body } = await send(caller, route, request);
        const isRefusal = status >= 400 && status < 500 && ErrorReply.safeParse(body).success;
        if (!isRefusal && (mustBeRefused || status >= 300)) faults.push(`${label} got ${status}`);
      }
      expect(faults).toEqual([]);

      // Whatever was accepted must read back.
      for (const [read, [readAccess, readExample]] of Object.entries(ROUTES).filter(([name]) =>
        name.startsWith('GET'),
      )) {
        const { status } = await send(readAccess === 'customer' ? caller : api.admin, read, await readExample(scene));
        expect(status, read).toBeLessThan(500);
      }
    },
  );
});
