import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import type { Store } from '#domain/api/stores';
import type { Ranked } from '#domain/geo';
import { withZoom, ZOOM, type Camera } from '#domain/mapCamera';
import type { Pin } from '../../components/device/map/pins';
import { canShowMap, StoreMap } from '../../components/device/map/StoreMap';
import { makeStyles, radius, space } from '../../components/theme';
import { EmptyState, Freshness, IconButton, RemoteView, Sheet, Text } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOrigin, useNearbyStores } from '../../store/location/useNearbyStores';
import { cameraMoved, chosenStoreCleared, queryChanged, selectMap } from '../../store/map/slice';
import { selectOwnFilters, useGoodForYou } from '../../store/satisfaction/hooks';
import { selectStoreCopy } from '../../store/stores/slice';
import { useKeyboardOpen } from '../../utils/hooks/useKeyboardOpen';
import type { Remote } from '../../utils/remote';
import { strings } from '../../utils/strings';
import { OriginLine } from './OriginLine';
import { RefreshTrouble } from './RefreshTrouble';
import { StoreList } from './StoreList';
import { StoreRow } from './StoreRow';
import { useLocateOnTap } from './useLocateOnTap';

const STORES_IN_FIRST_VIEW = 3;
/** Centred on someone this far from every store, the map would open on nothing. */
const OUT_OF_REACH_METRES = 300_000;

/** What one of the map's tabs lays over the stores. */
interface Overlay {
  remote: Remote<unknown>;
  /** For when `remote` has failed with nothing to show. */
  missing: string;
  now: number;
  pinOf(store: Store): Pin;
  readingOf(store: Store): ReactNode;
  controls?: ReactNode;
  legend?: ReactNode;
}

/** The map with the store list under it, which both tabs share. */
export function StoreFinder(overlay: Overlay): ReactElement | null {
  const stores = useNearbyStores(useIsFocused());
  const styles = useStyles();
  // One map is mounted at a time. Unlike focus, this stays true while Store detail covers it.
  const { key } = useRoute();
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  if (!isChosenTab) return null;
  if (stores.data?.length) return <MapAndList overlay={overlay} stores={stores} ranked={stores.data} />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.nothing}>
      <RemoteView remote={stores}>
        {() => <EmptyState picture="store-outline" title={strings.map.noStoresTitle} message={strings.map.noStores} />}
      </RemoteView>
    </ScrollView>
  );
}

interface MapAndListProps {
  overlay: Overlay;
  stores: Remote<unknown>;
  ranked: Ranked<Store>[];
}

function MapAndList({ overlay, stores, ranked }: MapAndListProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const { camera, chosenStoreId, isListExpanded, query } = useAppSelector(selectMap);
  const unranked = useAppSelector(selectStoreCopy)!.data;
  const origin = useAppSelector(selectOrigin);
  const hasProfile = useAppSelector(selectOwnFilters) !== null;
  const isGoodForYou = useGoodForYou(inFront);
  const isOutOfReach = origin?.station === null && (ranked[0]?.metres ?? 0) > OUT_OF_REACH_METRES;
  const locateOnTap = useLocateOnTap(isOutOfReach ? withZoom(origin, ZOOM.neighbourhood) : null);
  const [group, setGroup] = useState<Store[] | null>(null);

  const isTyping = useKeyboardOpen() && inFront;
  const hasMap = canShowMap() && !isListExpanded && !isTyping;

  const nearest = useMemo(
    () => (isOutOfReach ? [] : ranked.slice(0, STORES_IN_FIRST_VIEW).map(({ place }) => place)),
    [ranked, isOutOfReach],
  );
  const chosen = useMemo(() => ranked.find(({ place }) => place.id === chosenStoreId), [ranked, chosenStoreId]);
  const moveCamera = useCallback((to: Camera) => void dispatch(cameraMoved(to)), [dispatch]);
  const openStore = useCallback(
    (store: Store) => {
      setGroup(null);
      navigation.navigate('StoreDetail', { storeId: store.id });
    },
    [navigation],
  );

  const renderRow = ({ place, metres }: Ranked<Store>): ReactElement => (
    <StoreRow
      store={place}
      metres={metres}
      now={overlay.now}
      reading={overlay.readingOf(place)}
      isGoodForYou={isGoodForYou(place.id)}
      onPress={() => openStore(place)}
    />
  );

  const header = (isSearching: boolean): ReactElement => (
    <>
      {chosen && !isSearching && (
        <View testID="chosen-store" style={styles.chosen}>
          <View style={styles.chosenRow}>{renderRow(chosen)}</View>
          <IconButton icon="close" label={strings.map.clearChosen} onPress={() => dispatch(chosenStoreCleared())} />
        </View>
      )}
      <View style={styles.header}>
        <RefreshTrouble remote={overlay.remote} missing={overlay.missing} fallback={stores} />
        {overlay.controls}
        {!isSearching && overlay.legend}
        <OriginLine />
      </View>
    </>
  );

  return (
    <View style={styles.fill}>
      {hasMap && (
        <View style={styles.map}>
          <StoreMap
            stores={unranked}
            origin={origin}
            nearest={nearest}
            camera={camera}
            chosen={chosen?.place}
            pinOf={overlay.pinOf}
            onCameraChange={moveCamera}
            onOpenStore={openStore}
            onOpenGroup={setGroup}
            onLocate={locateOnTap}
          />
        </View>
      )}
      <StoreList
        stores={ranked}
        topKey={chosen?.place.id}
        header={header}
        renderRow={renderRow}
        query={query}
        onQueryChange={(text) => dispatch(queryChanged(text))}
        footer={
          <View style={styles.footer}>
            {!hasProfile && (
              <Text variant="caption" color="inkSoft" center>
                {strings.map.goodForYouHint}
              </Text>
            )}
            {!overlay.remote.failure && <Freshness remote={overlay.remote} />}
          </View>
        }
      />
      {group && (
        <Sheet title={strings.map.sameBuilding(group.length)} onClose={() => setGroup(null)}>
          <FlatList
            data={ranked.filter(({ place }) => group.includes(place))}
            keyExtractor={({ place }) => place.id}
            renderItem={({ item }) => renderRow(item)}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  fill: { flex: 1 },
  nothing: { flexGrow: 1, padding: space.lg },
  map: { flex: largeText ? 0.6 : 1.1, minHeight: 156, borderBottomWidth: 1, borderBottomColor: colors.line },
  chosen: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  // Hides the rule that parts a row from the one above.
  chosenRow: { flex: 1, marginTop: -1, marginRight: -space.lg },
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
