import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.ts';
import type { TicketState } from './vocabulary.ts';

export const SURVEY_OPENS_AFTER_MS = 60 * MINUTE_MS;
export const SURVEY_EXPIRES_AFTER_MS = 7 * DAY_MS;
export const TICKETS_PER_DAY = 3;
export const REFUSED_SCAN_LIMIT = { count: 30, windowMs: HOUR_MS } as const;

export interface SurveyWindow {
  opensAt: string;
  expiresAt: string;
}

export function surveyWindow(scannedAtMs: number): SurveyWindow {
  return {
    opensAt: new Date(scannedAtMs + SURVEY_OPENS_AFTER_MS).toISOString(),
    expiresAt: new Date(scannedAtMs + SURVEY_EXPIRES_AFTER_MS).toISOString(),
  };
}

/** Takes a ticket as the API sends it. Only "answered" lasts; the other states follow the clock. */
export function ticketStateAt(ticket: SurveyWindow & { state?: TicketState }, nowMs: number): TicketState {
  if (ticket.state === 'answered') return 'answered';
  if (nowMs >= Date.parse(ticket.expiresAt)) return 'expired';
  return nowMs >= Date.parse(ticket.opensAt) ? 'open' : 'waiting';
}
