import type { Finish, FinishChoice, Zone } from '../../utils/chart/specifics';

// A head in profile, facing left.

export const PLAIN_VIEW = '48 12 152 196';
export const LABELLED_VIEW = '-34 12 318 196';

export const LABELS = {
  fringe: { x: 26, y: 71, textAnchor: 'end', leader: 'M32 64H82' },
  top: { x: 226, y: 45, textAnchor: 'start', leader: 'M220 38H156L140 50' },
  sides: { x: 226, y: 93, textAnchor: 'start', leader: 'M220 86H134' },
  back: { x: 226, y: 141, textAnchor: 'start', leader: 'M220 134H190L166 118' },
} as const satisfies Record<Zone, object>;

export const FACE =
  'M96 204C100 192 101 180 99 168C90 171 79 172 73 168C67 164 69 157 68 152C64 150 64 147 67 144C63 142 63 139 65 136' +
  'L65 131C59 130 55 128 56 124C59 117 65 110 65 102C63 96 63 90 65 82C70 54 94 38 124 38C158 38 182 62 182 95' +
  'C182 116 172 130 164 144C158 158 160 184 168 204';
export const EAR =
  'M118 108C119 98 134 97 135 109C136 119 130 129 124 130C117 130 117 120 118 108ZM124 109Q130 106 128 118';
export const FEATURES = 'M74 107Q80 111 86 106M67 144Q73 146 78 142';

/** Each zone's outline. `length` runs from 1, barely cut, to 0, cropped close. Where two zones meet, neither moves. */
export const ZONE_SHAPES: Record<Zone, (length: number) => string> = {
  fringe: (length) =>
    `M86 42Q${68 - 12 * length} ${52 + 2 * length} ${63 - 8 * length} ${72 + 26 * length}` +
    `l${8 + 2 * length} ${-4 * length}l3 ${1 + 5 * length}l${7 + 2 * length} ${-1 - 8 * length}l2 ${1 + 4 * length}` +
    `Q94 ${74 + 14 * length} 98 80L104 64Z`,
  top: (length) =>
    `M86 42C${110 - 6 * length} ${28 - 15 * length} ${156 + 8 * length} ${28 - 11 * length} 178 60` +
    'L154 74Q130 60 104 64Z',
  sides: (length) =>
    `M104 64Q130 60 154 74L148 104V${108 + 26 * length}Q136 ${100 + 42 * length} 126 ${98 + 30 * length}` +
    `Q116 ${96 + 30 * length} 108 ${108 + 24 * length}Q${104 - 2 * length} ${96 + 8 * length} 98 80Z`,
  back: (length) =>
    `M178 60C${190 + 8 * length} ${80 + 4 * length} ${187 + 12 * length} ${110 + 16 * length} ` +
    `${172 + 18 * length} ${134 + 40 * length}l${-6 - 5 * length} ${-1 - 5 * length}l-3 ${3 + 9 * length}` +
    `l${-6 - 5 * length} ${-3 - 8 * length}l-2 ${1 + 6 * length}Q148 ${130 + 36 * length} 148 ${122 + 24 * length}V104L154 74Z`,
};

const dots = (...points: number[][]): string => points.map((point) => `M${point.join(' ')}h.1`).join('');

export const STUBBLE: Record<Zone, string> = {
  fringe: dots([86, 52], [77, 61], [87, 63], [96, 64], [72, 68], [92, 72]),
  top: dots(
    [102, 46],
    [116, 41],
    [131, 40],
    [146, 44],
    [112, 55],
    [126, 53],
    [140, 56],
    [154, 55],
    [156, 66],
    [166, 59],
  ),
  sides: dots([110, 72], [122, 71], [134, 73], [145, 78], [107, 84], [118, 83], [129, 85], [140, 89], [111, 95]),
  back: dots(
    [173, 72],
    [162, 79],
    [177, 85],
    [166, 92],
    [157, 98],
    [176, 100],
    [166, 107],
    [156, 113],
    [170, 119],
    [160, 124],
  ),
};

const THINNED = ['M118 36l-4 14M134 38l-3 14', 'M103 42l-3 11M150 44l-4 14', 'M172 76l-9 10M176 94l-10 9'];

/** A closed path is hair, and an open one a line of cutting. A choice to do nothing has no mark. */
export const FINISH_MARKS: { [Of in Finish]: Partial<Record<FinishChoice<Of>, string>> } = {
  // A profile cannot tell left from right.
  parting: {},
  ears: {
    out: 'M113 112C112 88 142 88 141 114',
    half: 'M115 98Q127 88 140 98V114l-6 -3l-4 4l-5 -4l-4 4l-6 -3Z',
    covered: 'M115 98Q127 88 140 98V134l-6 -3l-4 5l-5 -4l-4 4l-6 -4Z',
  },
  sideburns: {
    natural: 'M101 100H111Q112 122 105 136Q102 120 101 100Z',
    straight: 'M101 100H111V126H102Z',
    short: 'M101 98H111V109L103 106Z',
  },
  neckline: {
    natural: 'M140 150l6 10l4 -7l6 11l4 -8l6 9l4 -9',
    tapered: 'M142 140H170M146 149H166M151 158H162',
    square: 'M142 134V160H172',
    round: 'M142 134Q142 162 172 160',
  },
  thinning: { light: THINNED[0], medium: THINNED.slice(0, 2).join(''), heavy: THINNED.join('') },
};
