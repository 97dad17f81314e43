import type { ForecastSlot } from '#domain/api/waits';

const likely = ({ low, high }: ForecastSlot): string => (low === high ? `${low}` : `${low} to ${high}`);

export const forecast = {
  store: 'Store',
  date: 'Date',
  time: 'Time',
  today: 'Today',
  tomorrow: 'Tomorrow',
  expected: (time: string): string => `Expected at ${time}`,
  likely: (slot: ForecastSlot): string => `Likely ${likely(slot)}`,
  noEstimate: 'No estimate for this time',
  noEstimateWhy: 'Too few past counts. Try a time that has a bar.',
  chart: (weekday: string): string => `People waiting on a usual ${weekday}`,
  bar: (slot: ForecastSlot): string => `${slot.time}, about ${slot.waiting} waiting, likely ${likely(slot)}`,
  emptyBar: (time: string): string => `${time}, no estimate`,
  chosenBar: (bar: string): string => `${bar}, chosen`,
  usual: 'Usual count',
  range: 'Likely range',
  basis: (weekday: string): string => `Estimated from the last 8 ${weekday}s`,
  quietest: 'Quietest times',
  quietestLeft: 'Quietest times left today',
  liveLink: 'Live count on the map',
  notEnoughTitle: 'Not enough data for this store',
  notEnough: 'A forecast needs three weeks of counts. Try another day or store, or check the live count.',
  closedTitle: (date: string): string => `Closed on ${date}`,
  closed: 'Choose another day or another store.',
  nextOpen: (date: string): string => `Show ${date}`,
  offlineTitle: 'Forecast unavailable offline',
};
