import type { ForecastSlot } from '#domain/api/waits';
import { SLOT_MINUTES } from '#domain/openHours';
import { toClockTime } from '#domain/time';
import { SLOTS_PER_DAY } from '../../../storeTime.ts';
import type { SlotForecast } from './forecast.ts';

export const timeOfSlot = (slot: number): string => toClockTime((slot % SLOTS_PER_DAY) * SLOT_MINUTES);

export const withTime = ({ slot, waiting, low, high }: SlotForecast): ForecastSlot => ({
  time: timeOfSlot(slot),
  waiting,
  low,
  high,
});
