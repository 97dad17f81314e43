import type * as screens from './laterScreens';

export type LaterScreens = typeof screens;

/** A screen whose code a browser fetches once the first screen is up. */
export type Later = <Name extends keyof LaterScreens>(name: Name) => LaterScreens[Name];
