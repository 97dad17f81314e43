import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { SelfieCamera } from '../../components/device/SelfieCamera';
import type { Facing, SelfieCameraHandle } from '../../components/device/SelfieCamera.types';
import { makeStyles, radius, size, space, useTheme } from '../../components/theme';
import { Button, EmptyState, Icon, IconButton, Notice, Screen, Text, Touchable } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { addDevicePhoto } from '../../store/charts/photos';
import { useAppDispatch } from '../../store/hooks';
import { watchForeground } from '../../utils/device/foreground';
import { useWords } from '../../utils/strings';
import { usePhotoErrand } from './usePhotoErrand';

export function ChartCameraScreen({ navigation }: RootScreenProps<'ChartCamera'>): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const camera = useRef<SelfieCameraHandle>(null);
  const errand = usePhotoErrand();
  const [facing, setFacing] = useState<Facing>('front');
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [isInFront, setInFront] = useState(true);
  const isFocused = useIsFocused();
  useEffect(() => watchForeground(setInFront), []);

  const takePhoto = (): Promise<void> =>
    errand.run(async (isStillWanted) => {
      const photo = await (camera.current as SelfieCameraHandle).takePhoto();
      await dispatch(addDevicePhoto('camera', photo, isStillWanted));
      if (isStillWanted()) navigation.goBack();
    });
  const switchCamera = (): void => {
    setFacing(facing === 'front' ? 'back' : 'front');
    setStatus('starting');
    errand.dismiss();
  };

  const footer = (
    <>
      {errand.hasFailed && <Notice tone="error" message={t('charts.camera.failed')} />}
      <View style={styles.controls}>
        <View style={styles.balance} />
        <Touchable
          aria-label={t('charts.camera.shutter')}
          aria-busy={errand.isBusy}
          disabled={status !== 'ready'}
          onPress={takePhoto}
          style={styles.shutter}
        >
          <View style={styles.release}>
            {errand.isBusy ? (
              <ActivityIndicator color={colors.onAccent} aria-hidden />
            ) : (
              <Icon name="camera" size={26} color="onAccent" />
            )}
          </View>
        </Touchable>
        <IconButton
          icon="camera-flip-outline"
          label={t('charts.camera.flip')}
          disabled={errand.isBusy}
          onPress={switchCamera}
        />
      </View>
    </>
  );

  return (
    <Screen title={t('charts.camera.title')} onBack={navigation.goBack} footer={footer} fixed>
      {status === 'unavailable' ? (
        <ScrollView contentContainerStyle={styles.problem}>
          <EmptyState
            picture="camera-off-outline"
            title={t('charts.camera.unavailableTitle')}
            message={t('charts.camera.unavailable')}
          >
            <Button label={t('common.retry')} onPress={() => setStatus('starting')} />
          </EmptyState>
        </ScrollView>
      ) : (
        <>
          <View style={styles.stage}>
            <View style={styles.viewfinder}>
              <SelfieCamera
                key={facing}
                ref={camera}
                facing={facing}
                isActive={isFocused && isInFront}
                onReady={() => setStatus('ready')}
                onUnavailable={() => setStatus('unavailable')}
              />
            </View>
          </View>
          <Text variant="caption" color="inkSoft" center style={styles.hint}>
            {t(`charts.camera.hint.${facing}`)}
          </Text>
        </>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  viewfinder: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  hint: { padding: space.md },
  problem: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  balance: { width: size.target },
  shutter: {
    width: 72,
    height: 72,
    padding: space.xs,
    borderWidth: 3,
    borderColor: colors.ink,
    borderRadius: radius.round,
  },
  release: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
