import { usePreventRemove } from '@react-navigation/native';
import { useDiscardGuard } from '../../../components/ui';
import { selectHasUnsavedEdits } from '../../../store/charts/draftSlice';
import { discardEdits } from '../../../store/charts/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** A component of its own, so that the first edit does not draw the whole editor again. */
export function LeaveGuard({ isWriting }: { isWriting: boolean }): null {
  const dispatch = useAppDispatch();
  const hasEdits = useAppSelector(selectHasUnsavedEdits);
  useDiscardGuard(hasEdits && !isWriting, () => dispatch(discardEdits()));
  // The editor stays until it is known whether a write worked.
  usePreventRemove(isWriting, () => undefined);
  return null;
}
