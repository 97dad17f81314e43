import type { Zone } from '#domain/chart';

// A head in profile, facing left.

export const PLAIN_VIEW = '44 10 166 198';
export const LABELLED_VIEW = '-34 10 318 198';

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
export const EAR = 'M117 108C118 98 134 97 135 109C136 119 130 129 124 130C120 130 118 126 118 122';
export const FEATURES = 'M74 107Q80 111 86 106M67 144Q73 146 78 142';

/** Each zone's outline. `length` runs from 1, barely cut, to 0, cropped close. */
export const ZONE_SHAPES: Record<Zone, (length: number) => string> = {
  fringe: (length) =>
    `M${88 - 11 * length} ${44 - 14 * length}Q${69 - 17 * length} ${55 - 6 * length} ${64 - 11 * length} ${72 + 26 * length}` +
    `Q${82 - 4 * length} ${70 + 32 * length} 96 ${74 + 18 * length}L104 64Z`,
  top: (length) =>
    `M${88 - 11 * length} ${44 - 14 * length}C${112 - 4 * length} ${28 - 22 * length} ${156 + 10 * length} ${30 - 22 * length} ` +
    `${175 + 14 * length} ${60 - 10 * length}L154 74Q130 60 104 64Z`,
  sides: (length) =>
    `M104 64Q130 60 154 74Q${153 + 2 * length} 94 ${146 + 2 * length} ${104 + 28 * length}` +
    `L${138 + length} ${102 + 30 * length}C138 ${90 + 6 * length} 114 ${88 + 6 * length} 113 ${104 + 22 * length}` +
    `L${104 - length} ${104 + 22 * length}Q${102 - 4 * length} 92 96 ${74 + 18 * length}Z`,
  back: (length) =>
    `M${175 + 14 * length} ${60 - 10 * length}C${190 + 18 * length} ${82 - 4 * length} ${188 + 16 * length} ${110 + 16 * length} ` +
    `${174 + 16 * length} ${132 + 42 * length}Q${162 + 4 * length} ${136 + 46 * length} ${148 - 2 * length} ${128 + 38 * length}` +
    `L${146 + 2 * length} ${104 + 28 * length}Q${153 + 2 * length} 94 154 74Z`,
};
