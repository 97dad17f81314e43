import { z } from 'zod';
import { LANGUAGES } from '../languages.ts';
import { LIMITS } from '../limits.ts';
import { contactLink } from '../supportContact.ts';
import { text } from './common.ts';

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

export const Holiday = z.object({ date: z.iso.date(), name: text(LIMITS.holidayNameLength) });
export type Holiday = z.infer<typeof Holiday>;

export const HolidayParams = Holiday.pick({ date: true });

/** `GET /operator/holidays`, in date order. `POST` takes the same, and adds or renames those dates. */
export const HolidayList = z.object({ holidays: z.array(Holiday).max(LIMITS.holidays) });
export type HolidayList = z.infer<typeof HolidayList>;
