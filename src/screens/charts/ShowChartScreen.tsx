import { useFocusEffect } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useToast } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { selectDraft, selectDraftContent } from '../../store/charts/draftSlice';
import { chartShown } from '../../store/charts/shownSlice';
import { selectChart } from '../../store/charts/slice';
import { selectStylistLanguages } from '../../store/charts/stylistLanguages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { keepAwake } from '../../utils/device/keepAwake';
import { useTextScale } from '../../utils/device/textScale';
import { useWords, wordsIn } from '../../utils/strings';
import { RequestPage } from './show/RequestPage';

/** Shows a saved chart, or with no id what is in the editor, saved or not. */
export function ShowChartScreen({ navigation, route }: RootScreenProps<'ShowChart'>): ReactElement | null {
  const chartId = route.params?.chartId;
  const chart = useAppSelector((state) => (chartId ? selectChart(state, chartId) : selectDraftContent(state)));
  const own = useWords();
  const languages = useAppSelector((state) => selectStylistLanguages(state, own.language), shallowEqual);
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale().wanted;
  useFocusEffect(keepAwake);

  const dispatch = useAppDispatch();
  const shownId = useAppSelector((state) => chartId ?? selectDraft(state).id);
  useEffect(() => void dispatch(chartShown({ chartId: shownId, at: Date.now() })), [dispatch, shownId]);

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
      key={[width, height, textScale, own.language, ...languages].join()}
      chart={chart}
      readers={{ stylist: languages.map(wordsIn), own }}
      textScale={textScale}
      // A tap while the screen fades must not close the editor below it too.
      onClose={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
