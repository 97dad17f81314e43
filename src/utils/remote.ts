import type { ApiFailure } from './apiFailure';

/** Something fetched from the server. Data and a failure together mean that the data is the last known. */
export interface Remote<Data> {
  data: Data | undefined;
  failure: ApiFailure | undefined;
  isFetching: boolean;
  /** When the data arrived, by the phone's clock. */
  loadedAt: number | undefined;
  retry(): void;
}
