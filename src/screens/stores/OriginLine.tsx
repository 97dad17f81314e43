import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Icon, Text, type IconName } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectLocationFailure } from '../../store/location/slice';
import { selectOrigin, type Origin } from '../../store/location/useNearbyStores';
import { strings } from '../../utils/strings';

function orderOf(origin: Origin | null): [IconName, string] {
  const { order } = strings.map;
  if (!origin) return ['sort-alphabetical-ascending', order.byName];
  return origin.station === null ? ['near-me', order.nearYou] : ['train', order.nearStation(origin.station)];
}

/** How the list is ordered, and why when it is not by the phone's position. */
export function OriginLine(): ReactElement {
  const [icon, order] = orderOf(useAppSelector(selectOrigin));
  const failure = useAppSelector(selectLocationFailure);
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color="inkSoft" />
      <Text variant="caption" color="inkSoft" style={styles.words}>
        {failure ? `${order} · ${strings.map.locationFailure[failure]}` : order}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
