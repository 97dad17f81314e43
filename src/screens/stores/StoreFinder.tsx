import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import type { Store } from '#domain/api/stores';
import type { Pin } from '../../components/device/map/pins';
import { canShowMap } from '../../components/device/map/StoreMap';
import { makeStyles, radius, space, useTheme } from '../../components/theme';
import { Button, EmptyState, Freshness, IconButton, Notice, RemoteView, Sheet, Text } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPosition } from '../../store/location/slice';
import { useNearbyStores } from '../../store/location/useNearbyStores';
import { queryChanged, selectIsMapHidden, selectMap, soonestToggled, storeChosen } from '../../store/map/slice';
import { selectOwnFilters, useGoodForYou } from '../../store/satisfaction/hooks';
import { selectStarredId } from '../../store/stores/starSlice';
import { useKeyboardOpen } from '../../utils/hooks/useKeyboardOpen';
import { LONGEST_WALK_HOURS, type ListedStore } from '../../utils/places/storeOrder';
import type { Moment } from '../../utils/places/wait';
import type { Remote } from '../../utils/remote';
import { useWords } from '../../utils/strings';
import { FinderMap } from './FinderMap';
import { OriginLine } from './OriginLine';
import { RefreshTrouble } from './RefreshTrouble';
import { SoonestChip } from './SoonestChip';
import { StoreList } from './StoreList';
import { StoreRow } from './StoreRow';
import { useListedStores, type SortBySoonest } from './useListedStores';

/** Taken from the map, so that a small phone still shows a whole row under a tab's controls. */
const CONTROLS_HEIGHT = 104;

/** What one of the map's tabs lays over the stores. */
interface Overlay {
  remote: Remote<unknown>;
  /** For when `remote` has failed with nothing to show. */
  missing: string;
  moment: Moment;
  pinOf(store: Store, isChosen: boolean): Pin;
  readingOf(store: Store): ReactNode;
  /** Given by a tab that knows the waits. It must keep its identity for as long as they stand. */
  sortBySoonest?: SortBySoonest;
  controls?: ReactNode;
  /** Beside the search box. */
  legend?: ReactNode;
}

/** The map with the store list under it, which both tabs share. */
export function StoreFinder(overlay: Overlay): ReactElement | null {
  const stores = useNearbyStores(useIsFocused());
  const styles = useStyles();
  const { t } = useWords();
  // One map is mounted at a time. Unlike focus, this stays true while Store detail covers it.
  const { key } = useRoute();
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  if (!isChosenTab) return null;
  if (stores.data?.length) return <MapAndList overlay={overlay} stores={stores} nearest={stores.data} />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.nothing}>
      <RemoteView remote={stores}>
        {() => <EmptyState picture="store-outline" title={t('map.noStoresTitle')} message={t('map.noStores')} />}
      </RemoteView>
    </ScrollView>
  );
}

interface MapAndListProps {
  overlay: Overlay;
  stores: Remote<unknown>;
  nearest: ListedStore[];
}

function MapAndList({ overlay, stores, nearest }: MapAndListProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const { largeText } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const { chosenStoreId, query, starts } = useAppSelector(selectMap);
  const isLocated = useAppSelector((state) => Boolean(selectPosition(state)));
  const { listed, order, areNearest } = useListedStores(nearest, overlay.sortBySoonest);
  const starredId = useAppSelector(selectStarredId);
  const hasProfile = useAppSelector(selectOwnFilters) !== null;
  const isGoodForYou = useGoodForYou(inFront);
  const [group, setGroup] = useState<Store[] | null>(null);

  const isTyping = useKeyboardOpen() && inFront;
  const hasMap = !useAppSelector(selectIsMapHidden) && !isTyping && canShowMap();
  const chosen = useMemo(() => nearest.find(({ store }) => store.id === chosenStoreId), [nearest, chosenStoreId]);
  const openStore = useCallback(
    (store: Store) => {
      setGroup(null);
      navigation.navigate('StoreDetail', { storeId: store.id });
    },
    [navigation],
  );

  const renderRow = (row: ListedStore): ReactElement => (
    <StoreRow
      {...row}
      moment={overlay.moment}
      reading={overlay.readingOf(row.store)}
      isGoodForYou={isGoodForYou(row.store.id)}
      onPress={() => openStore(row.store)}
    />
  );

  const soonestChip = overlay.sortBySoonest && order !== 'found' && (
    <SoonestChip isOn={order === 'soonest'} onChange={(isOn) => dispatch(soonestToggled(isOn))} />
  );

  // Controls take the room above the rows, so it then goes below them.
  const originLine = <OriginLine order={order === 'soonest' ? order : 'nearest'} />;
  const header = (
    <>
      {chosen && order === 'nearest' && (
        <View testID="chosen-store" style={styles.chosen}>
          <View style={styles.chosenRow}>{renderRow(chosen)}</View>
          <IconButton icon="close" label={t('map.clearChosen')} onPress={() => dispatch(storeChosen(null))} />
        </View>
      )}
      <View style={styles.header}>
        <RefreshTrouble remote={overlay.remote} missing={overlay.missing} fallback={stores} />
        {overlay.controls}
        {largeText && soonestChip}
        {areNearest ? <Notice icon="magnify" message={t('common.nearestMatches')} /> : !overlay.controls && originLine}
      </View>
    </>
  );

  const empty =
    order === 'nearest' ? null : (
      <View style={styles.none}>
        <Text role="status" color="inkSoft" center>
          {t(order === 'soonest' ? 'map.soonest.none' : 'map.noMatches')}
        </Text>
        {order === 'soonest' && (
          <Button label={t('map.soonest.showAll')} onPress={() => dispatch(soonestToggled(false))} />
        )}
      </View>
    );

  const notes = [
    order === 'soonest' && listed.length < nearest.length && t('map.soonest.leftOut', { hours: LONGEST_WALK_HOURS }),
    !hasProfile && t('map.goodForYouHint'),
  ];
  const footer = (
    <View style={styles.footer}>
      {overlay.controls && originLine}
      {notes.map(
        (note) =>
          note && (
            <Text key={note} variant="caption" color="inkSoft" center>
              {note}
            </Text>
          ),
      )}
      {!overlay.remote.failure && <Freshness remote={overlay.remote} />}
    </View>
  );

  return (
    <View style={styles.fill}>
      {hasMap && (
        <View style={styles.map}>
          <FinderMap
            nearest={nearest}
            chosen={chosen?.store}
            pinOf={overlay.pinOf}
            onOpenStore={openStore}
            onOpenGroup={setGroup}
          />
        </View>
      )}
      <StoreList
        stores={listed}
        orderKey={`${order} ${starredId} ${starts} ${isLocated}`}
        extraHeight={overlay.controls ? CONTROLS_HEIGHT : 0}
        topKey={chosenStoreId}
        tool={overlay.legend ?? (!largeText && soonestChip)}
        header={header}
        footer={footer}
        empty={empty}
        renderRow={renderRow}
        query={query}
        onQueryChange={(text) => dispatch(queryChanged(text))}
      />
      {group && (
        <Sheet title={t('map.sameBuilding', { count: group.length })} onClose={() => setGroup(null)}>
          <FlatList
            data={nearest.filter(({ store }) => group.includes(store))}
            keyExtractor={({ store }) => store.id}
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
  none: { gap: space.md, padding: space.xl },
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
