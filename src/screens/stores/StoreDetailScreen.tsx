import { useIsFocused } from '@react-navigation/native';
import queryString from 'query-string';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { distanceMetres } from '#domain/geo';
import { storeAddress, storeName } from '#domain/storeNames';
import { storeWallClock } from '#domain/time';
import { makeStyles, space, useTheme } from '../../components/theme';
import { Button, EmptyState, Icon, RemoteView, Screen, Text, useToast } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useAppSelector } from '../../store/hooks';
import { selectOrigin, type Origin } from '../../store/location/origin';
import { useOutlook, useQueues, useStores } from '../../store/stores/hooks';
import { queuesOfReading, waitAt } from '../../utils/places/wait';
import { useWords, type Words } from '../../utils/strings';
import { HoursCard } from './HoursCard';
import { LiveCountCard } from './LiveCountCard';
import { OutlookCard } from './OutlookCard';
import { RefreshTrouble } from './RefreshTrouble';
import { SatisfactionCard } from './SatisfactionCard';
import { StarButton } from './StarButton';

/** The title does not scroll, so a longer name goes above the address instead. */
const TITLE_LETTERS = 40;

function directionsTo({ lat, lon }: Store): string {
  const query = queryString.stringify({ api: 1, destination: [lat, lon] }, { arrayFormat: 'comma' });
  return `https://www.google.com/maps/dir/?${query}`;
}

function distanceFrom({ station, ...point }: Origin, store: Store, { t, format }: Words): string {
  const distance = format.distance(distanceMetres(point, store));
  return station === null ? t('map.detail.fromYou', { distance }) : t('map.detail.fromStation', { distance, station });
}

export function StoreDetailScreen({ route, navigation }: RootScreenProps<'StoreDetail'>): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t, language } = words;
  const { largeText } = useTheme();
  const toast = useToast();
  const inFront = useIsFocused();
  const stores = useStores(inFront);
  const { remote: counts, queues: listed } = useQueues(inFront);
  const origin = useAppSelector(selectOrigin);
  // An address typed into a browser may have no params.
  const store = stores.data?.find(({ id }) => id === route.params?.storeId);
  const outlook = useOutlook(store?.id ?? '', inFront && Boolean(store));

  if (!store) {
    return (
      <Screen title={t('map.detail.title')} onBack={navigation.goBack}>
        <RemoteView remote={stores} hideAge>
          {() => (
            <EmptyState
              picture="store-remove-outline"
              title={t('map.detail.goneTitle')}
              message={t('map.detail.gone')}
            />
          )}
        </RemoteView>
      </Screen>
    );
  }

  // The outlook brings the count that it starts from, so that the two cannot disagree.
  const queues = outlook.data ? queuesOfReading(store.id, outlook.data.live, listed) : listed;
  const wait = waitAt(store, queues);
  const name = storeName(store, language);
  const fitsTitle = name.length <= (largeText ? TITLE_LETTERS / 2 : TITLE_LETTERS);
  const address = storeAddress(store, language);
  const facts = [origin && distanceFrom(origin, store, words), t('map.detail.seats', { count: store.seats })];
  return (
    <Screen
      title={fitsTitle ? name : t('map.detail.title')}
      onBack={navigation.goBack}
      actions={<StarButton storeId={store.id} />}
    >
      <RefreshTrouble remote={outlook.data ? outlook : counts} missing={t('map.countsFailed')} fallback={stores} />
      <View style={styles.place}>
        <Icon name="map-marker-outline" color="inkSoft" />
        <View style={styles.fill}>
          {!fitsTitle && <Text variant="strong">{name}</Text>}
          {!!address && <Text selectable>{address}</Text>}
          <Text variant="caption" color="inkSoft">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <LiveCountCard store={store} wait={wait} queues={queues} />
      <View style={styles.actions}>
        <Button
          kind="primary"
          icon="directions"
          label={t('map.detail.directions')}
          onPress={() =>
            Linking.openURL(directionsTo(store)).catch(() =>
              toast((t) => t('map.detail.directionsFailed'), 'alert-outline'),
            )
          }
          style={styles.action}
        />
        <Button
          icon="chart-box-outline"
          label={t('map.detail.forecast')}
          spokenLabel={t('map.detail.forecastSpoken')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Forecast', params: { storeId: store.id } })}
          style={styles.action}
        />
      </View>
      {wait.standing === 'live' && queues.areCurrent && <OutlookCard wait={wait} outlook={outlook} />}
      <SatisfactionCard storeId={store.id} inFront={inFront} />
      <HoursCard hours={store.openHours} holidays={queues.holidays} today={storeWallClock(store, queues.now).date} />
    </Screen>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  place: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  actions: { flexDirection: largeText ? 'column' : 'row', gap: space.sm },
  action: largeText ? {} : { flex: 1, paddingHorizontal: space.sm },
}));
