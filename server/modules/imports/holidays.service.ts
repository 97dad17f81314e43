import { Holiday } from '#domain/api/chain';
import { note, problem, type ImportProblem } from '#domain/api/importProblems';
import type { ImportResult } from '#domain/api/imports';
import type { HolidayField } from '#domain/importFields';
import { LIMITS } from '#domain/limits';
import type { Context } from '../../context.ts';
import { parseText } from '../../tables/cells.ts';
import { parseDate } from '../../tables/dates.ts';
import { attempt } from '../../tables/errors.ts';
import { ChainService } from '../chain/service.ts';
import { HOLIDAY_HEADERS } from './headers.ts';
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
    if (date < year) past += 1;
    else if (earlier) complainOf('date')(problem('duplicate_date', { date, row: `${earlier.row}` }));
    else if (Holiday.safeParse({ date, name }).success) holidays.set(date, { date, name, row: row.number });
    else complainOf('name')(problem('too_long', { limit: LIMITS.holidayNameLength }));
  }
  source.stopIfProblems();
  if (past > 0) source.notes.push(note('past_holidays', { count: past, year }));
  return [...holidays.values()].map(({ date, name }) => ({ date, name }));
}

export class HolidayImportService {
  constructor(private readonly context: Context) {}

  import(job: ImportJob): Promise<ImportResult> {
    const chain = this.context.use(ChainService);
    return runImport('holidays', HOLIDAY_HEADERS, job, async (source): Promise<Plan> => {
      const given = await readHolidays(source);
      const stored = new Map((await chain.holidays()).map(({ date, name }) => [date, name]));
      const changed = given.filter(({ date, name }) => !stored.has(date) || (name && name !== stored.get(date)));
      const updated = changed.filter(({ date }) => stored.has(date)).length;
      return {
        created: changed.length - updated,
        updated,
        unchanged: given.length - changed.length,
        changes: changed.map(({ date, name }) => ({
          action: stored.has(date) ? 'update' : 'create',
          code: date,
          name,
          values: [{ field: 'name', before: stored.get(date), after: name }],
        })),
        save: async () => void (await chain.addHolidays(job.actor, changed)),
      };
    });
  }
}
