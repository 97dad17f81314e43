const REDACTED = '[REDACTED]';
const MAX_DEPTH = 12;

/** Fields whose value never leaves in a report, whatever it holds. */
export const PRIVATE_KEY =
  /email|token|authorization|cookie|oobcode|barcode|voucher|comment|nickname|station|position|coord|^(note|q|lat|lon|lng|latitude|longitude|clientip)$/i;

// Each separator may be percent-encoded, and more than once: a sign-in link nests one URL inside another.
const encoded = (character: string, hex: string): string => `(?:${character}|%(?:25)*${hex})`;
const PRIVATE_FIELD = 'oobCode|token|email|barcode|comment|lat|lon|lng|latitude|longitude|destination';

// Repetition is bounded wherever a pattern can start at any character, to keep long texts linear.
const PRIVATE_TEXT: [pattern: RegExp, replacement: string][] = [
  [/(\b(?:https?|wss?):\/\/[^\s?#"']{1,500}|(?<=^|\s)\/[\w/.-]{0,200})[?#][^\s"')]*/g, `$1?${REDACTED}`],
  [new RegExp(`((?:${PRIVATE_FIELD})${encoded('=', '3D')})[^\\s&"']+`, 'gi'), `$1${REDACTED}`],
  [new RegExp(`((?:${PRIVATE_FIELD})\\\\?"\\s*:\\s*)(?:"(?:[^"\\\\]|\\\\.)*"|[^,}]+)`, 'gi'), `$1${REDACTED}`],
  [/\bBearer(?:\s|%20|\+)+[^\s"']+/gi, `Bearer ${REDACTED}`],
  [/eyJ[\w-]+\.[\w-]+\.[\w-]*/g, REDACTED],
  [/feed_[\w-]{43}/g, REDACTED],
  [/[\w-]{0,64}:APA91[\w-]+/g, REDACTED],
  [new RegExp(`[^\\s@"'<>(),;:/]{1,128}${encoded('@', '40')}[^\\s@"'<>(),;:/]{1,250}\\.[a-z][\\w-]*`, 'gi'), REDACTED],
  [/[a-z\d]{1,20}-\d{8}-\d+/gi, REDACTED],
  [/-?\b\d{1,3}\.\d{3,}(?:\s*,\s*|%2C)-?\d{1,3}\.\d{3,}/gi, REDACTED],
];

/** Takes addresses, tokens, feed keys, sign-in codes, barcodes, comments, positions and URL queries out of free text. */
export function scrubText(text: string): string {
  return PRIVATE_TEXT.reduce((clean, [pattern, replacement]) => clean.replace(pattern, replacement), text);
}

function scrubAtDepth(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return scrubText(value);
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  // Also ends a cycle.
  if (depth === MAX_DEPTH) return REDACTED;
  if (Array.isArray(value)) return value.map((item) => scrubAtDepth(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, PRIVATE_KEY.test(key) ? REDACTED : scrubAtDepth(item, depth + 1)]),
  );
}

/** A copy of any data with `scrubText` applied to each string, and private fields blanked. */
export function scrubValue<Value>(value: Value): Value {
  return scrubAtDepth(value, 0) as Value;
}

/** The parts of a Bugsnag event that can hold what a person typed or where they were. */
export interface ReportEvent {
  context?: string;
  errors: { errorMessage: string; stacktrace: { file: string; code?: unknown }[] }[];
  breadcrumbs: ReportBreadcrumb[];
  request: object;
  setUser(id?: string, email?: string, name?: string): void;
}

export interface ReportBreadcrumb {
  message: string;
  metadata: Record<string, unknown>;
}

export function scrubBreadcrumb(breadcrumb: ReportBreadcrumb): void {
  breadcrumb.message = scrubText(breadcrumb.message);
  breadcrumb.metadata = scrubValue(breadcrumb.metadata);
}

/** Bugsnag's `onError` callback for the app, the console and the server. */
export function scrubReport(event: ReportEvent): void {
  event.setUser(undefined, undefined, undefined);
  event.context &&= scrubText(event.context);
  event.request = scrubValue(event.request);
  event.breadcrumbs.forEach(scrubBreadcrumb);
  for (const error of event.errors) {
    error.errorMessage = scrubText(error.errorMessage);
    for (const frame of error.stacktrace) {
      frame.file &&= scrubText(frame.file);
      frame.code = undefined;
    }
  }
  // Bugsnag has no public way to list an event's metadata sections.
  const internal = event as { _metadata?: object };
  internal._metadata = scrubValue(internal._metadata);
}
