import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import type { Store } from '#domain/api/stores';
import type { Point } from '#domain/geo';
import { useWords } from '../../../utils/strings';
import { useTheme } from '../../theme';
import type { Cluster } from './clusters';
import { mapKit } from './mapKit';
import { CHOSEN_BOX, ClusterPin, OriginPin, ROUND_BOX, STORE_BOX, StorePin, type Pin } from './pins';

// Each marker compares its props by value, so a refresh renders only the ones that look different.

const LAYERS = { origin: 0, cluster: 1, store: 2, chosen: 3 };

interface StoreMarkerProps {
  store: Store;
  name: string;
  showsName: boolean;
  pin: Pin;
  isChosen: boolean;
  onPress(store: Store): void;
}

export const StoreMarker = memo(function StoreMarker(props: StoreMarkerProps) {
  const { store, name, showsName, pin, isChosen, onPress } = props;
  const { format } = useWords();
  return (
    <mapKit.Marker
      id={store.id}
      lat={store.lat}
      lon={store.lon}
      label={format.list([name, pin.says])}
      box={isChosen ? CHOSEN_BOX : STORE_BOX}
      look={JSON.stringify([pin, showsName && name, isChosen, useTheme().dark])}
      layer={isChosen ? LAYERS.chosen : LAYERS.store}
      onPress={() => onPress(store)}
    >
      <StorePin pin={pin} name={showsName ? name : null} isChosen={isChosen} />
    </mapKit.Marker>
  );
}, isEqual);

interface ClusterMarkerProps {
  cluster: Cluster;
  onPress(cluster: Cluster): void;
}

export const ClusterMarker = memo(function ClusterMarker({ cluster, onPress }: ClusterMarkerProps) {
  const { t, language } = useWords();
  return (
    <mapKit.Marker
      id={`cluster-${cluster.id}`}
      lat={cluster.lat}
      lon={cluster.lon}
      label={t('map.cluster', { count: cluster.count })}
      box={ROUND_BOX}
      look={`${cluster.count} ${language} ${useTheme().dark}`}
      layer={LAYERS.cluster}
      onPress={() => onPress(cluster)}
    >
      <ClusterPin count={cluster.count} />
    </mapKit.Marker>
  );
}, isEqual);

export const OriginMarker = memo(function OriginMarker({ lat, lon, station }: Point & { station: string | null }) {
  const { t } = useWords();
  return (
    <mapKit.Marker
      id="origin"
      lat={lat}
      lon={lon}
      label={station || t('map.you')}
      box={ROUND_BOX}
      look={`${station} ${useTheme().dark}`}
      layer={LAYERS.origin}
    >
      <OriginPin isStation={station !== null} />
    </mapKit.Marker>
  );
});
