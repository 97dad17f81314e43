import isEqual from 'lodash/isEqual.js';
import { Holiday, type HolidayInput } from '#domain/api/chain';
import { LikelyDate } from '#domain/api/common';
import { note, problem, type ImportProblem } from '#domain/api/importProblems';
import type { ImportResult } from '#domain/api/imports';
import type { HolidayField } from '#domain/importFields';
import { LIMITS } from '#domain/limits';
import { languageOfText, namesOf, withPlainText } from '#domain/localized';
import type { Context } from '../../context.ts';
import { parseText } from '../../tables/cells.ts';
import { parseDate } from '../../tables/dates.ts';
import { attempt } from '../../tables/errors.ts';
import { HolidayService } from '../chain/holidays.service.ts';
import { HOLIDAY_LAYOUT } from './headers.ts';
import { runImport, type Plan } from './job.ts';
import { refuseUnknownFields, type ImportJob, type ImportSource } from './source.ts';

async function readHolidays(source: ImportSource<HolidayField>): Promise<Holiday[]> {
  const { table, job } = source;
  refuseUnknownFields('defaults', job.options.defaults, []);
  if (!source.has('date')) source.complain('date', problem('no_date_column'));
  source.stopIfProblems();

  // Official lists go back to the 1950s, and every phone downloads the calendar.
  const year = `${job.actor.at.getUTCFullYear() - 1}`;
  const holidays = new Map<string, Holiday & { row: number }>();
  let past = 0;
  for await (const row of source.rows((each) => [table.cell(each, 'date')])) {
    const complainOf = (field: HolidayField) => (found: ImportProblem) => source.complain(field, found, row.number);
    const date = attempt(() => parseDate(table.cell(row, 'date'), source.dateOrder), complainOf('date'));
    const name = attempt(() => parseText(table.cell(row, 'name')), complainOf('name'));
    if (date === undefined || name === undefined) continue;
    const earlier = holidays.get(date);
    if (!LikelyDate.safeParse(date).success) complainOf('date')(problem('not_in_calendar', { cell: date }));
    else if (date < year) past += 1;
    else if (earlier) complainOf('date')(problem('duplicate_date', { date, row: `${earlier.row}` }));
    else if (Holiday.safeParse({ date, name }).success) holidays.set(date, { date, name, row: row.number });
    else complainOf('name')(problem('too_long', { limit: LIMITS.holidayNameLength }));
  }
  source.stopIfProblems();
  if (past > 0) source.notes.push(note('past_holidays', { count: past, year }));
  return [...holidays.values()].map(({ date, name }) => ({ date, name }));
}

export class HolidayImportService {
  private readonly holidays: HolidayService;

  constructor(context: Context) {
    this.holidays = context.use(HolidayService);
  }

  /** A name replaces the one in its own language, so a calendar can be imported once in each. */
  import(job: ImportJob): Promise<ImportResult> {
    return runImport('holidays', HOLIDAY_LAYOUT, job, async (source): Promise<Plan> => {
      const given = await readHolidays(source);
      const stored = new Map((await this.holidays.all()).map((holiday) => [holiday.date, namesOf(holiday)]));
      const isNew = ({ date, name }: Holiday): boolean =>
        !stored.has(date) || !isEqual(withPlainText(stored.get(date), name), stored.get(date));
      const changed = given.filter(isNew);
      const updated = changed.filter(({ date }) => stored.has(date)).length;
      const besideOthers = (holiday: Holiday): HolidayInput => {
        const names = withPlainText(stored.get(holiday.date), holiday.name);
        return Object.keys(names).length > 1 ? { date: holiday.date, names } : holiday;
      };
      return {
        created: changed.length - updated,
        updated,
        unchanged: given.length - changed.length,
        changes: changed.map(({ date, name }) => ({
          action: stored.has(date) ? 'update' : 'create',
          code: date,
          name,
          values: [{ field: 'name', before: stored.get(date)?.[languageOfText(name)], after: name }],
        })),
        save: async () => void (await this.holidays.addMany(job.actor, changed.map(besideOthers))),
      };
    });
  }
}
