export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The app names itself in these on every request. */
export const APP_HEADERS = { platform: 'x-app-platform', version: 'x-app-version' } as const;

export const VERSION_PATTERN = /^\d{1,6}\.\d{1,6}\.\d{1,6}$/;

/** By number, so 1.9.0 is older than 1.10.0. A version that cannot be read is never older. */
export function isOlder(version: string, than: string): boolean {
  const [own, other] = [version.split('.'), than.split('.')];
  const difference = own.map((part, index) => Number(part) - Number(other[index])).find(Boolean);
  return [version, than].every((each) => VERSION_PATTERN.test(each)) && (difference ?? 0) < 0;
}

/** The least version that this app falls short of, if any. */
export function unmetLeast<Least extends { platform: string; least: string }>(
  leastVersions: readonly Least[],
  app: { platform?: string; version: string },
): Least | undefined {
  return leastVersions.find(({ platform, least }) => platform === app.platform && isOlder(app.version, least));
}
