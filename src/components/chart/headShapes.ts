import type { Zone } from '#domain/chart';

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
