import { useConfirm } from '../../components/ui';
import { useAppDispatch } from '../../store/hooks';
import { selectOwnerUid } from '../../store/session/slice';

/** As `useConfirm`, but a yes counts as no if the device has passed to another account while the question was up. */
export function useOwnerConfirm(): ReturnType<typeof useConfirm> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const owner = (): string | null => dispatch((_dispatch, getState) => selectOwnerUid(getState()));
  return async (question) => {
    const asked = owner();
    return (await confirm(question)) && owner() === asked;
  };
}
