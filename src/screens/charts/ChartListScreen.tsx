import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chart } from '#domain/chart';
import { space } from '../../components/theme';
import { Button, Notice, Screen, useConfirm } from '../../components/ui';
import type { TabScreenProps } from '../../navigators/routes';
import { selectDraft, selectHasUnsavedEdits } from '../../store/charts/draftSlice';
import { selectCharts } from '../../store/charts/slice';
import { openDraft } from '../../store/charts/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { strings } from '../../utils/strings';
import { chartTitle } from './chartTitle';
import { ChartRow } from './list/ChartRow';
import { NoCharts } from './list/NoCharts';

const words = strings.charts.list;

export function ChartListScreen({ navigation }: TabScreenProps<'Chart'>): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isFocused = useIsFocused();
  const charts = useAppSelector(selectCharts);
  // Edits are only left over here when the app was ended, or crashed, with the editor open.
  const leftOver = useAppSelector((state) => (isFocused && selectHasUnsavedEdits(state) ? selectDraft(state) : null));

  const edit = useCallback(
    async (chart?: Chart) => {
      if (leftOver && leftOver.id === chart?.id) return navigation.navigate('ChartEditor');
      if (leftOver) {
        const { title, discard } = strings.common.unsaved;
        const message = words.unsaved(chartTitle(leftOver.content));
        if (!(await confirm({ title, message, confirmLabel: discard }))) return;
      }
      dispatch(openDraft(chart));
      navigation.navigate('ChartEditor');
    },
    [leftOver, confirm, dispatch, navigation],
  );
  const show = useCallback((chart: Chart) => navigation.navigate('ShowChart', { chartId: chart.id }), [navigation]);

  const newButton = <Button kind="primary" icon="plus" label={words.new} onPress={() => edit()} />;
  const notice = leftOver && (
    <Notice
      tone="warn"
      icon="pencil-outline"
      message={words.unsaved(chartTitle(leftOver.content))}
      action={{ label: words.resume, onPress: () => navigation.navigate('ChartEditor') }}
    />
  );

  if (charts.length === 0) {
    return (
      <Screen title={words.title}>
        {notice}
        <NoCharts>{newButton}</NoCharts>
      </Screen>
    );
  }
  return (
    <Screen title={words.title} actions={newButton} fixed>
      <FlashList
        data={charts}
        keyExtractor={(chart) => chart.id}
        renderItem={({ item }) => <ChartRow chart={item} onEdit={edit} onShow={show} />}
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
