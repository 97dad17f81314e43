import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { Email } from '#domain/api/common';
import { UsageError } from '../cli/usageError.ts';

type Environment = Record<string, string | undefined>;

const expected = (what: string): { error: (issue: { input?: unknown }) => string } => ({
  error: ({ input }) => (input === undefined ? `is not set. Give ${what}.` : `must be ${what}.`),
});
const matching = (pattern: RegExp, what: string): z.ZodString =>
  z.string(expected(what)).regex(pattern, expected(what));
const wholeNumber = (min: number, max: number): z.ZodType<number, string> =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && +text >= min && +text <= max,
      `must be a whole number from ${min} to ${max}.`,
    )
    .transform(Number);
const listOf = (item: z.ZodType<string>, what: string): z.ZodType<string[], string> =>
  z
    .string(expected(what))
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.length > 0 && items.every((text) => item.safeParse(text).success), expected(what));
const webAddress = (): z.ZodURL => z.url({ protocol: /^https?$/, ...expected('an http or https address') });

export const Port = wholeNumber(0, 65_535);

const Proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);
const isEveryAddress = (range: string): boolean => range.endsWith('/0');

function holdsCredentials(path: string): boolean {
  try {
    return typeof JSON.parse(readFileSync(path, 'utf8')).type === 'string';
  } catch {
    return false;
  }
}

const optionalServices = {
  BUGSNAG_API_KEY: matching(/^[\da-f]{32}$/i, '32 hexadecimal digits')
    .optional()
    .describe('Turns crash reports on'),
  BUGSNAG_NOTIFY_URL: webAddress().optional().describe('Where reports go, if not to bugsnag.com'),
  MAP_TILES_URL: matching(
    /^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})\S+$/,
    'an address with {z}, {x} and {y} in it',
  )
    .optional()
    .describe('Tiles for the maps in a browser, such as https://tiles.example.com/{z}/{x}/{y}.png'),
  MAP_TILES_ATTRIBUTION: z.string().default('© OpenStreetMap contributors').describe('The credit shown on those maps'),
};

const OptionalServices = z.object(optionalServices);
export type OptionalServices = z.infer<typeof OptionalServices>;

const Settings = z.object({
  DATABASE_URL: matching(
    /^postgres(ql)?:\/\/\S+$/,
    'an address such as postgres://user:password@host/database',
  ).describe('PostgreSQL 15 or later'),
  FIREBASE_PROJECT_ID: matching(/^(?!demo-)[a-z][a-z\d-]{4,29}$/, 'the id of a real Firebase project').describe(
    'The project that signs people in',
  ),
  FIREBASE_API_KEY: matching(/^\S+$/, "the web app's apiKey").describe("apiKey of the project's web app"),
  FIREBASE_APP_ID: matching(/^\S+$/, "the web app's appId").describe("appId of the project's web app"),
  FIREBASE_STORAGE_BUCKET: matching(/^[a-z\d][\w.-]+$/, 'a bucket name, without gs://').describe(
    'The bucket for model pictures',
  ),
  ADMIN_EMAILS: listOf(Email, 'email addresses with commas between').describe('Made admins while there is none'),
  NOMINATIM_CONTACT: matching(
    /^[!-~]+(@|:\/\/)[!-~]+$/,
    'an email or web address at which you can be reached',
  ).describe('Sent with each station search, as its usage policy asks'),
  GOOGLE_APPLICATION_CREDENTIALS: z
    .string()
    .refine(holdsCredentials, "must be the path of a readable service account's JSON key.")
    .optional()
    .describe("A service account's key file. Leave it out only on Google Cloud"),
  HOST: matching(/^[\w.:-]+$/, 'an address of this machine')
    .prefault('0.0.0.0')
    .describe('The address to listen on'),
  PORT: Port.prefault('8080').describe('The port to listen on'),
  TRUST_PROXY: listOf(
    Proxy.refine((range) => !isEveryAddress(range)).or(z.literal('none')),
    "your proxies' addresses or ranges with commas between, or none",
  )
    .prefault('loopback,linklocal,uniquelocal')
    .describe('Whose X-Forwarded-For is believed'),
  // With only one connection, an import would hold up every request.
  DATABASE_POOL_SIZE: wholeNumber(2, 500).prefault('10').describe('Connections for each process'),
  RATE_LIMIT_PER_ACCOUNT: wholeNumber(1, 1e9).prefault('600').describe('Signed-in requests a minute'),
  RATE_LIMIT_PER_ADDRESS: wholeNumber(1, 1e9).prefault('12000').describe('Public requests a minute'),
  NOMINATIM_URL: webAddress().prefault('https://nominatim.openstreetmap.org').describe('The station search service'),
  NOMINATIM_COUNTRY_CODES: listOf(z.string().regex(/^[a-z]{2}$/i), 'two-letter country codes with commas between')
    .optional()
    .describe('Countries to search, such as jp. All when left out'),
  METRICS_TOKEN: matching(/^[!-~]{32,}$/, 'at least 32 ASCII characters, with no spaces')
    .optional()
    .describe('Turns on GET /metrics, for whoever sends it as a bearer token'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], expected('debug, info, warn or error'))
    .prefault('info')
    .describe('debug also logs successful reads'),
  ...optionalServices,
});
export type Settings = z.infer<typeof Settings>;

/** Settings that Google's libraries or Node read by themselves, and that would let a forged token through. */
function unsafeSettings(environment: Environment): string[] {
  const problems = Object.keys(environment)
    .filter((name) => /^(FIREBASE_.*|STORAGE_)EMULATOR/.test(name))
    .map((name) => `${name} must not be set: production never uses an emulator.`);
  if (environment.NODE_TLS_REJECT_UNAUTHORIZED === '0') {
    problems.push("NODE_TLS_REJECT_UNAUTHORIZED must not be 0: anyone on the network could replace Google's keys.");
  }
  return problems;
}

/** Names every wrong setting, and never its value, which may be a secret. A blank setting counts as absent. */
function read<Shape>(schema: z.ZodType<Shape>, environment: Environment, otherProblems: string[] = []): Shape {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  const issues = result.error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`) ?? [];
  const problems = new Set([...issues, ...otherProblems]);
  if (result.success && problems.size === 0) return result.data;
  throw new UsageError(['Some settings are wrong:', ...problems].join('\n  '));
}

export function readSettings(environment: Environment): Settings {
  return read(Settings, environment, unsafeSettings(environment));
}

/** The only settings that the demo reads. */
export function readOptionalServices(environment: Environment): OptionalServices {
  return read(OptionalServices, environment);
}

export function describeSettings(): { name: string; description: string }[] {
  return Object.entries(Settings.shape).map(([name, schema]: [string, z.ZodType]) => {
    const { success, data } = schema.safeParse(undefined);
    const note = !success ? ' (required)' : data === undefined ? '' : ` (default ${data})`;
    return { name, description: schema.description + note };
  });
}
