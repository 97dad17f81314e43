export const GENDERS = ['female', 'male', 'other', 'unstated'] as const;
export const AGE_BANDS = ['child', '10s', '20s', '30s', '40s', '50s', '60s', '70+'] as const;
export const CHILD_AGE_BANDS = ['child', '10s'] as const;
export const STYLES = ['short', 'medium', 'long', 'buzz', 'other'] as const;
export const HAIR_LENGTHS = ['short', 'medium', 'long'] as const;
export const TICKET_STATES = ['waiting', 'open', 'answered', 'expired'] as const;
export const DRAW_OUTCOMES = ['pending', 'won', 'lost'] as const;
export const FACES = ['bigSmile', 'smile', 'neutral', 'frown', 'notEnough'] as const;
export const ROLES = ['admin', 'staff'] as const;
/** In the order of an answer's scores. */
export const QUESTIONS = ['result', 'speed', 'manner', 'cleanliness', 'return'] as const;
/** Indexed by weekday number, so 0 is Sunday. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export const DAYS_FROM_MONDAY = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export type Gender = (typeof GENDERS)[number];
export type AgeBand = (typeof AGE_BANDS)[number];
export type ChildAgeBand = (typeof CHILD_AGE_BANDS)[number];
export type Style = (typeof STYLES)[number];
export type HairLength = (typeof HAIR_LENGTHS)[number];
export type TicketState = (typeof TICKET_STATES)[number];
export type DrawOutcome = (typeof DRAW_OUTCOMES)[number];
export type Face = (typeof FACES)[number];
export type Role = (typeof ROLES)[number];
export type Question = (typeof QUESTIONS)[number];
export type Weekday = (typeof WEEKDAYS)[number];

export const DRAW_RULES = ['sponsor', 'selectionMethod', 'entryDeadline', 'awardDate'] as const;
export type DrawRule = (typeof DRAW_RULES)[number];
