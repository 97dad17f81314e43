export interface TextScale {
  /** How much larger than normal the person wants text. */
  wanted: number;
  /** The part of that which the platform leaves to the app. */
  unapplied: number;
}
