import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { isUnreachable, toFailure } from '#domain/api/failure';
import type { Station } from '#domain/api/stations';
import { LIMITS } from '#domain/limits';
import { SECOND_MS } from '#domain/time';
import { makeStyles, radius, size, space } from '../../components/theme';
import { EmptyState, IconButton, Loading, Sheet, Text, TextField, Touchable } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectOnline } from '../../store/network/slice';
import { useLazySearchStationsQuery } from '../../store/settings/endpoints';
import { describeFailure } from '../../utils/describeFailure';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useWords } from '../../utils/strings';

interface StationSearchProps {
  query: string;
  onQuery(query: string): void;
  onChoose(station: Station): void;
  onClose(): void;
}

/** Nominatim's usage policy forbids searching as one types, so nothing is sent until the search is submitted. */
export function StationSearch({ query, onQuery, onChoose, onClose }: StationSearchProps): ReactElement {
  const { t } = useWords();
  const styles = useStyles();
  const [search, { currentData, error, isFetching }] = useLazySearchStationsQuery({
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const searchSparingly = useMemo(() => throttle((name: string) => void search(name, true), SECOND_MS), [search]);
  useEffect(() => searchSparingly.cancel, [searchSparingly]);
  const submit = (): void => (query.trim() ? searchSparingly(query.trim()) : undefined);
  const isOnline = useAppSelector(selectOnline);
  const resume = useEffectEvent(() => isUnreachable(error) && submit());
  useEffect(() => void (isOnline && resume()), [isOnline]);
  const nothingFound = !isFetching && (!!error || currentData?.stations.length === 0);
  useAnnouncement(nothingFound ? t('me.station.none') : undefined);

  return (
    <Sheet title={t('me.station.label')} onClose={onClose} tall>
      <View style={styles.search}>
        <TextField
          label={t('me.station.name')}
          placeholder={t('me.station.name')}
          hideLabel
          autoFocus
          autoCorrect={false}
          inputMode="search"
          enterKeyHint="search"
          maxLength={LIMITS.stationQueryLength}
          value={query}
          onChangeText={onQuery}
          onSubmitEditing={submit}
          style={styles.field}
        />
        <IconButton icon="magnify" color="onAccent" label={t('common.search')} onPress={submit} style={styles.go} />
      </View>
      <ScrollView aria-live="polite" keyboardShouldPersistTaps="handled">
        {isFetching && <Loading />}
        {nothingFound && (
          <EmptyState
            picture="train"
            title={t('me.station.none')}
            message={error ? describeFailure(toFailure(error), t) : t('me.station.tryAnother')}
          />
        )}
        {currentData?.stations.map((station, index) => {
          const [name, ...place] = station.name.split(', ');
          return (
            <Touchable key={index} onPress={() => onChoose(station)} style={styles.result}>
              <Text variant="strong">{name}</Text>
              <Text variant="caption" color="inkSoft">
                {place.join(', ')}
              </Text>
            </Touchable>
          );
        })}
        <Text variant="caption" color="inkSoft" center style={styles.note}>
          {currentData?.attribution ?? (isFetching || error ? '' : t('me.station.howTo'))}
        </Text>
      </ScrollView>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  search: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  field: { flex: 1 },
  go: { width: size.control, borderRadius: radius.control, backgroundColor: colors.accent },
  result: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.line },
  note: { padding: space.lg },
}));
