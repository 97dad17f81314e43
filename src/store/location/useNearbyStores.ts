import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import type { Language } from '#domain/languages';
import { useOnForeground } from '../../utils/hooks/useOnForeground';
import { nearestFirst, type ListedStore } from '../../utils/places/storeOrder';
import type { Remote } from '../../utils/remote';
import { useWords } from '../../utils/strings';
import { useAppDispatch, useAppSelector } from '../hooks';
import { useStores } from '../stores/hooks';
import { selectStoreCopy } from '../stores/slice';
import type { RootState } from '../types';
import { selectOrigin } from './origin';
import { locate } from './slice';

const selectNearestStores = createSelector(
  (state: RootState) => selectStoreCopy(state)?.data,
  selectOrigin,
  (_state: RootState, language: Language) => language,
  (stores, origin, language) => stores && nearestFirst(stores, origin, language),
);

/** Every store, nearest first. It never waits for a fix: the saved station, or the alphabet, serves until one comes. */
export function useNearbyStores(inFront: boolean): Remote<ListedStore[]> {
  const dispatch = useAppDispatch();
  const { language } = useWords();
  useEffect(() => {
    if (inFront) void dispatch(locate({ onTap: false }));
  }, [inFront, dispatch]);
  useOnForeground(() => {
    if (inFront) void dispatch(locate({ onTap: false }));
  });
  return { ...useStores(inFront), data: useAppSelector((state) => selectNearestStores(state, language)) };
}
