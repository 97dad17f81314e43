import { useIsFocused } from '@react-navigation/native';
import queryString from 'query-string';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { distanceMetres } from '#domain/geo';
import { storeWallClock } from '#domain/time';
import { makeStyles, space, useTheme } from '../../components/theme';
import { Button, EmptyState, Icon, RemoteView, Screen, Text, useToast } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useServerNow } from '../../store/clock/serverNow';
import { useAppSelector } from '../../store/hooks';
import { selectOrigin, type Origin } from '../../store/location/useNearbyStores';
import { LIVE_POLL_MS, useLiveCounts, useStores } from '../../store/stores/hooks';
import { formatDistance } from '../../utils/format/distance';
import { strings } from '../../utils/strings';
import { HoursCard } from './HoursCard';
import { LiveCountCard } from './LiveCountCard';
import { RefreshTrouble } from './RefreshTrouble';
import { SatisfactionCard } from './SatisfactionCard';

const words = strings.map.detail;

/** A longer name may be cut short in the title, so it is given again in full. */
const TITLE_LETTERS = 48;

function directionsTo({ lat, lon }: Store): string {
  const query = queryString.stringify({ api: 1, destination: [lat, lon] }, { arrayFormat: 'comma' });
  return `https://www.google.com/maps/dir/?${query}`;
}

function distanceFrom(origin: Origin, store: Store): string {
  const distance = formatDistance(distanceMetres(origin, store));
  return origin.station === null ? words.fromYou(distance) : words.fromStation(distance, origin.station);
}

export function StoreDetailScreen({ route, navigation }: RootScreenProps<'StoreDetail'>): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const toast = useToast();
  const inFront = useIsFocused();
  const stores = useStores(inFront);
  const counts = useLiveCounts(inFront);
  const origin = useAppSelector(selectOrigin);
  const now = useServerNow(LIVE_POLL_MS);
  // An address typed into a browser may have no params.
  const store = stores.data?.find(({ id }) => id === route.params?.storeId);

  if (!store) {
    return (
      <Screen title={words.title} onBack={navigation.goBack}>
        <RemoteView remote={stores} hideAge>
          {() => <EmptyState picture="store-remove-outline" title={words.goneTitle} message={words.gone} />}
        </RemoteView>
      </Screen>
    );
  }

  const facts = [origin && distanceFrom(origin, store), words.seats(store.seats)];
  return (
    <Screen title={store.name} onBack={navigation.goBack}>
      <RefreshTrouble remote={counts} missing={strings.map.countsFailed} fallback={stores} />
      <View style={styles.place}>
        <Icon name="map-marker-outline" color="inkSoft" />
        <View style={styles.fill}>
          {store.name.length > (largeText ? TITLE_LETTERS / 2 : TITLE_LETTERS) && (
            <Text variant="strong">{store.name}</Text>
          )}
          {!!store.address && <Text selectable>{store.address}</Text>}
          <Text variant="caption" color="inkSoft">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <LiveCountCard store={store} count={counts.data?.[store.id]} isKnown={counts.data !== undefined} now={now} />
      <View style={styles.actions}>
        <Button
          kind="primary"
          icon="directions"
          label={words.directions}
          onPress={() =>
            Linking.openURL(directionsTo(store)).catch(() => toast(words.directionsFailed, 'alert-outline'))
          }
          style={styles.action}
        />
        <Button
          icon="chart-box-outline"
          label={words.forecast}
          spokenLabel={words.forecastSpoken}
          onPress={() => navigation.popTo('Tabs', { screen: 'Forecast', params: { storeId: store.id } })}
          style={styles.action}
        />
      </View>
      <SatisfactionCard storeId={store.id} inFront={inFront} />
      <HoursCard hours={store.openHours} today={storeWallClock(store, now).date} />
    </Screen>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  place: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  actions: { flexDirection: largeText ? 'column' : 'row', gap: space.sm },
  action: largeText ? {} : { flex: 1, paddingHorizontal: space.sm },
}));
