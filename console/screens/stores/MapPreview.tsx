import sortBy from 'lodash/sortBy';
import { lazy, Suspense, useMemo, type ReactElement } from 'react';
import { StoreInput, type Store } from '#domain/api/stores';
import { distanceMetres } from '#domain/geo';
import { storeName } from '#domain/storeNames';
import { useAppSelector } from '../../store/hooks';
import { parseNumber } from '../../utils/format';
import { useWords } from '../../utils/strings';
import styles from './Stores.module.css';

const NEIGHBOURS_DRAWN = 12;
/** About 10 cm. */
const DECIMALS = 6;
const Position = StoreInput.pick({ lat: true, lon: true });

const StoreMap = lazy(async () => ({ default: (await import('./StoreMap')).StoreMap }));

interface Props {
  lat: string;
  lon: string;
  others: Store[];
  onMove: (position: { lat: string; lon: string }) => void;
}

/** The typed position among the nearest other stores, which gives away a slip such as swapped coordinates. */
export function MapPreview({ lat, lon, others, onMove }: Props): ReactElement {
  const { t, language } = useWords();
  const tiles = useAppSelector((state) => state.settings.mapTiles);
  const position = useMemo(() => Position.safeParse({ lat: parseNumber(lat), lon: parseNumber(lon) }).data, [lat, lon]);
  const neighbours = useMemo(
    () => (position ? sortBy(others, (store) => distanceMetres(position, store)).slice(0, NEIGHBOURS_DRAWN) : []),
    [others, position],
  );

  if (!position) return <p className={styles.map}>{t('stores.map.noPosition')}</p>;
  const [nearest] = neighbours;
  return (
    <figure className="stack" aria-label={t('stores.map.label')}>
      <div className={styles.map}>
        <Suspense>
          <StoreMap
            position={position}
            neighbours={neighbours}
            tiles={tiles}
            onMove={(moved) => onMove({ lat: moved.lat.toFixed(DECIMALS), lon: moved.lon.toFixed(DECIMALS) })}
          />
        </Suspense>
      </div>
      <figcaption className="caption">
        {nearest &&
          t('stores.map.nearest', {
            name: storeName(nearest, language),
            kilometres: Math.round(distanceMetres(position, nearest) / 100) / 10,
          })}{' '}
        {tiles ? t('stores.map.move') : t('stores.map.noTiles')}
      </figcaption>
    </figure>
  );
}
