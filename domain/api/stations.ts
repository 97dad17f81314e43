import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { Latitude, Longitude, requiredText } from './common.ts';

export const StationQuery = z.object({ q: requiredText(LIMITS.stationQueryLength) });

export const Station = z.object({ name: z.string(), lat: Latitude, lon: Longitude });
export type Station = z.infer<typeof Station>;

/** `GET /stations` */
export const StationList = z.object({ stations: z.array(Station), attribution: z.string() });
export type StationList = z.infer<typeof StationList>;
