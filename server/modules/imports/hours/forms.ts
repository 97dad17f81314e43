import { problem } from '#domain/api/importProblems';
import { LAST_WEEK } from '#domain/openHours';
import { WEEKDAYS, type Weekday } from '#domain/vocabulary';
import { plainAndShort } from '../../../tables/cells.ts';
import { weekdayNamed } from '../../../tables/dates.ts';
import { CellError } from '../../../tables/errors.ts';

export type Day = Weekday | 'holiday';

const { raw } = String;

export const TIME = raw`(?:翌[日朝]? ?)?(?:(?:午前|午後|[ap]\.?m\.?) ?)?\d+(?:[:.]\d+)*(?:h\d*|時(?:\d+分?|半)?)?(?: ?[ap]\.?m(?!\d)\.?)?`;
export const MINUTES_BEFORE = raw`(?:(?:閉店|営業終了)(?:時間|時刻)?の?)?\d+ ?(?:min(?:ute)?s?(?: before clos(?:e|ing))?|分前?)`;
const PERIOD = raw`(${TIME})-(${TIME})(?:まで)?`;
const LAST_ENTRY = raw`last (?:entry|admission|order)s?|l\.?o\.?(?![a-z])|ラストオーダー|(?:カット)?(?:最終受付け?|受付け?(?:終了|締切|締め切り)?)(?:時間|時刻)?`;
const BREAK = raw`お?昼?休憩(?:時間)?|お?[昼中]休み|(?:closed for )?lunch(?: break)?|break`;

const DAY = raw`(?:(?:mo|tu|we|th|fr|sa|su)(?:n|e|es|d|dnes|u|ur|urs|i|t|tur)?(?:days?)?(?![a-z])\.?|[日月火水木金土](?:曜日?)?)`;
/** After a weekday, or before a colon and one, 休日 is a day off instead. */
const REST_DAYS = raw`(?<![月火水木金曜]|曜日)休日(?! ?: ?(?:毎|第|${DAY}))`;
const DAY_GROUP = raw`daily|every ?day|week(?:day|end)s?|(?:public |bank |national )?holidays?|ph\b|毎日|全日|平日|週末|[祝祭]祭?日?|${REST_DAYS}`;

const NTH_JA = raw`(?:第 ?[1-5一二三四五]|最終|最後の)(?:[ ,、・./&と]*(?:第? ?[1-5一二三四五]|最終))*`;
const NTH_EN = raw`(?:1st|2nd|3rd|[45]th|first|second|third|fourth|fifth|last)`;
const OF_THE_MONTH = raw` (?:of|in) (?:the|each|every) month`;
const MONTHLY = [
  raw`(?:毎月 ?)?(${NTH_JA}) ?の?(${DAY})`,
  raw`(${DAY}) ?\((${NTH_JA})(?:のみ)?\)`,
  // Alone, "every second Tuesday" is as often once a fortnight.
  raw`(?:the |every (?=\w+(?:[,&/]| [&a]| \w+${OF_THE_MONTH})))?(${NTH_EN}(?:(?:[ ,&/]|and)+${NTH_EN})*) (${DAY})(?:${OF_THE_MONTH})?`,
  raw`(${DAY})\[((?:[1-5]|-1)(?:, ?(?:[1-5]|-1))*)\]`,
].join('|');

/** Everything that a cell of hours or days may be made of. The first that fits is taken. */
const FORMS = {
  lastEntry: raw`(?:${LAST_ENTRY})は?[: ]*(${MINUTES_BEFORE}|${TIME})(?:まで)?|(${MINUTES_BEFORE}|${TIME})(?:まで)?に? ?(?:${LAST_ENTRY})(?![は: ]*[\d閉])`,
  allDay: raw`(?:open )?(?:24 ?h(?:ours|rs)?|24/7|24時間(?:営業)?)(?![-\d])`,
  break: raw`(?:${BREAK}|(?<=\()closed)は?[: ]*${PERIOD}|${PERIOD} ?[はを]?(?:${BREAK}|off|closed|休み|除く)(?= ?(?:$|[,;、。)\n]))`,
  period: PERIOD,
  noDaysOff: raw`(?:年中)?無休|(?:定休日?|休業日|休み)[は: ]*(?:なし|無し?)|no days off`,
  openOnHolidays: raw`[祝祭]祭?日?(?:(?:の場合|の時|のとき)?[はも]?(?:通常)?営業(?:します)?(?!時間|[: ]*\d)|[をは]?除く)|(?:except|open)(?: on)? (?:public )?holidays`,
  // In 平日（火～金）, the days in brackets say what the word means.
  heading: raw`(?:平日|週末|week(?:day|end)s?)(?= ?\((?:${DAY}|[-・,、 祝])+\))|休日(?= ?\([土日祝曜・,、 ]+\))`,
  monthly: MONTHLY,
  days: raw`(毎週 ?|every (?!day))?(?:(${DAY_GROUP})|(${DAY})(?:-(${DAY}))?)(?:-(?=\d|closed)|は)?`,
  closed: raw`closed(?: on)?|off\b|定休日?は?|店?休日|休業日?|店休|お?休み|休|[x×✕](?![a-z])|-(?=$|[,;、|])`,
  label: raw`営業時間は?|^(?:opening |business )?hours\b|^open\b|(?<!\d ?)(?:hours|open)(?=[: ]*\d)`,
  gap: raw`[\s,;、。・/&|:()[\]【】「」<>※■□●◆◇★+!]|and\b|と|及び|および`,
};
const PATTERNS = Object.entries(FORMS).map(([kind, form]) => ({ kind, pattern: new RegExp(form, 'y') }));

/** Rules that people write and a store cannot hold, which deserve a better answer than "not understood". */
const NO_FIXED_DAYS =
  /不定休?|隔週|年末年始|元[日旦]|お?盆|正月|夏季|冬季|臨時|に準[じず]|irregular|every other|new year/;
const MOVING_DAY_OFF = /翌(平日|日(?! ?\d)|[日月火水木金土]曜)|振替|代休|連休|(next|following) day/;

export interface Token {
  kind: Exclude<keyof typeof FORMS, 'gap' | 'heading' | 'label'>;
  groups: (string | undefined)[];
  text: string;
  /** The spaces and punctuation before it. A label such as "Hours" counts as a semicolon. */
  after: string;
}

export type Misfit = (part: string) => CellError;

function refusalOf(rest: string, cell: string, misfit: Misfit): CellError {
  const [moving] = MOVING_DAY_OFF.exec(rest) ?? [];
  if (moving) return new CellError(problem('moving_day_off', { cell }));
  const [part] = NO_FIXED_DAYS.exec(rest) ?? [];
  if (part) return new CellError(problem('no_fixed_days', { cell, part }));
  return misfit(rest.replace(/(?<=.)[,;、)\n].*/s, ''));
}

/** The whole cell as known forms, or a refusal that names the first part that is none. */
export function tokensOf(cell: string, misfit: Misfit): Token[] {
  const text = plainAndShort(cell)
    .toLowerCase()
    .replace(/\s*(?:[-~〜]|(?<!オ|ダ)ー|から|\bto\b)\s*/g, '-')
    .replace(/\b(12 )?noon\b|正午/g, '12pm')
    .replace(/\b(12 )?midnight\b/g, '12am');
  const tokens: Token[] = [];
  for (let at = 0, after = ''; at < text.length;) {
    let match: RegExpExecArray | null = null;
    const form = PATTERNS.find(({ pattern }) => (match = Object.assign(pattern, { lastIndex: at }).exec(text)));
    if (!form || !match) throw refusalOf(text.slice(at), cell, misfit);
    const [whole, ...groups]: RegExpExecArray = match;
    if (['gap', 'heading', 'label'].includes(form.kind)) after += form.kind === 'label' ? ';' : whole;
    else {
      tokens.push({ kind: form.kind as Token['kind'], groups, text: whole, after });
      after = '';
    }
    at += whole.length;
  }
  if (tokens.length === 0) throw misfit(text);
  return tokens;
}

/** The parts of whichever way of writing the form was used. */
export const partsOf = ({ groups }: Token): string[] => groups.filter((group) => group !== undefined);

export const isEveryWeek = ({ kind, groups: [every] }: Token): boolean => kind === 'days' && every !== undefined;
export const isRestDays = ({ kind, groups: [, group] }: Token): boolean => kind === 'days' && group === '休日';

/** 休日 takes in only as much of the weekend as is not `named` beside it, as in a timetable's 土曜・休日. */
export function daysOf(token: Token, named: Day[] = []): Day[] {
  const [, group, from = '', to = from] = token.groups;
  if (isRestDays(token)) {
    if (named.includes('sun')) return ['holiday'];
    return named.includes('sat') ? ['sun', 'holiday'] : ['sat', 'sun', 'holiday'];
  }
  if (group && /weekday|平日/.test(group)) return WEEKDAYS.slice(1, 6);
  if (group && /weekend|週末/.test(group)) return ['sat', 'sun'];
  if (group) return /daily|every|[毎全]日/.test(group) ? [...WEEKDAYS] : ['holiday'];
  const first = weekdayNamed(from);
  return [...WEEKDAYS, ...WEEKDAYS].slice(first, first + ((weekdayNamed(to) - first + 7) % 7) + 1);
}

/** The days that tokens name in so many words. */
export const daysNamedIn = (tokens: Token[]): Day[] =>
  tokens.filter((token) => token.kind === 'days' && !isRestDays(token)).flatMap((token) => daysOf(token));

const WEEK_NAMES: [week: number, RegExp][] = [
  [1, /(?<!-)1|一|first/],
  [2, /2|二|second/],
  [3, /3|三|third/],
  [4, /4|四|fourth/],
  [5, /5|五|fifth/],
  [LAST_WEEK, /-1|最|last/],
];

export function monthlyDaysOf(token: Token): Partial<Record<Weekday, number[]>> {
  const parts = partsOf(token);
  const [day = '', weeks = ''] = new RegExp(`^${DAY}$`).test(parts[0] ?? '') ? parts : parts.reverse();
  return { [WEEKDAYS[weekdayNamed(day)]!]: WEEK_NAMES.filter(([, name]) => name.test(weeks)).map(([week]) => week) };
}
