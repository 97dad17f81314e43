export const REMINDER_ID = 'cut-reminder';

const SURVEY_PREFIX = 'survey-';

export const surveyAlertId = (ticketId: string): string => SURVEY_PREFIX + ticketId;

/** Null when the alert is not a survey's. */
export const ticketIdOf = (alertId: string): string | null =>
  alertId.startsWith(SURVEY_PREFIX) ? alertId.slice(SURVEY_PREFIX.length) : null;
