import { pathToFileURL } from 'node:url';
import { NativeModules } from 'react-native';
import { appFolder } from './appFolder';

type Answer = Uint8Array | 'cancel' | 'permission' | 'others';

/** The system's photo picker. `answer` is the file that the user picks, a cancellation, or an error code. */
export const photoPicker = { answer: 'cancel' as Answer };

NativeModules.ImagePicker = {
  launchImageLibrary(_options: object, callback: (response: object) => void) {
    const { answer } = photoPicker;
    if (answer === 'cancel') callback({ didCancel: true });
    else if (typeof answer === 'string') callback({ errorCode: answer });
    else callback({ assets: [{ uri: pathToFileURL(appFolder.writeTemporary(answer)).href }] });
  },
};

beforeEach(() => {
  photoPicker.answer = 'cancel';
});
