import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SatisfactionQuery } from '#domain/api/satisfaction';
import type { Store } from '#domain/api/stores';
import { MINUTE_MS } from '#domain/time';
import { AGE_BANDS, FACES, GENDERS, STYLES, type Face as FaceName } from '#domain/vocabulary';
import { makeStyles, space } from '../../components/theme';
import { Face, filterOptionsOf, Select, Text } from '../../components/ui';
import { useServerNow } from '../../store/clock/serverNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filtersChanged, selectFilters } from '../../store/map/slice';
import { useSatisfaction } from '../../store/satisfaction/hooks';
import { strings } from '../../utils/strings';
import { missingFacesOf } from './missingFaces';
import { StoreFinder } from './StoreFinder';

const FILTERS = [
  { field: 'gender', options: filterOptionsOf(GENDERS, strings.common.gender) },
  { field: 'ageBand', options: filterOptionsOf(AGE_BANDS, strings.common.ageBand) },
  { field: 'style', options: filterOptionsOf(STYLES, strings.common.style) },
] as const;

export function SatisfactionMapScreen(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  const verdicts = useSatisfaction(filters, useIsFocused());

  const pinOf = (store: Store): { face: FaceName | undefined; says: string } => {
    const face = verdicts.data?.[store.id]?.face;
    return { face, says: face ? strings.common.face[face] : strings.map.faceUnknown };
  };

  return (
    <StoreFinder
      remote={verdicts}
      missing={missingFacesOf(verdicts.failure)}
      now={useServerNow(MINUTE_MS)}
      pinOf={pinOf}
      readingOf={(store) => {
        const { face, says } = pinOf(store);
        return (
          face && (
            <View style={styles.reading}>
              <Face face={face} size={32} />
              <Text variant="caption" color="inkSoft" center style={styles.words}>
                {says}
              </Text>
            </View>
          )
        );
      }}
      controls={
        <View style={styles.filters}>
          {FILTERS.map(({ field, options }) => (
            <Select<string>
              key={field}
              label={strings.map.filters[field]}
              options={options}
              value={filters[field]}
              onChange={(value) => dispatch(filtersChanged({ [field]: value } as SatisfactionQuery))}
              style={field === 'ageBand' ? styles.narrowFilter : styles.filter}
            />
          ))}
        </View>
      }
      legend={<Legend />}
    />
  );
}

function Legend(): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" aria-label={strings.map.legend.title} style={styles.legend}>
      {FACES.map((face) => (
        <View key={face} role="listitem" style={styles.entry}>
          <Face face={face} size={18} />
          <Text variant="caption" color="inkSoft" style={styles.words}>
            {face === 'notEnough' ? strings.map.legend.grey : strings.common.face[face]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  filters: { flexDirection: largeText ? 'column' : 'row', gap: space.xs },
  filter: largeText ? {} : { flex: 1.25 },
  narrowFilter: largeText ? {} : { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  reading: largeText
    ? { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' }
    : { width: 76, alignItems: 'center' },
  words: { flexShrink: 1 },
}));
