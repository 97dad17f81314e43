import type { ForecastSlot } from '#domain/api/waits';
import { SLOT_MINUTES } from '#domain/openHours';
import { toClockTime } from '#domain/time';
import { SLOTS_PER_DAY } from '../../../storeTime.ts';
import type { SlotForecast } from './forecast.ts';

const TIMES = Array.from({ length: SLOTS_PER_DAY }, (_, slot) => toClockTime(slot * SLOT_MINUTES));

export const timeOfSlot = (slot: number): string => TIMES[slot % SLOTS_PER_DAY]!;

export const withTime = ({ slot, waiting, low, high }: SlotForecast): ForecastSlot => ({
  time: timeOfSlot(slot),
  waiting,
  low,
  high,
});
