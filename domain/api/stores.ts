import { z } from 'zod';
import { LANGUAGES } from '../languages.ts';
import { LIMITS } from '../limits.ts';
import { WEEKS_OF_MONTH, type OpenHours } from '../openHours.ts';
import { MINUTES_PER_DAY, toMinutes } from '../time.ts';
import { WEEKDAYS } from '../vocabulary.ts';
import { Holiday } from './chain.ts';
import { EditedVersion, Id, Instant, Latitude, Longitude, requiredText, text } from './common.ts';

const ClockTime = z.string().regex(/^([0-3]\d|4[0-7]):[0-5]\d$/, 'Write the time as HH:MM');

const DayRanges = z
  .array(
    z
      .tuple([ClockTime, ClockTime])
      .refine(([opens]) => toMinutes(opens) < MINUTES_PER_DAY, {
        error: 'Opening time must be before 24:00',
        params: { reason: 'opens_too_late' },
      })
      .refine(([opens, closes]) => opens < closes, {
        error: 'Closing must be after opening; write 01:00 the next day as 25:00',
        params: { reason: 'closes_too_early' },
      }),
  )
  .max(LIMITS.rangesPerDay);
const WeekdayRanges = DayRanges.default([]);

const UsualHours = z.object({
  weekly: z.strictObject({
    mon: WeekdayRanges,
    tue: WeekdayRanges,
    wed: WeekdayRanges,
    thu: WeekdayRanges,
    fri: WeekdayRanges,
    sat: WeekdayRanges,
    sun: WeekdayRanges,
  }),
  closed: z.array(z.iso.date()).max(LIMITS.closedDates).default([]),
});

const OTHER_HOURS = {
  holiday: DayRanges.describe("On the chain's public holidays, instead of the weekday's. An empty list means closed."),
  keepDaysOff: z.boolean().describe('A weekly day off stays closed on a holiday'),
  dates: z
    .record(z.iso.date(), DayRanges.min(1))
    .check(({ value: input, issues }) => {
      const maximum = LIMITS.datesWithHours;
      if (Object.keys(input).length > maximum) issues.push({ code: 'too_big', origin: 'array', maximum, input });
    })
    .describe('Hours for single dates. They come before everything but `closed`.'),
  monthlyDaysOff: z
    .partialRecord(z.enum(WEEKDAYS), z.array(z.literal<number[]>([...WEEKS_OF_MONTH])).max(WEEKS_OF_MONTH.length))
    .describe('`{"tue": [2, 3]}` closes each second and third Tuesday, holiday or not. -1 is the last of the month.'),
  lastEntryMinutes: z.int().min(1).max(LIMITS.lastEntryMinutes),
};

const OpenHoursSchema = UsualHours.extend(z.object(OTHER_HOURS).partial().shape);

const OpenHoursInput = UsualHours.extend({
  holiday: OTHER_HOURS.holiday.nullish(),
  keepDaysOff: OTHER_HOURS.keepDaysOff.nullish(),
  dates: OTHER_HOURS.dates.nullish(),
  monthlyDaysOff: OTHER_HOURS.monthlyDaysOff.nullish(),
  lastEntryMinutes: OTHER_HOURS.lastEntryMinutes.nullish(),
}).describe('Apart from `weekly` and `closed`, what a change leaves out stays as it is, and null removes it.');

export const Translations = z.partialRecord(
  z.enum(LANGUAGES),
  z.object({ name: text(LIMITS.storeNameLength).optional(), address: text(LIMITS.addressLength).optional() }),
);

/** Body of `POST /operator/stores`. */
export const StoreInput = z.object({
  code: requiredText(LIMITS.storeCodeLength).regex(/^[A-Za-z0-9]*$/, 'Use letters and digits only'),
  name: requiredText(LIMITS.storeNameLength),
  address: text(LIMITS.addressLength),
  /** Left out of a change, they stay as they are. */
  translations: Translations.optional(),
  lat: Latitude,
  lon: Longitude,
  timeZone: requiredText(64),
  seats: z.int().min(LIMITS.seats.min).max(LIMITS.seats.max),
  openHours: OpenHoursInput,
  active: z.boolean().optional(),
});
export type StoreChange = z.infer<typeof StoreInput>;
/** A change that removes nothing, and so is a store as it stands. */
export type StoreInput = Omit<StoreChange, 'openHours'> & { openHours: OpenHours };

/** Body of `PUT /operator/stores/{id}`. What is left out keeps its value. A `version` that is no longer current gets 409 `store_changed`. */
export const StoreUpdate = StoreInput.partial().extend({ version: EditedVersion });
export type StoreUpdate = z.infer<typeof StoreUpdate>;

export const Store = StoreInput.omit({ active: true }).extend({
  id: Id,
  openHours: OpenHoursSchema,
  utcOffsetMinutes: z.int(),
  nextOffset: z.object({ from: Instant, utcOffsetMinutes: z.int() }).nullable(),
});
export type Store = z.infer<typeof Store>;

/** `GET /stores` */
export const StoreList = z.object({ stores: z.array(Store), holidays: z.array(Holiday) });
export type StoreList = z.infer<typeof StoreList>;

export const OperatorStore = Store.extend({
  active: z.boolean(),
  version: z.int(),
  updatedAt: Instant,
  updatedBy: z.string().nullable(),
});
export type OperatorStore = z.infer<typeof OperatorStore>;

/** `GET /operator/stores`: every store for an admin, inactive ones too, and their own for staff. */
export const OperatorStoreList = z.object({ stores: z.array(OperatorStore) });
export type OperatorStoreList = z.infer<typeof OperatorStoreList>;
