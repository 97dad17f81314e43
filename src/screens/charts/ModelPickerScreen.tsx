import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CutModel } from '#domain/api/models';
import { GENDERS, HAIR_LENGTHS } from '#domain/vocabulary';
import { space } from '../../components/theme';
import {
  Button,
  EmptyState,
  filterOptionsOf,
  Freshness,
  Notice,
  RemoteView,
  Screen,
  Select,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useRemote } from '../../store/api/useRemote';
import { addModelPhoto } from '../../store/charts/photos';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useModelsQuery, type ModelFilter } from '../../store/models/endpoints';
import { selectSettings, type Settings } from '../../store/settings/slice';
import { isUnreachable } from '../../utils/apiFailure';
import { strings } from '../../utils/strings';
import { ModelTile } from './models/ModelTile';
import { usePhotoErrand } from './usePhotoErrand';

const words = strings.charts.models;
const ALL_MODELS: ModelFilter = { gender: '', length: '' };
const GENDER_OPTIONS = filterOptionsOf(GENDERS, strings.common.gender);
const LENGTH_OPTIONS = filterOptionsOf(HAIR_LENGTHS, strings.common.hairLength);
const THREE_COLUMNS_FROM = 560;

/** The grid opens on the models that are most like the customer. */
function filterFor({ gender, preferredStyle }: Settings): ModelFilter {
  return {
    gender: gender === 'female' || gender === 'male' ? gender : '',
    length: HAIR_LENGTHS.find((length) => length === preferredStyle) ?? '',
  };
}

export function ModelPickerScreen({ navigation }: RootScreenProps<'ModelPicker'>): ReactElement {
  const dispatch = useAppDispatch();
  const columns = useWindowDimensions().width < THREE_COLUMNS_FROM ? 2 : 3;
  const settings = useAppSelector(selectSettings);
  const [filter, setFilter] = useState(() => filterFor(settings));
  const [chosenId, setChosenId] = useState<string>();
  const errand = usePhotoErrand();
  const fetched = useRemote(useModelsQuery(filter, { refetchOnMountOrArgChange: true }));
  // A list from earlier is of no use without a connection, since a picture is downloaded as it is picked.
  const remote = fetched.failure && isUnreachable(fetched.failure) ? { ...fetched, data: undefined } : fetched;

  const pick = (model: CutModel, url: string): Promise<void> =>
    errand.run(async (isStillWanted) => {
      setChosenId(model.id);
      await dispatch(addModelPhoto(model.id, url, isStillWanted));
      if (isStillWanted()) navigation.goBack();
    });

  const isFiltered = filter.gender !== '' || filter.length !== '';
  const noModels = (
    <EmptyState
      picture="account-search-outline"
      title={words.emptyTitle}
      message={isFiltered ? words.emptyFiltered : words.empty}
    >
      {isFiltered && <Button label={words.showAll} onPress={() => setFilter(ALL_MODELS)} />}
    </EmptyState>
  );

  return (
    <Screen
      title={words.title}
      onBack={navigation.goBack}
      footer={errand.hasFailed && <Notice tone="error" message={words.failed} />}
      fixed
    >
      <View style={styles.filters}>
        <Select
          label={words.gender}
          options={GENDER_OPTIONS}
          value={filter.gender}
          onChange={(gender) => setFilter({ ...filter, gender })}
          style={styles.filter}
        />
        <Select
          label={words.length}
          options={LENGTH_OPTIONS}
          value={filter.length}
          onChange={(length) => setFilter({ ...filter, length })}
          style={styles.filter}
        />
      </View>
      {remote.data?.length ? (
        <FlashList
          key={`${columns} ${filter.gender} ${filter.length}`}
          data={remote.data}
          numColumns={columns}
          keyExtractor={(model) => model.id}
          renderItem={({ item, index }) => (
            <ModelTile
              model={item}
              position={index + 1}
              isDownloading={errand.isBusy && item.id === chosenId}
              onPick={pick}
            />
          )}
          ListFooterComponent={<Freshness remote={remote} />}
          ListFooterComponentStyle={styles.age}
          contentContainerStyle={styles.grid}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.message}>
          <RemoteView remote={remote} offlineTitle={words.offline} hideAge>
            {() => noModels}
          </RemoteView>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  filter: { flex: 1 },
  grid: { paddingHorizontal: space.lg - space.md / 2 },
  age: { padding: space.md },
  message: { flexGrow: 1 },
});
