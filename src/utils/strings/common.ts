import type { AgeBand, Face, Gender, HairLength, Style } from '#domain/vocabulary';
import { plural } from './plural';

export const common = {
  appName: 'Haircut Salon',
  tabs: { Chart: 'Chart', Forecast: 'Forecast', Survey: 'Survey', Map: 'Map', Me: 'Me' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  ok: 'OK',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  all: 'All',
  choose: 'Choose',
  search: 'Search',
  noMatches: 'Nothing matches. Try fewer letters.',
  characters: (used: number, limit: number): string => `${used} / ${limit}`,
  settings: {
    link: 'Settings',
    byHand: 'Open the settings for this app or site, allow the permission there, then come back.',
  },
  unsaved: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    discard: 'Discard',
    keep: 'Keep editing',
  },
  remote: {
    offlineTitle: 'You are offline',
    failedTitle: 'This did not load',
    updated: (age: string): string => `Updated ${age}`,
    offlineSince: (age: string): string => `Offline. Last updated ${age}.`,
    failedSince: (age: string): string => `Could not refresh. Last updated ${age}.`,
  },
  failure: {
    offline: 'No connection. Check your signal and try again.',
    timeout: 'The connection is too slow. Check your signal and try again.',
    broken: 'Something went wrong on our side. Try again in a moment.',
  },
  age: {
    justNow: 'just now',
    minutes: (count: number): string => `${count} min ago`,
    hours: (count: number): string => `${plural(count, 'hour')} ago`,
    days: (count: number): string => `${plural(count, 'day')} ago`,
  },
  storage: {
    slowTitle: 'Still opening your saved data',
    slow: 'This is taking longer than usual. Nothing has been changed.',
    failedTitle: 'Your saved data did not open',
    failed: (what: string): string => `The ${what} on this device could not be read. Nothing has been changed.`,
    startFresh: 'Start fresh',
    confirmTitle: 'Set it aside and start fresh?',
    confirm: (what: string): string =>
      `The unreadable ${what} stay on this device, but the app will no longer show them.`,
    setAside: 'Set aside',
    names: { charts: 'charts', settings: 'settings', other: 'records' },
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your charts and unsaved edits are safe.',
    resume: 'Back to where I was',
    restart: 'Go to my charts',
  },
  gender: { female: 'Female', male: 'Male', other: 'Other', unstated: 'Not stated' } satisfies Record<Gender, string>,
  ageBand: {
    child: 'Under 10',
    '10s': '10s',
    '20s': '20s',
    '30s': '30s',
    '40s': '40s',
    '50s': '50s',
    '60s': '60s',
    '70+': '70+',
  } satisfies Record<AgeBand, string>,
  style: { short: 'Short', medium: 'Medium', long: 'Long', buzz: 'Buzz', other: 'Other' } satisfies Record<
    Style,
    string
  >,
  hairLength: { short: 'Short', medium: 'Medium', long: 'Long' } satisfies Record<HairLength, string>,
  face: {
    bigSmile: 'Big smile',
    smile: 'Smile',
    neutral: 'Neutral',
    frown: 'Frown',
    notEnough: 'Not enough answers',
  } satisfies Record<Face, string>,
};
