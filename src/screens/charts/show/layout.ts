import type { TypeVariant } from '../../../components/theme';
import type { Words } from '../../../utils/strings';

/** The two who read the screen. Where they share a language, these are one object. */
export interface Readers {
  stylist: Words;
  own: Words;
}

export interface Density {
  title: TypeVariant;
  name: TypeVariant;
  instruction: TypeVariant;
  finish: TypeVariant;
  note: TypeVariant;
  /** The least height of the pictures, which take whatever else is left. */
  pictures: number;
  gap: number;
}

/** From the largest type to the smallest. The title and note give way before the instructions. */
export const DENSITIES: readonly Density[] = [
  { title: 'title', name: 'heading', instruction: 'title', finish: 'heading', note: 'heading', pictures: 330, gap: 8 },
  { title: 'heading', name: 'heading', instruction: 'title', finish: 'heading', note: 'strong', pictures: 280, gap: 4 },
  { title: 'label', name: 'strong', instruction: 'heading', finish: 'strong', note: 'strong', pictures: 230, gap: 4 },
  { title: 'label', name: 'strong', instruction: 'heading', finish: 'strong', note: 'label', pictures: 180, gap: 2 },
  { title: 'label', name: 'strong', instruction: 'heading', finish: 'strong', note: 'caption', pictures: 150, gap: 2 },
];
