import { counted } from './plural';

export const desk = {
  waiting: 'People waiting',
  typeHint: 'Tap the number to type it',
  fewer: 'One fewer',
  more: 'One more',
  shortcuts: 'Or set it in one tap',
  setTo: (count: number): string => `Set to ${count}`,
  stillCorrect: 'Still correct',
  send: 'Send this count',
  sendAgain: 'Send again',
  sending: 'Sending…',
  noCount: 'No count yet',
  noCountHint: 'Enter how many people are waiting, even if it is nobody.',
  shown: (waiting: number): string => `Customers see ${waiting} waiting`,
  updated: (age: string): string => `Updated ${age}.`,
  stale: 'The app marks it “may be out of date”. Change it, or tap Still correct.',
  notRefreshing: 'The server cannot be reached, so a count from another device may be missing here.',
  lost: (waiting: number): string => `Your count of ${waiting} did not arrive`,
  lostElsewhere: (waiting: number, store: string): string =>
    `Your count of ${waiting} for ${store} did not arrive. Open Desk to send it again.`,
  open: (seats: number): string => `Open now · ${counted(seats, 'seat')}`,
  closed: 'Closed now. Customers see “Closed” on the map.',
};
