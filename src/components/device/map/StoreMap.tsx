import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Store } from '#domain/api/stores';
import type { Point } from '#domain/geo';
import { storeName } from '#domain/storeNames';
import { cameraAround, cameraFitting, withZoom, ZOOM, type Camera, type Size } from '../../../utils/places/mapCamera';
import { useWords } from '../../../utils/strings';
import { makeStyles, size as sizes } from '../../theme';
import { IconButton } from '../../ui';
import { clustersOf, type Cluster } from './clusters';
import { mapKit } from './mapKit';
import { ClusterMarker, OriginMarker, StoreMarker } from './markers';
import { pinsWithRoomForName } from './namePlacement';
import type { Pin } from './pins';

/** The buttons' column beside the map. */
export const RAIL_WIDTH = sizes.target + 1;

export const canShowMap = (): boolean => mapKit.isAvailable();

/** Callbacks must keep their identity, or every marker renders again. */
interface StoreMapProps {
  stores: readonly Store[];
  origin: (Point & { station: string | null }) | null;
  /** The stores that the first view takes in around the origin. With none, it is fitted to all stores. */
  nearest: readonly Store[];
  /** Null for the first view. */
  camera: Camera | null;
  chosen: Store | undefined;
  isInFront: boolean;
  pinOf(store: Store, isChosen: boolean): Pin;
  onCameraChange(camera: Camera): void;
  onOpenStore(store: Store): void;
  /** For stores so close together that no zoom parts them. */
  onOpenGroup(stores: Store[]): void;
  onLocate(): void;
}

export function StoreMap(props: StoreMapProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser reports a screen that has been covered as having no size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width - RAIL_WIDTH, height: layout.height });
  };
  return (
    <View testID="store-map" onLayout={measure} style={useStyles().frame}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap(props: StoreMapProps & { size: Size }): ReactElement {
  const { stores, origin, nearest, chosen, size, pinOf, onCameraChange, onOpenStore, onOpenGroup, onLocate } = props;
  const styles = useStyles();
  const { t, language } = useWords();
  const camera = useMemo(
    () =>
      props.camera ??
      (origin && nearest.length > 0 ? cameraAround(origin, nearest, size) : cameraFitting(stores, size)),
    [props.camera, origin, nearest, stores, size],
  );
  const index = clustersOf(stores);
  const { places, clusters } = useMemo(() => index.inView(camera, size), [index, camera, size]);
  const shown = useMemo(() => (chosen && !places.includes(chosen) ? [...places, chosen] : places), [places, chosen]);
  const named = useMemo(() => {
    const pins = shown.map((store) => ({ ...store, name: storeName(store, language), isChosen: store === chosen }));
    return pinsWithRoomForName(pins, clusters, camera.zoom);
  }, [shown, chosen, clusters, camera.zoom, language]);

  const openCluster = useCallback(
    (cluster: Cluster) => {
      const zoom = index.zoomThatSplits(cluster.id);
      if (zoom === null) onOpenGroup(index.storesIn(cluster.id));
      else onCameraChange(withZoom(cluster, zoom));
    },
    [index, onOpenGroup, onCameraChange],
  );
  const zoomBy = (steps: number): void => onCameraChange(withZoom(camera, Math.round(camera.zoom) + steps));

  return (
    <>
      <View style={styles.canvas}>
        <mapKit.Canvas
          camera={camera}
          size={size}
          origin={origin}
          label={t('map.canvas')}
          isInFront={props.isInFront}
          onGesture={onCameraChange}
        >
          {origin && <OriginMarker {...origin} />}
          {clusters.map((cluster) => (
            <ClusterMarker key={cluster.id} cluster={cluster} onPress={openCluster} />
          ))}
          {shown.map((store) => (
            <StoreMarker
              key={store.id}
              store={store}
              name={storeName(store, language)}
              showsName={named.has(store.id)}
              pin={pinOf(store, store === chosen)}
              isChosen={store === chosen}
              onPress={onOpenStore}
            />
          ))}
        </mapKit.Canvas>
      </View>
      <View style={styles.rail}>
        <IconButton icon="crosshairs-gps" color="pole" label={t('map.locate')} onPress={onLocate} />
        <IconButton
          icon="plus"
          repeats
          style={styles.zoomIn}
          label={t('map.zoomIn')}
          disabled={camera.zoom >= ZOOM.max}
          onPress={() => zoomBy(1)}
        />
        <IconButton
          icon="minus"
          repeats
          label={t('map.zoomOut')}
          disabled={camera.zoom <= ZOOM.min}
          onPress={() => zoomBy(-1)}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.sunken },
  canvas: { flex: 1, overflow: 'hidden' },
  // Beside the map and not over it, so that no pin can come to lie under a button.
  rail: { width: RAIL_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.line, backgroundColor: colors.card },
  zoomIn: { marginTop: 'auto' },
}));
