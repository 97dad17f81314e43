import { useConfirm, useOpenSettings, useToast } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStation } from '../../store/location/origin';
import { locate } from '../../store/location/slice';
import { cameraMoved, selectMap } from '../../store/map/slice';
import type { Camera } from '../../utils/places/mapCamera';

/** Takes the map to `camera`, or back to its first view, and says what to do when the customer cannot be found. */
export function useLocateOnTap(camera: Camera | null): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const openSettings = useOpenSettings();
  const station = useAppSelector(selectStation)?.station;
  const hasMoved = useAppSelector((state) => selectMap(state).camera !== null);

  return async () => {
    dispatch(cameraMoved(camera));
    const outcome = await dispatch(locate({ onTap: true }));
    if (!locate.fulfilled.match(outcome) || !('failure' in outcome.payload)) return;
    const { failure } = outcome.payload;
    if (failure !== 'denied') return toast((t) => t(`map.locationFailure.${failure}`), 'alert-outline');
    // Someone who goes by their station only wanted to get back to it.
    if (station && hasMoved) return;
    const wantsSettings = await confirm((t) => ({
      title: t('map.locationFailure.denied'),
      message: station ? t('map.locationDeniedAtStation', { station }) : t('map.locationDenied'),
      confirmLabel: t('common.settings.link'),
    }));
    if (wantsSettings) await openSettings();
  };
}
