import type { Camera } from '#domain/mapCamera';
import { useConfirm, useOpenSettings, useToast } from '../../components/ui';
import { useAppDispatch } from '../../store/hooks';
import { locate } from '../../store/location/slice';
import { cameraMoved } from '../../store/map/slice';
import { strings } from '../../utils/strings';

/** Takes the map to `camera`, or back to its first view, and says what to do when the customer cannot be found. */
export function useLocateOnTap(camera: Camera | null): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const openSettings = useOpenSettings();

  return async () => {
    dispatch(cameraMoved(camera));
    const outcome = await dispatch(locate({ onTap: true }));
    if (!locate.fulfilled.match(outcome) || !('failure' in outcome.payload)) return;
    const { failure } = outcome.payload;
    const title = strings.map.locationFailure[failure];
    if (failure !== 'denied') return toast(title, 'alert-outline');
    const wantsSettings = await confirm({
      title,
      message: strings.map.locationDenied,
      confirmLabel: strings.common.settings.link,
    });
    if (wantsSettings) await openSettings();
  };
}
