import { toFailure } from '#domain/api/failure';
import type { Remote } from '../../utils/remote';
import { useAppSelector } from '../hooks';
import { selectOnline } from '../network/slice';

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/** Turns an RTK Query hook's result into what `RemoteView` shows. `lastKnown` stands in until a reply arrives. */
export function useRemote<Data>(
  query: QueryResult<Data>,
  lastKnown?: { data: Data; loadedAt: number } | null,
): Remote<Data> {
  const online = useAppSelector(selectOnline);
  const fetched = query.currentData !== undefined;
  const queryFailure = query.error ? toFailure(query.error) : undefined;
  return {
    data: fetched ? query.currentData : lastKnown?.data,
    loadedAt: fetched ? query.fulfilledTimeStamp : lastKnown?.loadedAt,
    failure: online ? queryFailure : { kind: 'offline' },
    isFetching: query.isFetching,
    retry: () => {
      if (!query.isUninitialized) query.refetch();
    },
  };
}
