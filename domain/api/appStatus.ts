import { z } from 'zod';
import { PLATFORMS, VERSION_PATTERN } from '../appVersion.ts';
import { LIMITS } from '../limits.ts';
import { EditedVersion, GivenInstant, Instant, requiredLocalized, requiredText } from './common.ts';

export const PlatformParams = z.object({ platform: z.enum(PLATFORMS) });

/** Body of `PUT /operator/app-versions/{platform}`. */
export const LeastVersionInput = z.object({
  least: z.string().regex(VERSION_PATTERN, 'Write the version as three numbers, such as 1.2.0'),
  storeUrl: requiredText(LIMITS.storeUrlLength).regex(/^https?:\/\/[^\s/]+\S*$/, 'Give an https:// address'),
  version: EditedVersion,
});
export type LeastVersionInput = z.infer<typeof LeastVersionInput>;

export const LeastVersion = LeastVersionInput.extend({ ...PlatformParams.shape, version: z.int() });
export type LeastVersion = z.infer<typeof LeastVersion>;

/** Body of `PUT /operator/notice`. It shows from `startsAt` up to `endsAt`. */
export const NoticeInput = z.object({
  text: requiredLocalized(LIMITS.noticeLength),
  startsAt: GivenInstant,
  endsAt: GivenInstant,
  version: EditedVersion,
});
export type NoticeInput = z.infer<typeof NoticeInput>;

/** A changed notice has another `version`, so it shows again to those who dismissed the last. */
export const ChainNotice = NoticeInput.extend({ startsAt: Instant, endsAt: Instant, version: z.int() });
export type ChainNotice = z.infer<typeof ChainNotice>;

/** `GET /app-status`. The notice comes whatever its dates, so that the app can show it while the server is down. */
export const AppStatus = z.object({ leastVersions: z.array(LeastVersion), notice: ChainNotice.nullable() });
export type AppStatus = z.infer<typeof AppStatus>;
