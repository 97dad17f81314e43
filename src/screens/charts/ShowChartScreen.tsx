import { useFocusEffect } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../components/theme';
import { IconButton, PoleStripe, Text } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { selectDraftContent } from '../../store/charts/draftSlice';
import { selectChart } from '../../store/charts/slice';
import { useAppSelector } from '../../store/hooks';
import { keepAwake } from '../../utils/device/keepAwake';
import { DOUBLE_TAP_MS } from '../../utils/doubleTap';
import { useHasElapsed } from '../../utils/hooks/useHasElapsed';
import { strings } from '../../utils/strings';
import { RequestSheet } from './show/RequestSheet';

/** Shows a saved chart, or with no id what is in the editor, saved or not. */
export function ShowChartScreen({ navigation, route }: RootScreenProps<'ShowChart'>): ReactElement | null {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const chartId = route.params?.chartId;
  const chart = useAppSelector((state) => (chartId ? selectChart(state, chartId) : selectDraftContent(state)));
  // A double tap on "Show" must not open the chart and close it again.
  const closesOnTap = useHasElapsed(DOUBLE_TAP_MS);
  useFocusEffect(keepAwake);

  // A browser can come back to the address of a chart that has been deleted.
  useEffect(() => {
    if (!chart) navigation.goBack();
  }, [chart, navigation]);
  if (!chart) return null;

  // A second tap, while the screen fades, must not close the editor below it too.
  const close = (): void => void (navigation.isFocused() && navigation.goBack());
  return (
    <View style={[styles.screen, { paddingTop: top, paddingRight: right, paddingLeft: left }]}>
      <ScrollView contentContainerStyle={styles.page}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => closesOnTap && close()}
          style={[styles.sheet, { paddingBottom: bottom + space.sm }]}
        >
          <View>
            <View style={styles.header}>
              <Text variant="title" role="heading" style={styles.title}>
                {chart.title.trim() || strings.charts.show.untitled}
              </Text>
              <IconButton icon="close" label={strings.common.close} onPress={close} />
            </View>
            <PoleStripe />
          </View>
          <RequestSheet chart={chart} />
          <Text variant="caption" color="inkSoft" center aria-hidden>
            {strings.charts.show.closeHint}
          </Text>
        </Pressable>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  page: { flexGrow: 1 },
  sheet: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm, paddingVertical: space.xs },
  title: { flex: 1 },
}));
