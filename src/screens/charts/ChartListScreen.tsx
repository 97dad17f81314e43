import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chart } from '../../utils/chart/chart';
import { askToDiscard } from '../../components/chart/askToDiscard';
import { ListCell } from '../../components/list/ListCell';
import { space } from '../../components/theme';
import { Button, Notice, Screen, useConfirm } from '../../components/ui';
import type { TabScreenProps } from '../../navigators/routes';
import { selectDraft, selectHasUnsavedEdits } from '../../store/charts/draftSlice';
import { selectLastShown, selectListedCharts } from '../../store/charts/shownSlice';
import { openDraft } from '../../store/charts/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chartTitle } from '../../utils/chart/wording';
import { useWords } from '../../utils/strings';
import { ChartRow } from './list/ChartRow';
import { NoCharts } from './list/NoCharts';

export function ChartListScreen({ navigation }: TabScreenProps<'Chart'>): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { t } = useWords();
  const isFocused = useIsFocused();
  const charts = useAppSelector(selectListedCharts);
  const lastShown = useAppSelector(selectLastShown);
  // Edits are only left over here when the app was ended, or crashed, with the editor open.
  const leftOver = useAppSelector((state) => (isFocused && selectHasUnsavedEdits(state) ? selectDraft(state) : null));

  const edit = useCallback(
    async (chart?: Chart) => {
      if (leftOver && leftOver.id === chart?.id) return navigation.navigate('ChartEditor');
      if (leftOver && !(await confirm(askToDiscard(leftOver.content)))) return;
      dispatch(openDraft(chart));
      navigation.navigate('ChartEditor');
    },
    [leftOver, confirm, dispatch, navigation],
  );
  const show = useCallback((chart: Chart) => navigation.navigate('ShowChart', { chartId: chart.id }), [navigation]);

  const newButton = <Button kind="primary" icon="plus" label={t('charts.list.new')} onPress={() => edit()} />;
  const notice = leftOver && (
    <Notice
      tone="warn"
      icon="pencil-outline"
      message={t('charts.list.unsaved', { title: chartTitle(t, leftOver.content) })}
      action={{ label: t('charts.list.resume'), onPress: () => navigation.navigate('ChartEditor') }}
    />
  );

  if (charts.length === 0) {
    return (
      <Screen title={t('charts.list.title')}>
        {notice}
        <NoCharts>{newButton}</NoCharts>
      </Screen>
    );
  }
  return (
    <Screen title={t('charts.list.title')} actions={newButton} fixed>
      <FlashList
        data={charts}
        CellRendererComponent={ListCell}
        keyExtractor={(chart) => chart.id}
        renderItem={({ item }) => (
          <ChartRow
            chart={item}
            shownAt={item === lastShown?.chart ? lastShown.at : undefined}
            onEdit={edit}
            onShow={show}
          />
        )}
        ListHeaderComponent={notice && <View style={styles.notice}>{notice}</View>}
        // A chart that has just been saved goes to the top, and must not be held out of sight above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  notice: { marginBottom: space.md },
});
