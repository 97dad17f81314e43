import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { storeAddress, storeName, storeSearchText } from '#domain/storeNames';
import { space, useTheme } from '../../components/theme';
import { Button, EmptyState, IconButton, RemoteView, Screen, Select, type Option } from '../../components/ui';
import type { TabScreenProps } from '../../navigators/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useNearbyStores } from '../../store/location/useNearbyStores';
import { selectMap, storeShownOnMap } from '../../store/map/slice';
import { selectStarredId } from '../../store/stores/starSlice';
import { starredFirst, type ListedStore } from '../../utils/places/storeOrder';
import { useWords, type Words } from '../../utils/strings';
import { Planner } from './Planner';
import { useForecastStore } from './useForecastStore';

function storeOptions(listed: ListedStore[], starredId: string | null, words: Words): Option<string>[] {
  const { t, format, language } = words;
  return listed.map(({ store, metres }) => {
    const isStarred = store.id === starredId;
    const facts = [
      isStarred && t('map.star.starred'),
      metres !== null && format.distance(metres),
      storeAddress(store, language),
    ];
    return {
      value: store.id,
      label: storeName(store, language),
      detail: facts.filter(Boolean).join(' · '),
      icon: isStarred ? 'star' : undefined,
      keywords: storeSearchText(store),
      code: store.code,
    };
  });
}

export function ForecastScreen(props: TabScreenProps<'Forecast'>): ReactElement {
  const dispatch = useAppDispatch();
  const words = useWords();
  const { t } = words;
  const stores = useNearbyStores(useIsFocused());
  const starredId = useAppSelector(selectStarredId);
  const starts = useAppSelector((state) => selectMap(state).starts);
  const listed = useMemo(() => stores.data && starredFirst(stores.data, starredId), [stores.data, starredId]);
  const options = useMemo(() => storeOptions(listed ?? [], starredId, words), [listed, starredId, words]);
  const { store, choose, keep } = useForecastStore(props, listed);

  const showOnMap = (shown: Store): void => {
    keep();
    dispatch(storeShownOnMap(shown));
    props.navigation.navigate('Map', { screen: 'Stores' });
  };
  // Any touch counts as acting on the store, so that it cannot change under an open date list either.
  const noteTouch = (): boolean => {
    keep();
    return false;
  };

  return (
    <Screen title={t('common.tabs.Forecast')} actions={store && <LiveLink onPress={() => showOnMap(store)} />}>
      <RemoteView remote={stores} offlineTitle={t('forecast.offlineTitle')} hideAge>
        {() =>
          options.length > 0 ? (
            <View key={starts} onStartShouldSetResponderCapture={noteTouch} style={styles.plan}>
              <Select label={t('forecast.store')} searchable options={options} value={store?.id} onChange={choose} />
              {store ? (
                <Planner store={store} onAct={keep} />
              ) : (
                <EmptyState
                  picture="store-remove-outline"
                  title={t('forecast.goneTitle')}
                  message={t('forecast.gone')}
                />
              )}
            </View>
          ) : (
            <EmptyState picture="store-outline" title={t('map.noStoresTitle')} message={t('map.noStores')} />
          )
        }
      </RemoteView>
    </Screen>
  );
}

/** In the title row, where it is in reach however long the forecast is. */
function LiveLink({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useWords();
  const icon = 'map-marker-radius-outline';
  const spoken = t('forecast.liveLinkSpoken');
  return useTheme().largeText ? (
    <IconButton icon={icon} color="pole" label={spoken} onPress={onPress} />
  ) : (
    <Button kind="quiet" icon={icon} label={t('forecast.liveLink')} spokenLabel={spoken} onPress={onPress} />
  );
}

const styles = StyleSheet.create({ plan: { flexGrow: 1, gap: space.lg } });
