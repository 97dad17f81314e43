import type { Forecast } from '#domain/api/waits';
import type { Remote } from '../../utils/remote';
import { useRemote } from '../api/useRemote';
import { useAppSelector } from '../hooks';
import { selectLastForecast } from '../stores/lastRepliesSlice';
import { forecast, type ForecastDay } from './endpoints';

export function useForecast(day: ForecastDay): Remote<Forecast> {
  const lastKnown = useAppSelector((state) => selectLastForecast(state, day));
  return useRemote(forecast.useQuery(day), lastKnown);
}
