/** The refusals that a customer can meet, by the server's code. */
export const errors = {
  invalid_input: 'Something that you entered was not accepted. Check it and try again.',
  unauthenticated: 'You have been signed out. Sign in again to continue.',
  email_unverified: 'Your address has not been confirmed. Sign in again with a new link.',
  not_found: 'This is no longer there.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  request_timeout: 'The connection is too slow. Check your signal and try again.',
  bad_barcode: 'This is not a visit ticket. Its number looks like AB12-20270131-045.',
  unknown_store: 'No store has the code on this ticket',
  inactive_store: 'The store on this ticket is not in service',
  not_today: 'This ticket is not dated today. Scan tickets on the day of the visit.',
  unknown_ticket:
    'The store’s ticket machine has not reported this ticket. Check the code. If it is right, try again later today: the code is kept under Survey.',
  ticket_used: 'Ticket already used',
  addedAsOwn: 'This ticket had already been added as your own cut, and stays that way.',
  addedAsChild: 'This ticket had already been added as a child’s cut ({{ageBand}}), and stays that way.',
  daily_limit: 'You can scan up to {{limit}} tickets a day',
  too_many_refusals: 'Too many scans were refused. Try again in an hour.',
  not_open_yet: 'This survey has not opened yet.',
  ticket_expired: 'This survey has expired.',
  search_busy: 'Station search is busy. Try again in a moment.',
  other: 'That was not accepted. If it happens again, update the app.',
} as const;
