/** Resolves to false where an app cannot open its settings, and the person has to be told the way. */
export type OpenSystemSettings = () => Promise<boolean>;
