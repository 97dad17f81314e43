import { render, screen, waitFor } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { camera } from '../../../test/device/visionCamera';
import { BarcodeScanner } from './BarcodeScanner';

function openScanner() {
  camera.permission = 'authorized';
  render(
    <BarcodeScanner active onCodes={() => {}} fallback={<Text>No camera</Text>}>
      {(picture) => <View testID="frame">{picture}</View>}
    </BarcodeScanner>,
  );
}

test('while the cameras are being listed it shows its frame, and never that there is none', async () => {
  openScanner();
  expect(screen.getByTestId('frame')).toBeOnTheScreen();
  expect(screen.queryByText('No camera')).toBeNull();
  await waitFor(() => expect(camera.isRunning).toBe(true));
});

test('a device without a camera says so once that is known', async () => {
  camera.isFitted = false;
  openScanner();
  expect(await screen.findByText('No camera')).toBeOnTheScreen();
});
