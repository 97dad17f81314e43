import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { SelfieCameraProps } from './SelfieCamera.types';

export function SelfieCamera({ ref, facing, isActive, onReady, onUnavailable }: SelfieCameraProps): ReactElement {
  // The defaults are twelve megapixels, and HEIC on iOS.
  const output = usePhotoOutput({ targetResolution: CommonResolutions.FHD_4_3, containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      // The viewfinder stays a mirror, as people expect. Only a photo in memory tells whether it is mirrored too.
      async takePhoto() {
        const photo = await output.capturePhoto({ flashMode: 'off' }, {});
        try {
          return { uri: await photo.saveToTemporaryFileAsync(), isMirrored: photo.isMirrored };
        } finally {
          photo.dispose();
        }
      },
    }),
    [output],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={facing}
      outputs={[output]}
      isActive={isActive}
      resizeMode="cover"
      onStarted={onReady}
      onError={onUnavailable}
    />
  );
}
