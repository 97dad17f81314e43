import type { KeyOf, ValuesOf } from '../catalogue.ts';

/**
 * What can be wrong with an import, by code. The server fills these in for `message`, and they are the console's
 * English too.
 */
export const IMPORT_PROBLEMS = {
  // The file
  wrong_encoding:
    'The file is not {{encoding}} text. Save it as "CSV UTF-8" or as an .xlsx workbook, or choose its encoding: Shift_JIS for Japanese Excel\'s plain "CSV", or UTF-16 for its "Unicode Text".',
  open_quote: 'Row {{row}} opens a quotation mark that is never closed, or is far too long for a row',
  too_many_rows: 'The file has more than {{limit}} rows. Split it into several.',
  old_workbook: 'This is an old .xls workbook, or has a password. Save it as plain .xlsx.',
  calendar_file:
    'Calendar files (.ics) are not read. Import a CSV file or an .xlsx workbook, with a column of dates and one of names.',
  not_a_table: 'This kind of file is not read. Save the table as a CSV file or an .xlsx workbook.',
  damaged_workbook: 'The file is damaged or is not an .xlsx workbook. Save it again as .xlsx or CSV.',
  unpacks_too_large: 'The workbook unpacks to more than {{megabytes}} MB. Split it, or save it as CSV.',
  too_much_text: 'The workbook holds more than {{megabytes}} MB of text. Split it, or save it as CSV.',
  too_many_sheets: 'The workbook has more than {{limit}} sheets',
  too_many_merges: 'The sheet has more than {{limit}} merged cells. Split it into several.',
  no_such_sheet: 'The workbook has no sheet named "{{sheet}}"',
  empty_file: 'The file is empty',
  empty_sheet: 'The sheet is empty',
  empty_below: 'The file is empty from row {{row}} on',

  // Its columns
  no_such_column: 'No column is headed "{{header}}"',
  rival_columns: 'Columns {{headers}} could each hold this. Choose one.',
  rival_sheets: 'The sheets {{sheets}} all have such a table. Choose one, and import the others after it.',
  no_header: '"{{cell}}" is a value, not a header. Add a row of headers above the data.',
  no_code_column:
    'No column holds the store code. Match one or, if the file has none, add a column headed "code" with the code that each store prints on its tickets.',
  no_store_column: 'No column holds the store code. Match one, or choose the store for the whole file.',
  no_time_column: 'No column holds the time. Match one.',
  no_count_column: 'No column holds the number waiting. Match one.',
  no_date_column: 'No column holds the date. Match one.',
  half_of_place: 'Match both latitude and longitude, or one column with the pair.',
  half_of_hours: 'Only one of the opening time and the closing time has a column. Match both, or neither.',
  only_midnights: 'Every date is at midnight, and some repeat. Match the column with the time of day.',
  unread_hours:
    'This column holds times or days off, such as "{{cell}}", but is not read, so they would be lost. Match it, or leave it unread.',
  column_needed: 'New stores, such as "{{code}}", need this. Match a column.',
  column_or_default_needed: 'New stores, such as "{{code}}", need this. Match a column or give a default.',

  // Any cell
  extra_cells: 'Has more cells than the header. Put quotes around text with a separator.',
  unsaved_formula: 'Is a formula with no saved result. Open the file in a spreadsheet and save it again.',
  spreadsheet_error: '"{{cell}}" is a spreadsheet error. Mend its formula.',
  lost_characters: '"{{cell}}" has characters that were lost when it was saved in the wrong encoding',
  too_long: 'Is longer than {{limit}} characters',
  too_many_items: 'Lists more than {{limit}}',
  not_accepted: 'Is not a value that can be saved here',
  blank_half: 'Is blank, but the other half of the pair is given. Give both.',
  not_whole_number: '"{{cell}}" is not a whole number',
  thousands_or_decimal: '"{{cell}}" could be thousands or a decimal. Write a whole number with no separator.',
  out_of_range: '"{{cell}}" is not between {{min}} and {{max}}',
  not_yes_or_no: '"{{cell}}" is neither true nor false',

  // Dates and times
  not_a_date: '"{{cell}}" is not a date. Write it as YYYY-MM-DD.',
  not_in_calendar: '"{{cell}}" is not a day of the calendar',
  date_as_number: '"{{cell}}" is a spreadsheet\'s number for a date. Give the column a date format and save again.',
  ambiguous_date:
    '"{{cell}}" is ambiguous: the day or the month could come first. Write YYYY-MM-DD, or set the date order.',
  ambiguous_year:
    '"{{cell}}" is ambiguous with a two-digit year. Write YYYY-MM-DD, or choose whether the year, day or month is first.',
  no_year: '"{{cell}}" has no year. Write it as YYYY-MM-DD.',
  backward_dates: '"{{cell}}" ends before it starts',
  year_not_first: '"{{cell}}" does not put the year first, as this file\'s dates should. Write YYYY-MM-DD.',
  day_not_first: '"{{cell}}" does not put the day first, as this file\'s dates should. Write YYYY-MM-DD.',
  month_not_first: '"{{cell}}" does not put the month first, as this file\'s dates should. Write YYYY-MM-DD.',
  wrong_weekday: '"{{cell}}" names a weekday that the date does not fall on',
  year_out_of_range: '"{{cell}}" is not between the years {{min}} and {{max}}',
  blank_time: 'The time is blank',
  no_time_of_day: '"{{cell}}" has no time of day',
  not_a_time: '"{{part}}" in "{{cell}}" is not a time. Write it as YYYY-MM-DD HH:MM.',
  span_or_offset: '"{{cell}}" could be a span of time or have an offset. Give only the time that it starts.',
  skipped_time:
    '"{{cell}}" never happened in {{timeZone}}: the clocks went forward for daylight saving. If these times are in another zone, add its offset.',
  duplicate_date: 'Duplicate date: {{date}} is also on row {{row}}',

  // Stores
  blank_code: 'The store code is blank. Fill it in, or skip the row if it holds units or a note.',
  totals_row: '"{{cell}}" marks a row of totals. Skip it.',
  not_a_code: '"{{cell}}" is not a store code. Use up to {{limit}} letters and digits.',
  duplicate_code: 'Duplicate code: {{code}} is also on row {{row}}',
  lookalike_code: '{{code}} looks like store {{known}} with other leading zeros. Format the codes as text.',
  unknown_store: 'No store has the code "{{code}}". Add the store first.',
  unknown_lookalike:
    'No store has the code "{{code}}". If it is {{known}}, format the codes as text to keep leading zeros.',
  needs_name: 'A new store needs a name',
  needs_place: 'A new store needs a latitude and a longitude',
  needs_timeZone: 'A new store needs a time zone',
  needs_seats: 'A new store needs a number of seats',
  needs_hours: 'A new store needs opening hours',
  not_a_zone: '"{{cell}}" is not a time zone. Write its city or its IANA name, such as Asia/Tokyo.',
  not_degrees: '"{{cell}}" is not a number of degrees, such as 35.658',
  sixty_or_more: '"{{cell}}" has 60 or more minutes or seconds. If it is a decimal, write it as 35.658.',
  not_a_pair: '"{{cell}}" is not a latitude and a longitude, such as 35.658, 139.7016',
  swapped_place: 'Latitude {{lat}} and longitude {{lon}} look swapped',
  swapped_for_zone: 'Latitude {{lat}} and longitude {{lon}} look swapped: that place is far from {{timeZone}}',
  far_from_zone:
    'Latitude {{lat}} and longitude {{lon}} is far from the time zone {{timeZone}}. Check the zone, and look for a lost minus sign.',
  open_sea: 'Latitude 0 and longitude 0 is in the open sea',

  // Opening hours
  not_hours: '"{{cell}}" is not opening hours: "{{part}}" is not understood. Write them as 10:00-20:00.',
  not_weekdays:
    '"{{cell}}" is not a list of weekdays: "{{part}}" is not understood. Write them as Mon-Fri, or a monthly day off as 3rd Tue.',
  closes_too_soon: '"{{cell}}" does not close after it opens. Write 5 pm as 17:00, and 1 am next day as 25:00.',
  morning_or_afternoon: '"{{cell}}" could open in the morning or the afternoon. Write 01:00 or 13:00.',
  noon_or_midnight: '"{{cell}}" could close at noon or at midnight. Write 12:00 or 24:00.',
  days_after_hours: '"{{cell}}" has days after their hours. Write Mon-Fri 10:00-20:00; Sun closed.',
  days_contradicted: '"{{cell}}" gives the same days different hours. Put the exception last, or name each day once.',
  closed_or_all_day: '"{{cell}}" has 00:00-00:00, which could mean closed or all day. Write "closed" or 00:00-24:00.',
  closed_or_as_usual: '"{{cell}}" could mean closed or the usual hours. Write "closed", or leave the cell blank.',
  hours_disagree:
    'These times, {{cell}}, differ from the hours in another column. Make them agree, or leave one unread.',
  no_times: '"{{cell}}" gives no times. Write them as 10:00-20:00.',
  day_without_hours:
    'Some days have no hours and are not listed as days off: {{days}}. Give their hours, or list them.',
  saturday_not_named:
    'Weekdays and Sunday have hours, but Saturday is not named. Give its hours, or say that it is closed.',
  holiday_needs_hours: 'The store opens on holidays, but its days have different hours. Give the holiday hours.',
  hours_of_which_days:
    '"{{cell}}" in the second column of hours does not say which days it is for. Put them before it.',
  break_of_which_days:
    '"{{cell}}" does not say which days its break is for. Write it after each day\'s hours, or last, after a semicolon, for all.',
  break_outside_hours: 'The break in "{{cell}}" is not within the opening hours',
  break_needs_hours: 'A break needs the opening hours in the same row',
  weekly_or_monthly:
    '"{{cell}}" does not show which days are weekly and which monthly. Write it as "every Mon, 3rd Tue" or "3rd Mon, 3rd Tue".',
  not_monthly: '"{{cell}}" is not only monthly days off. Write them as "2nd Tue, 3rd Tue".',
  moving_day_off:
    '"{{cell}}" has a day off that moves, which a store cannot hold. Take that part out, and give the dates as closed dates or dates with hours.',
  no_fixed_days: '"{{part}}" in "{{cell}}" cannot be kept as a rule. Take it out, and give the dates as closed dates.',
  not_date_and_hours: '"{{cell}}" is not a date with its hours. Write it as 2027-12-31 10:00-15:00.',
  closed_and_open: '{{date}} is a closed date and has hours too. Take out one of them.',
  last_entry_too_early: 'The last entry is as long as a period, so the store would take nobody in it',
  overlapping_hours: 'The periods overlap each other, or the night before',
  day_needs_hours: 'Is no longer a day off, so it needs hours. Add a column with the opening hours.',
  not_last_entry: '"{{cell}}" is not a last entry. Write the minutes before closing, up to {{limit}}, or a time.',
  uneven_last_entry: '"{{cell}}" is not equally long before each day\'s closing. Write the minutes before closing.',
} as const;

/** What an import decided on the operator's behalf. */
export const IMPORT_NOTES = {
  no_rows: 'The file has no rows under its header.',
  skipped_rows_one: '{{count}} row skipped, as you chose.',
  skipped_rows_other: '{{count}} rows skipped, as you chose.',
  skipped_stores_one: '{{count}} row skipped, as you chose, since no store has its code: {{codes}}.',
  skipped_stores_other: '{{count}} rows skipped, as you chose, since no store has their code: {{codes}}.',
  hidden_rows_one: '{{count}} row is hidden in the workbook, but read like the others: row {{rows}}.',
  hidden_rows_other: '{{count}} rows are hidden in the workbook, but read like the others: rows {{rows}}.',
  hidden_columns: 'Hidden in the workbook, but read like the other columns: {{headers}}.',
  unread_columns: 'Columns that are not read: {{headers}}.',
  year_first: 'Dates are read with the year first, since any other order puts some in a distant year.',
  day_first: 'Dates are read with the day first, as some must be.',
  month_first: 'Dates are read with the month first, as some must be.',
  header_zone: 'Times with no offset are read in the zone that their header names.',
  blank_counts_one: '{{count}} row with a blank count left out, since a blank is a gap and not a zero.',
  blank_counts_other: '{{count}} rows with a blank count left out, since a blank is a gap and not a zero.',
  superseded_one: '{{count}} row replaced by a later reading in the same half hour.',
  superseded_other: '{{count}} rows replaced by a later reading in the same half hour.',
  overtaken_one:
    "{{count}} count is not used, since the store's desk or machine gave another later in the same half hour. To replace that, give yours a later time.",
  overtaken_other:
    "{{count}} counts are not used, since the store's desk or machine gave others later in the same half hours. To replace those, give yours later times.",
  repeated_hour_one: '{{count}} row in the hour that daylight saving repeats, read as the first of the two.',
  repeated_hour_other: '{{count}} rows in the hour that daylight saving repeats, read as the first of the two.',
  future_one: '{{count}} row dated in the future. Check the date: forecasts will use it once its day has passed.',
  future_other:
    '{{count}} rows dated in the future. Check the dates: forecasts will use them once their day has passed.',
  too_old_one: '{{count}} row is older than the eight weeks that a forecast is made from. It is stored all the same.',
  too_old_other:
    '{{count}} rows are older than the eight weeks that a forecast is made from. They are stored all the same.',
  holiday_hours_kept_one: '{{count}} store gets new hours and keeps its holiday hours, which the file does not give.',
  holiday_hours_kept_other:
    '{{count}} stores get new hours and keep their holiday hours, which the file does not give.',
  holiday_opens_day_off_one:
    '{{count}} store will be open on its weekly day off when that is a holiday, because it has holiday hours: {{codes}}.',
  holiday_opens_day_off_other:
    '{{count}} stores will be open on a weekly day off when that is a holiday, because they have holiday hours: {{codes}}.',
  other_zeros_one:
    "{{count}} new code differs from a store's only by leading zeros: {{codes}}. Check it, since a store cannot be deleted.",
  other_zeros_other:
    "{{count}} new codes differ from a store's only by leading zeros: {{codes}}. Check them, since a store cannot be deleted.",
  past_holidays_one: '{{count}} holiday before {{year}} left out.',
  past_holidays_other: '{{count}} holidays before {{year}} left out.',
} as const;

export type ProblemCode = KeyOf<typeof IMPORT_PROBLEMS>;
export type NoteCode = KeyOf<typeof IMPORT_NOTES>;

export interface Coded<Code extends string> {
  code: Code;
  values: Record<string, string | number>;
}
export type ImportProblem = Coded<ProblemCode>;
export type ImportNote = Coded<NoteCode>;

const QUOTED_LENGTH = 60;
const QUOTED_VALUES = ['cell', 'part', 'code'];

/** Pass counts as numbers, which are shown with separators, and rows, years and degrees as text. */
export function problem<Code extends ProblemCode>(
  code: Code,
  ...[given]: ValuesOf<typeof IMPORT_PROBLEMS, Code>
): ImportProblem {
  const values: ImportProblem['values'] = { ...given };
  for (const name of QUOTED_VALUES) {
    const text = String(values[name]);
    if (text.length > QUOTED_LENGTH) values[name] = `${text.slice(0, QUOTED_LENGTH)}…`;
  }
  return { code, values };
}

export function note<Code extends NoteCode>(code: Code, ...[given]: ValuesOf<typeof IMPORT_NOTES, Code>): ImportNote {
  return { code, values: { ...given } };
}

const SENTENCES: Record<string, string> = { ...IMPORT_PROBLEMS, ...IMPORT_NOTES };

export function inEnglish({ code, values }: ImportProblem | ImportNote): string {
  const sentence = SENTENCES[code] ?? SENTENCES[`${code}_${values.count === 1 ? 'one' : 'other'}`] ?? code;
  return sentence.replace(/{{(\w+)}}/g, (_, name: string) => values[name]?.toLocaleString('en') ?? '');
}
