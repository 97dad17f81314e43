/** Where a cut model's picture can be downloaded. */
export type ModelImageUrl = (imageKey: string) => Promise<string>;
