import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import zoneFacts from 'moment-timezone/data/meta/latest.json' with { type: 'json' };
import { LANGUAGES, type Language } from './languages.ts';

const ZONES: Record<string, { countries: string[] } | undefined> = zoneFacts.zones;

/** `Intl` translates countries and not cities. The first is shown, and any finds the zone. */
const CITIES: Partial<Record<Language, Record<string, string[]>>> = {
  ja: {
    'Asia/Tokyo': ['東京', '大阪', '札幌'],
    'Asia/Seoul': ['ソウル'],
    'Asia/Shanghai': ['上海', '北京'],
    'Asia/Taipei': ['台北'],
    'Asia/Hong_Kong': ['香港'],
    'Asia/Singapore': ['シンガポール'],
    'Asia/Bangkok': ['バンコク'],
    'Asia/Ho_Chi_Minh': ['ホーチミン', 'ハノイ'],
    'Asia/Manila': ['マニラ'],
    'Asia/Jakarta': ['ジャカルタ'],
    'Asia/Kuala_Lumpur': ['クアラルンプール'],
    'Australia/Sydney': ['シドニー'],
    'Pacific/Honolulu': ['ホノルル', 'ハワイ'],
    'America/Los_Angeles': ['ロサンゼルス'],
    'America/Chicago': ['シカゴ'],
    'America/New_York': ['ニューヨーク'],
    'America/Toronto': ['トロント'],
    'America/Vancouver': ['バンクーバー'],
    'Europe/London': ['ロンドン'],
    'Europe/Paris': ['パリ'],
    'Europe/Berlin': ['ベルリン'],
  },
};

/** Most abbreviations stand for several zones, or for half of a zone's year. */
const ABBREVIATIONS: Record<string, string> = { 'Asia/Tokyo': 'JST', 'Asia/Seoul': 'KST', 'Asia/Hong_Kong': 'HKT' };

const countryNames = once(() =>
  Object.fromEntries(LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })])),
);

/** A zone's city and country. One that is named after no city, such as UTC, has only its name. */
export function zonePlace(zone: string, language: Language): { city: string; country?: string } {
  const [code] = ZONES[zone]?.countries ?? [];
  if (!code) return { city: zone };
  const city = CITIES[language]?.[zone]?.[0] ?? zone.replace(/.*\//, '').replaceAll('_', ' ');
  return { city, country: countryNames()[language]?.of(code) };
}

/** Everything that a zone is called, in every language. */
export function zoneWords(zone: string): string[] {
  const places = LANGUAGES.flatMap((language) => [
    ...Object.values(zonePlace(zone, language)),
    ...(CITIES[language]?.[zone] ?? []),
  ]);
  return [...new Set([...places, ABBREVIATIONS[zone]])].filter((word) => word !== undefined);
}

const zonesByWord = once(() =>
  groupBy(
    Object.keys(ZONES).flatMap((zone) => zoneWords(zone).map((word) => ({ zone, word }))),
    ({ word }) => word.toLowerCase(),
  ),
);

const AROUND_NAMES = /(utc|gmt) ?[+-][\d:]+|アジア|asia|標準時|時間|(standard )?time/g;

/** The one zone that 東京, "Japan Standard Time" or "(UTC+09:00) 大阪、札幌、東京" can mean. */
export function zoneCalled(text: string): string | undefined {
  const words = text
    .toLowerCase()
    .replace(AROUND_NAMES, '')
    .split(/[,、・/()]/);
  const [zones = [], ...others] = words
    .map((word) => word.trim())
    .filter(Boolean)
    .map((word) => (Object.hasOwn(zonesByWord(), word) ? zonesByWord()[word]!.map(({ zone }) => zone) : []));
  const [zone, another] = zones.filter((each) => others.every((named) => named.includes(each)));
  return another ? undefined : zone;
}
