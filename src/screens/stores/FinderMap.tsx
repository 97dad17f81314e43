import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { Store } from '#domain/api/stores';
import type { Pin } from '../../components/device/map/pins';
import { StoreMap } from '../../components/device/map/StoreMap';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOrigin } from '../../store/location/origin';
import { cameraMoved, selectMap, storeChosen } from '../../store/map/slice';
import { selectStoreCopy } from '../../store/stores/slice';
import { withZoom, ZOOM, type Camera } from '../../utils/places/mapCamera';
import type { ListedStore } from '../../utils/places/storeOrder';
import { useLocateOnTap } from './useLocateOnTap';

const STORES_IN_FIRST_VIEW = 3;
/** Centred on someone this far from every store, the map would open on nothing. */
const OUT_OF_REACH_METRES = 300_000;

interface FinderMapProps {
  nearest: ListedStore[];
  chosen: Store | undefined;
  pinOf(store: Store, isChosen: boolean): Pin;
  onOpenStore(store: Store): void;
  onOpenGroup(stores: Store[]): void;
}

/** The map, looking where the customer left it or else around where they are. */
export function FinderMap({ nearest, onOpenStore, ...props }: FinderMapProps): ReactElement {
  const dispatch = useAppDispatch();
  const isInFront = useIsFocused();
  const camera = useAppSelector((state) => selectMap(state).camera);
  const stores = useAppSelector(selectStoreCopy)!.data;
  const origin = useAppSelector(selectOrigin);
  const isOutOfReach = origin?.station === null && (nearest[0]?.metres ?? 0) > OUT_OF_REACH_METRES;
  const locateOnTap = useLocateOnTap(isOutOfReach ? withZoom(origin, ZOOM.neighbourhood) : null);
  const firstInView = useMemo(
    () => (isOutOfReach ? [] : nearest.slice(0, STORES_IN_FIRST_VIEW).map(({ store }) => store)),
    [nearest, isOutOfReach],
  );
  const moveCamera = useCallback((to: Camera) => void dispatch(cameraMoved(to)), [dispatch]);
  const openPin = useCallback(
    (store: Store) => {
      dispatch(storeChosen(store.id));
      onOpenStore(store);
    },
    [dispatch, onOpenStore],
  );

  return (
    <StoreMap
      {...props}
      stores={stores}
      origin={origin}
      nearest={firstInView}
      camera={camera}
      isInFront={isInFront}
      onCameraChange={moveCamera}
      onOpenStore={openPin}
      onLocate={locateOnTap}
    />
  );
}
