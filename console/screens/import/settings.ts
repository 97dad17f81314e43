import type { ImportOptions } from '#domain/api/imports';

export interface SettingsProps {
  options: ImportOptions;
  /** Options that are not named keep their value. */
  onChange: (changes: ImportOptions) => void;
}
