import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Store } from '#domain/api/stores';
import type { Point } from '#domain/geo';
import { cameraAround, cameraFitting, withZoom, ZOOM, type Camera, type Size } from '#domain/mapCamera';
import { strings } from '../../../utils/strings';
import { makeStyles, radius, space } from '../../theme';
import { IconButton } from '../../ui';
import { clustersOf, type Cluster } from './clusters';
import { mapKit } from './mapKit';
import { ClusterMarker, OriginMarker, StoreMarker } from './markers';
import type { Pin } from './pins';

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
  pinOf(store: Store): Pin;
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
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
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
  const camera = useMemo(
    () =>
      props.camera ??
      (origin && nearest.length > 0 ? cameraAround(origin, nearest, size) : cameraFitting(stores, size)),
    [props.camera, origin, nearest, stores, size],
  );
  const index = clustersOf(stores);
  const { places, clusters } = useMemo(() => index.inView(camera, size), [index, camera, size]);
  const shown = chosen && !places.includes(chosen) ? [...places, chosen] : places;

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
      <mapKit.Canvas camera={camera} size={size} origin={origin} label={strings.map.canvas} onGesture={onCameraChange}>
        {origin && <OriginMarker {...origin} />}
        {clusters.map((cluster) => (
          <ClusterMarker key={cluster.id} cluster={cluster} onPress={openCluster} />
        ))}
        {shown.map((store) => (
          <StoreMarker
            key={store.id}
            store={store}
            pin={pinOf(store)}
            isChosen={store === chosen}
            onPress={onOpenStore}
          />
        ))}
      </mapKit.Canvas>
      <View style={styles.controls}>
        <IconButton icon="crosshairs-gps" color="pole" label={strings.map.locate} onPress={onLocate} />
        <View style={styles.rule} />
        <IconButton
          icon="plus"
          label={strings.map.zoomIn}
          disabled={camera.zoom >= ZOOM.max}
          onPress={() => zoomBy(1)}
        />
        <IconButton
          icon="minus"
          label={strings.map.zoomOut}
          disabled={camera.zoom <= ZOOM.min}
          onPress={() => zoomBy(-1)}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
  // At the top, since Google's logo and the tiles' credit at the bottom must stay in sight.
  controls: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  rule: { height: 1, backgroundColor: colors.line },
}));
