import { z } from 'zod';
import { LANGUAGES } from '../languages.ts';
import { LIMITS } from '../limits.ts';
import { contactLink } from '../supportContact.ts';
import { EditedVersion, LikelyDate, localized, text } from './common.ts';

/** `GET /chain`. The name and contact are empty, and the language is null, until an admin has set them. */
export const Chain = z.object({
  name: text(LIMITS.chainNameLength),
  supportContact: text(LIMITS.supportContactLength).refine(
    (contact) => contact === '' || contactLink(contact) !== null,
    'Give an email address, a phone number or an https:// address',
  ),
  stylistLanguage: z.enum(LANGUAGES).nullable(),
  minutesPerCut: z.int().min(LIMITS.minutesPerCut.min).max(LIMITS.minutesPerCut.max),
});
export type Chain = z.infer<typeof Chain>;

const OwnText = z.partialRecord(z.enum(LANGUAGES), text(LIMITS.policyLength));

/** The chain's own plain text, which takes the place of the product's on the public pages. */
export const Policies = z.object({ privacy: OwnText, terms: OwnText });
export type Policies = z.infer<typeof Policies>;

/** `GET /operator/chain` */
export const ChainSettings = Chain.extend({ policies: Policies, version: z.int32() });
export type ChainSettings = z.infer<typeof ChainSettings>;

/** Body of `PUT /operator/chain`. What is left out keeps its value. A `version` that is no longer current gets 409. */
export const ChainUpdate = ChainSettings.partial();
export type ChainUpdate = z.infer<typeof ChainUpdate>;

const HolidayName = z.object({
  name: text(LIMITS.holidayNameLength),
  names: localized(LIMITS.holidayNameLength).optional(),
});

export const Holiday = HolidayName.extend({ date: z.iso.date() });
export type Holiday = z.infer<typeof Holiday>;

/** Any date that is stored can be removed, but only a likely one added. */
export const HolidayParams = Holiday.pick({ date: true });
export const NewHolidayParams = z.object({ date: LikelyDate });

/** Body of `PUT /operator/holidays/{date}`. A blank `name` keeps the one that is stored, and `names: {}` removes it. */
export const HolidayUpdate = HolidayName.partial().extend({ version: EditedVersion });
export type HolidayUpdate = z.infer<typeof HolidayUpdate>;

/** Body of `POST /operator/holidays`, which adds or renames these dates. */
export const HolidaysInput = z.object({
  holidays: z.array(HolidayName.partial().extend({ date: LikelyDate })).max(LIMITS.holidays),
});
export type HolidayInput = z.infer<typeof HolidaysInput>['holidays'][number];

export const OperatorHoliday = Holiday.extend({ version: z.int() });
export type OperatorHoliday = z.infer<typeof OperatorHoliday>;

/** `GET /operator/holidays`, in date order. */
export const HolidayList = z.object({ holidays: z.array(OperatorHoliday) });
export type HolidayList = z.infer<typeof HolidayList>;
