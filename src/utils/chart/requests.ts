// What would otherwise go in a note that the stylist cannot read. Each is stored as a code that belongs to no language.

export const WISHES = ['twoBlock', 'layers', 'tieBack', 'belowBrows', 'growingOut', 'easyCare'] as const;
export const CAUTIONS = ['noClippers', 'cowlick', 'scarOrMole', 'sensitiveSkin'] as const;
export const REQUESTS = [...WISHES, ...CAUTIONS] as const;

export type Request = (typeof REQUESTS)[number];

/** Always in one order, so that ticking and unticking leaves a chart unchanged. */
export function withRequest(requests: readonly Request[], request: Request, isTicked: boolean): Request[] {
  return REQUESTS.filter((each) => (each === request ? isTicked : requests.includes(each)));
}
