// What stylists ask beyond the sliders. Every answer is optional, and is stored as a code that belongs to no language.
import { REQUESTS, type Request } from './requests';

export const ZONES = ['fringe', 'sides', 'top', 'back'] as const;
export type Zone = (typeof ZONES)[number];

const CENTIMETRES_OFF = [0.5, 1, 1.5, 2, 3, 4, 5, 7, 10, 15] as const;
const CLIPPER_MILLIMETRES = [1, 2, 3, 6, 9, 12, 15] as const;

export type Cut = 'keep' | 'stylist' | `off:${number}` | `clipper:${number}`;

export const CUTS: readonly Cut[] = [
  'keep',
  'stylist',
  ...CENTIMETRES_OFF.map((length) => `off:${length}` as const),
  ...CLIPPER_MILLIMETRES.map((length) => `clipper:${length}` as const),
];

type CutKind = 'keep' | 'stylist' | 'off' | 'clipper';

/** `length` is the centimetres that come off, or the millimetres that a clipper leaves. */
export function readCut(cut: Cut): { kind: CutKind; length: number } {
  const [kind, length = 0] = cut.split(':');
  return { kind: kind as CutKind, length: Number(length) };
}

export const isClipperCut = (cut: Cut | null): boolean => cut !== null && readCut(cut).kind === 'clipper';

export const FINISH_CHOICES = {
  parting: ['left', 'centre', 'right'],
  ears: ['out', 'half', 'covered'],
  sideburns: ['keep', 'natural', 'straight', 'short'],
  neckline: ['keep', 'natural', 'tapered', 'square', 'round'],
  thinning: ['none', 'light', 'medium', 'heavy'],
} as const;

export type Finish = keyof typeof FINISH_CHOICES;
export type FinishChoice<Of extends Finish = Finish> = (typeof FINISH_CHOICES)[Of][number];
export const FINISHES = Object.keys(FINISH_CHOICES) as Finish[];

export type Finishes = { [Of in Finish]: FinishChoice<Of> | null };
export type Specifics = Record<`${Zone}Cut`, Cut | null> & Finishes & { requests: Request[] };

export const NO_SPECIFICS: Specifics = {
  fringeCut: null,
  sidesCut: null,
  topCut: null,
  backCut: null,
  parting: null,
  ears: null,
  sideburns: null,
  neckline: null,
  thinning: null,
  requests: [],
};

/** How many of the select boxes have an answer. */
export function countSelected(specifics: Specifics): number {
  return [...ZONES.map((zone) => `${zone}Cut` as const), ...FINISHES].filter((key) => specifics[key] !== null).length;
}

export function hasValidSpecifics(value: Record<string, unknown>): boolean {
  const isAmong = (choices: readonly unknown[], chosen: unknown): boolean =>
    chosen === null || choices.includes(chosen);
  return (
    ZONES.every((zone) => isAmong(CUTS, value[`${zone}Cut`])) &&
    FINISHES.every((finish) => isAmong(FINISH_CHOICES[finish], value[finish])) &&
    Array.isArray(value.requests) &&
    value.requests.every((request) => REQUESTS.includes(request))
  );
}

/** Gives a chart of an earlier release the answers that it was never asked for. */
export const withSpecifics = (content: unknown): object => ({ ...NO_SPECIFICS, ...(content as object) });
