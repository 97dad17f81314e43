import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { isUnreachable } from '#domain/api/failure';
import type { CutModel } from '#domain/api/models';
import { GENDERS, HAIR_LENGTHS } from '#domain/vocabulary';
import { ListCell } from '../../components/list/ListCell';
import { makeStyles, space, useTheme } from '../../components/theme';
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
import type { Settings } from '../../store/settings/profile';
import { selectSettings } from '../../store/settings/slice';
import { useWords } from '../../utils/strings';
import { ModelTile } from './models/ModelTile';
import { usePhotoErrand } from './usePhotoErrand';

const ALL_MODELS: ModelFilter = { gender: '', length: '' };
const THREE_COLUMNS_FROM = 560;

/** The grid opens on the models that are most like the customer. */
function filterFor({ gender, preferredStyle }: Settings): ModelFilter {
  return {
    gender: gender === 'female' || gender === 'male' ? gender : '',
    length: preferredStyle === 'buzz' ? 'short' : (HAIR_LENGTHS.find((length) => length === preferredStyle) ?? ''),
  };
}

export function ModelPickerScreen({ navigation }: RootScreenProps<'ModelPicker'>): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useWords();
  const styles = useStyles();
  const columns = (useWindowDimensions().width < THREE_COLUMNS_FROM ? 2 : 3) - (useTheme().largeText ? 1 : 0);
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

  const filterBy = (next: ModelFilter): void => {
    setFilter(next);
    errand.dismiss();
  };

  const isFiltered = filter.gender !== '' || filter.length !== '';
  const noModels = (
    <EmptyState
      picture="account-search-outline"
      title={t('charts.models.emptyTitle')}
      message={isFiltered ? t('charts.models.emptyFiltered') : t('charts.models.empty')}
    >
      {isFiltered && <Button label={t('charts.models.showAll')} onPress={() => filterBy(ALL_MODELS)} />}
    </EmptyState>
  );

  return (
    <Screen
      title={t('charts.models.title')}
      onBack={navigation.goBack}
      footer={errand.hasFailed && <Notice tone="error" message={t('charts.models.failed')} />}
      fixed
    >
      <View style={styles.filters}>
        <Select
          label={t('charts.models.gender')}
          options={filterOptionsOf(GENDERS, (gender) => t(`common.gender.${gender}`))}
          value={filter.gender}
          onChange={(gender) => filterBy({ ...filter, gender })}
          style={styles.filter}
        />
        <Select
          label={t('charts.models.length')}
          options={filterOptionsOf(HAIR_LENGTHS, (length) => t(`common.hairLength.${length}`))}
          value={filter.length}
          onChange={(length) => filterBy({ ...filter, length })}
          style={styles.filter}
        />
      </View>
      {remote.data?.length ? (
        <FlashList
          key={`${columns} ${filter.gender} ${filter.length}`}
          data={remote.data}
          CellRendererComponent={ListCell}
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
          <RemoteView remote={remote} offlineTitle={t('charts.models.offline')} hideAge>
            {() => noModels}
          </RemoteView>
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  filter: { flexGrow: 1, flexBasis: largeText ? 'auto' : 0 },
  grid: { paddingHorizontal: space.lg - space.md / 2 },
  age: { padding: space.md },
  message: { flexGrow: 1 },
}));
