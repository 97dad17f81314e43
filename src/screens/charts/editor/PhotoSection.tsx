import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChartPhoto } from '../../../components/chart/ChartPhoto';
import { PhotoPlaceholder } from '../../../components/chart/PhotoPlaceholder';
import { makeStyles, radius, space } from '../../../components/theme';
import { Button, IconButton, Notice, useOpenSettings } from '../../../components/ui';
import { addDevicePhoto, removeDraftPhoto } from '../../../store/charts/photos';
import { useAppDispatch } from '../../../store/hooks';
import { photoLibrary } from '../../../utils/device/photoLibrary';
import { useCameraPermission } from '../../../utils/hooks/useCameraPermission';
import { useOnForeground } from '../../../utils/hooks/useOnForeground';
import { useWords } from '../../../utils/strings';
import type { PhotoErrand } from '../usePhotoErrand';
import { useDraftField } from './useDraftField';

export function PhotoSection({ libraryErrand }: { libraryErrand: PhotoErrand }): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [photoUri] = useDraftField('photoUri');
  const camera = useCameraPermission();
  const openCameraSettings = useOpenSettings(camera.openSettings);
  const openSettings = useOpenSettings();
  const [isLibraryDenied, setLibraryDenied] = useState(false);
  // Only the picker can tell, so after a visit to Settings it gets another try.
  useOnForeground(() => setLibraryDenied(false));

  const openCamera = async (): Promise<void> => {
    if (await camera.request()) navigation.navigate('ChartCamera');
  };
  const openLibrary = (): Promise<void> =>
    libraryErrand.run(async (isStillWanted) => {
      const pick = await photoLibrary.pick();
      if (pick.outcome === 'failed') throw new Error('The picker gave no photo');
      if (pick.outcome === 'denied') setLibraryDenied(true);
      if (pick.outcome === 'picked') await dispatch(addDevicePhoto('library', pick.photo, isStillWanted));
    });

  const removePhoto = (): void => {
    dispatch(removeDraftPhoto());
    libraryErrand.dismiss();
  };

  const link = t('common.settings.link');
  const missing = <PhotoPlaceholder icon="image-off-outline" message={t('charts.photo.missing')} />;
  return (
    <>
      <View style={styles.section}>
        <View style={[styles.frame, !photoUri && styles.emptyFrame]}>
          {photoUri ? (
            <>
              <ChartPhoto name={photoUri} fit="cover" placeholder={missing} />
              <IconButton
                icon="close"
                label={t('charts.editor.removePhoto')}
                onPress={removePhoto}
                style={styles.remove}
              />
            </>
          ) : (
            <PhotoPlaceholder icon="image-plus" message={t('charts.editor.addPhoto')} />
          )}
        </View>
        <View style={styles.sources}>
          <Button
            icon="camera-outline"
            label={t('charts.editor.source.camera')}
            disabled={camera.access === 'denied'}
            onPress={openCamera}
            style={styles.source}
          />
          <Button
            icon="account-box-multiple-outline"
            label={t('charts.editor.source.model')}
            onPress={() => navigation.navigate('ModelPicker')}
            style={styles.source}
          />
          <Button
            icon="image-outline"
            label={t('charts.editor.source.library')}
            disabled={isLibraryDenied}
            busy={libraryErrand.isBusy}
            onPress={openLibrary}
            style={styles.source}
          />
        </View>
      </View>
      {camera.access === 'denied' && (
        <Notice
          tone="warn"
          icon="camera-off-outline"
          message={t('charts.editor.cameraDenied')}
          action={{ label: link, onPress: openCameraSettings }}
        />
      )}
      {isLibraryDenied && (
        <Notice
          tone="warn"
          icon="image-off-outline"
          message={t('charts.editor.libraryDenied')}
          action={{ label: link, onPress: openSettings }}
        />
      )}
      {libraryErrand.hasFailed && <Notice tone="error" message={t('charts.editor.photoFailed')} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  section: { flexDirection: largeText ? 'column' : 'row', gap: space.md },
  frame: {
    // Kept upright, since filling a wide frame would crop the hair away.
    ...(largeText ? { width: 220, minHeight: 270, alignSelf: 'center' } : { flex: 1, maxWidth: 172, minHeight: 208 }),
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  emptyFrame: {
    ...(largeText && { width: '100%', minHeight: 150 }),
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  remove: {
    position: 'absolute',
    bottom: space.xs,
    right: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  sources: { ...(!largeText && { flex: 1 }), gap: space.sm },
  source: { flexGrow: 1 },
}));
