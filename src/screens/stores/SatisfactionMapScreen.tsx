import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SatisfactionQuery } from '#domain/api/satisfaction';
import type { Store } from '#domain/api/stores';
import { AGE_BANDS, GENDERS, STYLES, type Face as FaceName } from '#domain/vocabulary';
import { makeStyles, space } from '../../components/theme';
import { Face, filterOptionsOf, Select, Text, type Option } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filtersChanged, selectFilters } from '../../store/map/slice';
import { useSatisfaction } from '../../store/satisfaction/hooks';
import { useQueues } from '../../store/stores/hooks';
import { useWords, type Words } from '../../utils/strings';
import { FaceLegend } from './FaceLegend';
import { missingFacesOf } from './missingFaces';
import { StoreFinder } from './StoreFinder';

function filtersIn({ t }: Words): { field: keyof SatisfactionQuery; options: Option<string>[] }[] {
  return [
    { field: 'gender', options: filterOptionsOf(GENDERS, (gender) => t(`common.gender.${gender}`)) },
    { field: 'ageBand', options: filterOptionsOf(AGE_BANDS, (band) => t(`common.ageBand.${band}`)) },
    { field: 'style', options: filterOptionsOf(STYLES, (style) => t(`common.style.${style}`)) },
  ];
}

export function SatisfactionMapScreen(): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  const inFront = useIsFocused();
  const verdicts = useSatisfaction(filters, inFront);
  const { queues } = useQueues(inFront);

  const pinOf = (store: Store): { face: FaceName | undefined; says: string } => {
    const face = verdicts.data?.[store.id]?.face;
    return { face, says: face ? t(`common.face.${face}`) : t('map.faceUnknown') };
  };

  return (
    <StoreFinder
      remote={verdicts}
      missing={missingFacesOf(verdicts, words)}
      moment={queues}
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
          {filtersIn(words).map(({ field, options }) => (
            <Select<string>
              key={field}
              label={t(`map.filters.${field}`)}
              options={options}
              value={filters[field]}
              onChange={(value) => dispatch(filtersChanged({ [field]: value } as SatisfactionQuery))}
              style={styles.filter}
            />
          ))}
        </View>
      }
      legend={<FaceLegend />}
    />
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  filters: { flexDirection: largeText ? 'column' : 'row', flexWrap: largeText ? 'nowrap' : 'wrap', gap: space.xs },
  // Each box is as wide as its choice needs, and the row wraps before a choice does.
  filter: largeText ? {} : { flexGrow: 1 },
  reading: largeText
    ? { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' }
    : { width: 84, alignItems: 'center' },
  words: { flexShrink: 1 },
}));
