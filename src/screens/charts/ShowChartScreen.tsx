import { useFocusEffect } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../components/theme';
import { useToast } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { selectStylistLanguage } from '../../store/chain/slice';
import { selectDraftContent } from '../../store/charts/draftSlice';
import { selectChart } from '../../store/charts/slice';
import { useAppSelector } from '../../store/hooks';
import { keepAwake } from '../../utils/device/keepAwake';
import { useWords, wordsIn } from '../../utils/strings';
import { RequestPage } from './show/RequestPage';

/** Shows a saved chart, or with no id what is in the editor, saved or not. */
export function ShowChartScreen({ navigation, route }: RootScreenProps<'ShowChart'>): ReactElement | null {
  const chartId = route.params?.chartId;
  const chart = useAppSelector((state) => (chartId ? selectChart(state, chartId) : selectDraftContent(state)));
  const own = useWords();
  const stylist = wordsIn(useAppSelector(selectStylistLanguage) ?? own.language);
  const { width, height, fontScale } = useWindowDimensions();
  const { typeScale } = useTheme();
  useFocusEffect(keepAwake);

  // Showing often follows saving at once, and "Chart saved" would cover an instruction.
  const toast = useToast();
  useEffect(() => toast(null), [toast]);

  // A browser can come back to the address of a chart that has been deleted.
  useEffect(() => {
    if (!chart) navigation.goBack();
  }, [chart, navigation]);
  if (!chart) return null;

  return (
    <RequestPage
      // Any of these changes what fits, so the fitting starts again.
      key={[width, height, fontScale, typeScale, stylist.language, own.language].join()}
      chart={chart}
      readers={{ stylist, own }}
      // A tap while the screen fades must not close the editor below it too.
      onClose={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
