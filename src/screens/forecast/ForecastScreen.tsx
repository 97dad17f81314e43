import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Store } from '#domain/api/stores';
import type { Ranked } from '#domain/geo';
import { openSlotsOnDate } from '#domain/openHours';
import { MINUTE_MS, storeWallClock } from '#domain/time';
import { nextOpenDate, plannableDates, planVisit } from '#domain/visitPlan';
import { makeStyles, space } from '../../components/theme';
import { Button, EmptyState, RemoteView, Screen, Select, type Option } from '../../components/ui';
import type { TabScreenProps } from '../../navigators/routes';
import { useServerNow } from '../../store/clock/serverNow';
import { useAppDispatch } from '../../store/hooks';
import { useNearbyStores } from '../../store/location/useNearbyStores';
import { storeShownOnMap } from '../../store/map/slice';
import { formatDistance } from '../../utils/format/distance';
import { formatStoreDate } from '../../utils/format/storeTime';
import { strings } from '../../utils/strings';
import { DayForecast } from './DayForecast';

const words = strings.forecast;

function storeOption({ place, metres }: Ranked<Store>): Option<string> {
  const detail = [metres !== null && formatDistance(metres), place.address].filter(Boolean).join(' · ');
  return { value: place.id, label: place.name, detail };
}

function dateOptions(store: Store, today: string): Option<string>[] {
  return plannableDates(today).map((date, days) => {
    const isClosed = openSlotsOnDate(store.openHours, date).length === 0;
    const notes = [[words.today, words.tomorrow][days], isClosed && strings.map.wait.closed];
    return { value: date, label: formatStoreDate(date), detail: notes.filter(Boolean).join(' · ') };
  });
}

export function ForecastScreen({ route, navigation }: TabScreenProps<'Forecast'>): ReactElement {
  const dispatch = useAppDispatch();
  const stores = useNearbyStores(useIsFocused());
  const options = useMemo(() => stores.data?.map(storeOption) ?? [], [stores.data]);
  const store = (stores.data?.find(({ place }) => place.id === route.params?.storeId) ?? stores.data?.[0])?.place;

  return (
    <Screen title={strings.common.tabs.Forecast}>
      <RemoteView remote={stores} offlineTitle={words.offlineTitle} hideAge>
        {() =>
          store ? (
            <>
              <Select
                label={words.store}
                searchable
                options={options}
                value={store.id}
                onChange={(storeId) => navigation.setParams({ storeId })}
              />
              <Planner store={store} />
              <Button
                icon="map-marker-radius-outline"
                label={words.liveLink}
                onPress={() => {
                  dispatch(storeShownOnMap(store));
                  navigation.navigate('Map', { screen: 'Stores' });
                }}
              />
            </>
          ) : (
            <EmptyState picture="store-outline" title={strings.map.noStoresTitle} message={strings.map.noStores} />
          )
        }
      </RemoteView>
    </Screen>
  );
}

/** The wished date and time outlive a change of store, so that stores can be compared. */
function Planner({ store }: { store: Store }): ReactElement {
  const styles = useStyles();
  const [wish, setWish] = useState<{ date?: string; time?: string }>({});
  const now = storeWallClock(store, useServerNow(MINUTE_MS));
  const { date, times, time } = planVisit(store.openHours, now, wish);
  const dates = useMemo(() => dateOptions(store, now.date), [store, now.date]);
  const chooseDate = (chosen: string): void => setWish({ ...wish, date: chosen });
  const chooseTime = (chosen: string): void => setWish({ date, time: chosen });
  const nextOpen = time === null && nextOpenDate(store.openHours, now, date);

  return (
    <>
      <View style={styles.when}>
        <Select label={words.date} options={dates} value={date} onChange={chooseDate} style={styles.date} />
        <Select
          label={words.time}
          searchable={false}
          disabled={time === null}
          placeholder={strings.map.wait.closed}
          options={times.map((value) => ({ value, label: value }))}
          value={time}
          onChange={chooseTime}
          style={styles.time}
        />
      </View>
      {time === null ? (
        <EmptyState picture="door-closed" title={words.closedTitle(formatStoreDate(date))} message={words.closed}>
          {nextOpen && (
            <Button label={words.nextOpen(formatStoreDate(nextOpen))} onPress={() => chooseDate(nextOpen)} />
          )}
        </EmptyState>
      ) : (
        <DayForecast store={store} now={now} date={date} times={times} time={time} onChooseTime={chooseTime} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  when: { flexDirection: largeText ? 'column' : 'row', gap: space.sm, marginTop: -space.sm },
  date: largeText ? {} : { flex: 3 },
  time: largeText ? {} : { flex: 2 },
}));
