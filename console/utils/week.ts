import { WEEKDAYS, type Weekday } from '#domain/vocabulary';

export const DAYS_FROM_MONDAY: Weekday[] = [...WEEKDAYS.slice(1), WEEKDAYS[0]];
