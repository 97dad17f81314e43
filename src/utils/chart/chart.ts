import { hasValidSpecifics, NO_SPECIFICS, readCut, ZONES, type Cut, type Specifics } from './specifics';

/** The dial and the four sliders. */
export const MEASURES = ['dial', ...ZONES] as const;
export const PHOTO_SOURCES = ['camera', 'model', 'library'] as const;

export type Measure = (typeof MEASURES)[number];
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

export const MAX_AMOUNT = 100;
export const TITLE_LENGTH = 60;
export const NOTE_LENGTH = 200;
export const PHOTO_MAX_PIXELS = 1600;

export interface ChartPhoto {
  photoSource: PhotoSource | null;
  /** A name within the app's photo folder. Never a full path, since that folder moves when iOS updates the app. */
  photoUri: string | null;
  modelId: string | null;
}

/** What the customer edits. */
export interface ChartContent extends ChartPhoto, Specifics, Record<Measure, number> {
  title: string;
  note: string;
}

export interface Chart extends ChartContent {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export const NO_PHOTO: ChartPhoto = { photoSource: null, photoUri: null, modelId: null };

export const BLANK_CHART: ChartContent = {
  ...NO_PHOTO,
  ...NO_SPECIFICS,
  title: '',
  note: '',
  dial: 50,
  fringe: 50,
  sides: 50,
  top: 50,
  back: 50,
};

const CONTENT_KEYS = Object.keys(BLANK_CHART) as (keyof ChartContent)[];

export function contentOf({ id, createdAt, updatedAt, ...content }: Chart): ChartContent {
  return content;
}

export function isSameContent(a: ChartContent, b: ChartContent): boolean {
  return CONTENT_KEYS.every((key) => (key === 'requests' ? a[key].join() === b[key].join() : a[key] === b[key]));
}

/** The nearest whole amount from 0 to 100. */
export function toAmount(value: number): number {
  return Math.min(MAX_AMOUNT, Math.max(0, Math.round(value)));
}

export const STEPS = [0, 1, 2, 3, 4] as const;
export type Step = (typeof STEPS)[number];

/** Which of the five words stands for an amount: 0–19, 20–39, 40–59, 60–79 or 80–100. */
export function stepOf(amount: number): Step {
  return Math.min(STEPS.length - 1, Math.floor((amount * STEPS.length) / MAX_AMOUNT)) as Step;
}

export type ZoneLook = Step | 'kept' | 'clipped' | 'open';

/** The centimetres off from which each step after the first is drawn. */
const CENTIMETRE_STEPS = [1, 2, 4, 7];

/** How the head diagram draws a zone. An exact cut goes before the slider. */
export function lookOf(amount: number, cut: Cut | null): ZoneLook {
  if (!cut) return stepOf(amount);
  const { kind, length } = readCut(cut);
  if (kind === 'off') return CENTIMETRE_STEPS.filter((from) => length >= from).length as Step;
  return ({ keep: 'kept', clipper: 'clipped', stylist: 'open' } as const)[kind];
}

/** How much of a zone's bar is filled: an exact cut fills it to the step that the diagram draws. Null is no amount. */
export function barOf(amount: number, cut: Cut | null): number | null {
  if (!cut) return amount;
  const look = lookOf(amount, cut);
  if (typeof look === 'number') return ((look + 0.5) * MAX_AMOUNT) / STEPS.length;
  // A clipper leaves a length, so the shorter it is the more comes off.
  return { kept: 0, open: null, clipped: MAX_AMOUNT + 1 - readCut(cut).length }[look];
}

export interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is stored. A small one is never enlarged. */
export function storedPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_MAX_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Checks stored data, which an older or damaged install may have written. */
export function isChartContent(value: unknown): value is ChartContent {
  if (!isRecord(value)) return false;
  return (
    [value.title, value.note].every((text) => typeof text === 'string') &&
    [value.photoUri, value.modelId].every((text) => text === null || typeof text === 'string') &&
    [null, ...PHOTO_SOURCES].some((source) => source === value.photoSource) &&
    MEASURES.every((measure) => value[measure] === toAmount(Number(value[measure]))) &&
    hasValidSpecifics(value)
  );
}

export function isChart(value: unknown): value is Chart {
  return (
    isRecord(value) &&
    [value.id, value.createdAt, value.updatedAt].every((text) => typeof text === 'string') &&
    isChartContent(value)
  );
}
