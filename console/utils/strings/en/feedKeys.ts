export const feedKeys = {} as const;
