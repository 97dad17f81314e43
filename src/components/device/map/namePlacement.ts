import type { Point } from '#domain/geo';
import { pixelOf } from '../../../utils/places/mapCamera';
import { CHOSEN_BOX, NAME_SIZE, ROUND_BOX, STORE_BOX } from './pins';

type Rect = [left: number, top: number, right: number, bottom: number];

/** A tag with an icon and two digits, or a face. */
const HEAD_WIDTH = 56;
const NAME_HEIGHT = STORE_BOX.height - STORE_BOX.anchorY;
const NAME_PADDING = 8;
/** Kana and kanji are square, and the signboard face's letters are under half as wide. */
const FIRST_SQUARE_CHARACTER = '\u2e80';

const overlap = (a: Rect, b: Rect): boolean => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

function widthOf(name: string): number {
  const ems = [...name].reduce((sum, letter) => sum + (letter < FIRST_SQUARE_CHARACTER ? 0.48 : 1), 0);
  return ems * NAME_SIZE + NAME_PADDING;
}

export interface NamedPin extends Point {
  id: string;
  name: string;
  isChosen: boolean;
}

/** The pins whose names have room at this zoom: a name covers no other name, pin or cluster. The chosen one always shows. */
export function pinsWithRoomForName(pins: readonly NamedPin[], clusters: readonly Point[], zoom: number): Set<string> {
  const rectAt = (point: Point, width: number, above: number, below: number): Rect => {
    const { x, y } = pixelOf(point, zoom);
    return [x - width / 2, y - above, x + width / 2, y + below];
  };
  const taken = [
    ...pins.map((pin) => rectAt(pin, pin.isChosen ? CHOSEN_BOX.width : HEAD_WIDTH, STORE_BOX.anchorY, 0)),
    ...clusters.map((cluster) => rectAt(cluster, ROUND_BOX.width, ROUND_BOX.anchorY, ROUND_BOX.anchorY)),
  ];
  const named = new Set<string>();
  // In an order that a pan does not change, so that names do not flicker.
  for (const pin of [...pins].sort((a, b) => Number(b.isChosen) - Number(a.isChosen) || a.lat - b.lat)) {
    const width = Math.min(widthOf(pin.name), (pin.isChosen ? CHOSEN_BOX : STORE_BOX).width);
    const rect = rectAt(pin, width, 0, NAME_HEIGHT);
    if (!pin.isChosen && taken.some((other) => overlap(rect, other))) continue;
    taken.push(rect);
    named.add(pin.id);
  }
  return named;
}
