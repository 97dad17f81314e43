import type { DeskView, LiveInput, LiveList } from '#domain/api/waits';
import { SECOND_MS } from '#domain/time';
import { api } from './api';

/** Short, so that staff learn of a lost entry while they are still at the desk. */
const ENTRY_TIMEOUT_MS = 6 * SECOND_MS;

/** `asOf` is by this page's own clock. */
type DatedView = DeskView & { asOf: number };

export const deskApi = api.injectEndpoints({
  endpoints: (build) => ({
    allCounts: build.query<LiveList, void>({ query: () => 'live' }),
    deskView: build.query<DatedView, string>({
      async queryFn(storeId, _api, _options, send) {
        const asOf = performance.now();
        const { data, error } = await send(`operator/stores/${storeId}/live`);
        return error ? { error } : { data: { ...(data as DeskView), asOf } };
      },
      // A slow poll must not undo the entry that was accepted while it travelled.
      merge: (known, polled) => (polled.asOf < known.asOf ? known : polled),
      providesTags: ['Desk'],
      keepUnusedDataFor: 0,
    }),
    disconnectStore: build.mutation<void, string>({
      query: (storeId) => ({ url: `operator/stores/${storeId}/feed`, method: 'DELETE', version: null }),
      invalidatesTags: ['Desk'],
    }),
    sendCount: build.mutation<DeskView, LiveInput & { storeId: string }>({
      query: ({ storeId, ...body }) => ({
        url: `operator/stores/${storeId}/live`,
        method: 'PUT',
        body,
        version: null,
        timeout: ENTRY_TIMEOUT_MS,
      }),
    }),
  }),
});

export const { useAllCountsQuery, useDeskViewQuery, useDisconnectStoreMutation } = deskApi;

/** Shows the view that a write was answered with. */
export const deskViewReplied = (storeId: string, view: DeskView): ReturnType<typeof deskApi.util.updateQueryData> =>
  deskApi.util.updateQueryData('deskView', storeId, () => ({ ...view, asOf: performance.now() }));
