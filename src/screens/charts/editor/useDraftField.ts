import type { ChartContent } from '../../../utils/chart/chart';
import { draftEdited, selectDraftContent } from '../../../store/charts/draftSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function useDraftField<Key extends keyof ChartContent>(
  key: Key,
): [ChartContent[Key], (value: ChartContent[Key]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectDraftContent(state)[key]);
  return [value, (next) => dispatch(draftEdited({ [key]: next }))];
}
