import { problem } from '#domain/api/importProblems';
import type { HoursRange } from '#domain/openHours';
import { CellError } from '../../../tables/errors.ts';
import { daysOf, isEveryWeek, partsOf, tokensOf, type Token } from './forms.ts';
import { toRange } from './times.ts';

/** Some days, or none to mean all, and the one thing that is said of them. */
export interface Clause {
  says?: 'open' | 'closed' | 'break' | 'noDaysOff';
  days: Token[];
  ranges: HoursRange[];
  /** Written after the hours, as in 10:00-20:00（休憩13:00-14:00）. */
  breaks: HoursRange[];
  lastEntry?: string;
  /** The word that says "closed". */
  word?: string;
}

const ENDS_CLAUSE = /[;。|\n※]| \/ /;

/** In 平日（水曜定休） and "Mon-Fri, Sun closed", the first days are those on which the store is open. */
function isTwoLists(days: Token[]): boolean {
  return days.slice(1).some((token, at) => {
    const isWeekday = token.kind === 'monthly' || (token.kind === 'days' && daysOf(token)[0] !== 'holiday');
    const followsSpan = days[at]!.kind === 'days' && daysOf(days[at]!).length > 2;
    return isWeekday && (followsSpan || /[(;]/.test(token.after));
  });
}

/** Groups the tokens of a cell of hours, from left to right, and refuses what could be grouped in two ways. */
class ClauseReader {
  readonly clauses: Clause[] = [];
  private clause = this.start();
  /** In "Closed: Mon", the days follow what is said of them. */
  private takesDaysAfter = false;
  /** In "10-20 Mon-Fri, Sun closed", the first days belong to the hours before them. */
  private mayLookBack = false;
  /** Once some days may have followed their hours, so may all the others. */
  private hasLookedBack = false;

  constructor(private readonly cell: string) {}

  read(token: Token): void {
    const { kind, after } = token;
    if (this.mayLookBack && this.partsDays(token)) throw this.daysAfterHours();
    if (this.takesDaysAfter && this.clause.days.length > 0 && ENDS_CLAUSE.test(after)) this.takesDaysAfter = false;
    if (kind === 'days' || kind === 'monthly') return this.readDays(token);
    this.mayLookBack = false;
    if (kind === 'period' || kind === 'allDay') this.readHours(token);
    else if (kind === 'closed') this.readClosed(token);
    else if (kind === 'break') this.readBreak(token);
    else if (kind === 'lastEntry') this.readLastEntry(token);
    else if (kind === 'noDaysOff' && !this.awaitsHours) this.say('noDaysOff');
    else if (kind === 'openOnHolidays' && this.clause.says !== 'open' && this.clause.days[0])
      this.clause.days.push(token);
    else throw this.misfit(token.text);
  }

  finish(): Clause[] {
    if (this.awaitsHours) throw this.clauses.length > 1 ? this.daysAfterHours() : this.misfit(this.cell);
    const isDayless = ({ says, days }: Clause): boolean => says === 'closed' && days.length === 0;
    if (this.clauses.length > 1 && this.clauses.some(isDayless)) throw this.daysAfterHours();
    return this.clauses;
  }

  misfit(part: string): CellError {
    return new CellError(problem('not_hours', { cell: this.cell, part }));
  }

  private daysAfterHours(): CellError {
    return new CellError(problem('days_after_hours', { cell: this.cell }));
  }

  private get awaitsHours(): boolean {
    return !this.clause.says && this.clause.days.length > 0;
  }

  private start(): Clause {
    this.clause = { days: [], ranges: [], breaks: [] };
    this.clauses.push(this.clause);
    this.takesDaysAfter = false;
    return this.clause;
  }

  /** Of the days that wait for it, or else in a new clause. */
  private say(says: Clause['says']): Clause {
    return Object.assign(this.clause.says ? this.start() : this.clause, { says });
  }

  /** Whether the days so far are set apart from this token. */
  private partsDays({ kind, after }: Token): boolean {
    if (kind === 'monthly') return /[;)\n]/.test(after);
    const isLaterList = kind === 'days' && this.clauses.length > 2;
    return /[,;、)\n]/.test(after) || (isLaterList && after.includes(' '));
  }

  private readDays(token: Token): void {
    const { says, days } = this.clause;
    if (this.takesDaysAfter && days.length === 0 && /[,;、|]/.test(token.after)) throw this.daysAfterHours();
    if (says === 'open' && (days.length === 0 || this.hasLookedBack)) {
      this.mayLookBack = token.kind === 'days' && !isEveryWeek(token) && !/[,;、。/|\n※]/.test(token.after);
      this.hasLookedBack = this.mayLookBack;
    }
    if (token.kind === 'monthly') this.mayLookBack = false;
    (says && !this.takesDaysAfter ? this.start() : this.clause).days.push(token);
  }

  private readHours(token: Token): void {
    const { says, days, ranges } = this.clause;
    if (says === 'open' && (token.kind === 'allDay' || String(ranges) === '00:00,24:00')) throw this.misfit(token.text);
    // "Closed Mon, Tue-Sat 10:00-18:00" does not show where the days off end.
    if (this.takesDaysAfter && days.length !== 1 && !token.after.includes(')')) throw this.daysAfterHours();
    if (says && says !== 'open' && this.clauses.some((other) => other.says === 'open')) throw this.misfit(token.text);
    const clause = says === 'open' ? this.clause : this.say('open');
    clause.ranges.push(token.kind === 'period' ? toRange(token, this.cell) : ['00:00', '24:00']);
  }

  private readClosed({ text }: Token): void {
    const takesDaysAfter = !this.awaitsHours;
    if (!takesDaysAfter && isTwoLists(this.clause.days)) throw this.daysAfterHours();
    this.say('closed').word = text;
    this.takesDaysAfter = takesDaysAfter;
  }

  private readBreak(token: Token): void {
    const range = toRange(token, this.cell);
    if (this.clause.says === 'open' && !ENDS_CLAUSE.test(token.after)) this.clause.breaks.push(range);
    else this.say('break').ranges.push(range);
  }

  private readLastEntry(token: Token): void {
    const open = this.clauses.findLast(({ says }) => says === 'open');
    if (!open || open.lastEntry || this.awaitsHours) throw this.misfit(token.text);
    [open.lastEntry] = partsOf(token);
  }
}

/** `allowed` matches the kinds of token that the cell may hold. */
export function clausesOf(cell: string, allowed = /./): Clause[] {
  const reader = new ClauseReader(cell);
  for (const token of tokensOf(cell, (part) => reader.misfit(part))) {
    if (!allowed.test(token.kind)) throw reader.misfit(token.text);
    reader.read(token);
  }
  return reader.finish();
}
