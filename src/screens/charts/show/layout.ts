import { createContext, use } from 'react';
import { TYPE_SCALE } from '../../../components/theme';
import type { Words } from '../../../utils/strings';

export interface Readers {
  /** Each language that the stylist may read: one, unless the chain's is not known. */
  stylist: readonly Words[];
  own: Words;
}

/** Sizes in points. Those of type are for square characters; the narrow Latin face is set larger. */
export interface Density {
  instruction: number;
  /** The title and note. */
  typed: number;
  /** The least height of the pictures, which take whatever else is left. */
  pictures: number;
  gap: number;
}

/** From the roomiest to the tightest. The pictures, title and note give way, and the instructions stop at 22. */
export const DENSITIES: readonly Density[] = [
  { instruction: 30, typed: 22, pictures: 320, gap: 8 },
  { instruction: 28, typed: 20, pictures: 260, gap: 6 },
  { instruction: 26, typed: 18, pictures: 210, gap: 4 },
  { instruction: 24, typed: 18, pictures: 170, gap: 4 },
  { instruction: 22, typed: 16, pictures: 140, gap: 3 },
  { instruction: 22, typed: 13, pictures: 88, gap: 2 },
];

export interface Sizes extends Density {
  /** Of the part that an instruction is about. */
  name: number;
  /** The customer's own language. */
  aside: number;
  /** The gap between the page's parts. */
  between: number;
}

/** This type is large already, and is not the customer's to read, so their text size raises only the small print. */
export function sizesOf(density: Density, textScale: number): Sizes {
  const { instruction, typed } = density;
  const aside = Math.min(TYPE_SCALE.caption.style.fontSize * textScale, instruction * 0.7);
  return { ...density, name: instruction - 4, aside, between: density.gap + 2, typed: Math.max(typed, aside) };
}

interface Showing extends Readers {
  sizes: Sizes;
}

export const ShowingContext = createContext<Showing | null>(null);

export function useShowing(): Showing {
  const showing = use(ShowingContext);
  if (!showing) throw new Error('useShowing needs a RequestPage above it');
  return showing;
}
