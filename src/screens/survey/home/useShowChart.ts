import { useNavigation } from '@react-navigation/native';
import { selectChartToShow } from '../../../store/charts/shownSlice';
import { selectCharts } from '../../../store/charts/slice';
import { useAppSelector } from '../../../store/hooks';
import { selectBringsChildren } from '../../../store/visits/selectTickets';

/** What a ticket's "Show to stylist" does, if there is a chart. A parent picks one, or it could be another's cut. */
export function useShowChart(): (() => void) | undefined {
  const navigation = useNavigation();
  const chartId = useAppSelector(selectChartToShow)?.id;
  const mustPick = useAppSelector((state) => selectBringsChildren(state) && selectCharts(state).length > 1);
  if (!chartId) return undefined;
  return () =>
    mustPick ? navigation.navigate('Tabs', { screen: 'Chart' }) : navigation.navigate('ShowChart', { chartId });
}
