import type { Failure } from '#domain/api/failure';

/** Something fetched from the server. Data and a failure together mean that the data is the last known. */
export interface Remote<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  isFetching: boolean;
  /** When the data arrived, by the phone's clock. */
  loadedAt: number | undefined;
  retry(): void;
}
