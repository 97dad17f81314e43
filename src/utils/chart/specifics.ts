// What stylists ask beyond the sliders. Every answer is optional, and is stored as a code that belongs to no language.

export const ZONES = ['fringe', 'sides', 'top', 'back'] as const;
export type Zone = (typeof ZONES)[number];

const CENTIMETRES_OFF = [0.5, 1, 1.5, 2, 3, 4, 5, 7, 10, 15] as const;
const CLIPPER_MILLIMETRES = [1, 2, 3, 6, 9, 12, 15] as const;

export type Cut = 'keep' | `off:${number}` | `clipper:${number}`;

export const CUTS: readonly Cut[] = [
  'keep',
  ...CENTIMETRES_OFF.map((length) => `off:${length}` as const),
  ...CLIPPER_MILLIMETRES.map((length) => `clipper:${length}` as const),
];

/** `length` is the centimetres that come off, or the millimetres that a clipper leaves. */
export function readCut(cut: Cut): { kind: 'keep' | 'off' | 'clipper'; length: number } {
  const [kind, length = 0] = cut.split(':');
  return { kind: kind as 'keep' | 'off' | 'clipper', length: Number(length) };
}

export const FINISH_CHOICES = {
  ears: ['out', 'half', 'covered'],
  sideburns: ['keep', 'natural', 'straight', 'short'],
  neckline: ['keep', 'natural', 'tapered', 'square', 'round'],
  thinning: ['none', 'light', 'medium', 'heavy'],
} as const;

export type Finish = keyof typeof FINISH_CHOICES;
export type FinishChoice<Of extends Finish = Finish> = (typeof FINISH_CHOICES)[Of][number];
export const FINISHES = Object.keys(FINISH_CHOICES) as Finish[];

export type Finishes = { [Of in Finish]: FinishChoice<Of> | null };
export type Specifics = Record<`${Zone}Cut`, Cut | null> & Finishes;

export const NO_SPECIFICS: Specifics = {
  fringeCut: null,
  sidesCut: null,
  topCut: null,
  backCut: null,
  ears: null,
  sideburns: null,
  neckline: null,
  thinning: null,
};

export function countSpecifics(specifics: Specifics): number {
  return (Object.keys(NO_SPECIFICS) as (keyof Specifics)[]).filter((key) => specifics[key] !== null).length;
}

export function hasValidSpecifics(value: Record<string, unknown>): boolean {
  const isAmong = (choices: readonly unknown[], chosen: unknown): boolean =>
    chosen === null || choices.includes(chosen);
  return (
    ZONES.every((zone) => isAmong(CUTS, value[`${zone}Cut`])) &&
    FINISHES.every((finish) => isAmong(FINISH_CHOICES[finish], value[finish]))
  );
}

/** Brings what release 1.0.0 stored up to date. */
export const withSpecifics = (content: unknown): object => ({ ...NO_SPECIFICS, ...(content as object) });
