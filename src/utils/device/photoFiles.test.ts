import { appFolder } from '../../../test/device/appFolder';
import { network } from '../../../test/device/network';
import { photoFiles } from './photoFiles';
import { DOWNLOAD_TIMEOUT_MS } from './photoFiles.types';

afterEach(() => jest.useRealTimers());

test('a download that stalls is given up', async () => {
  jest.useFakeTimers();
  network.intercept = () => new Promise(() => undefined);
  const download = photoFiles.download('http://127.0.0.1/model.jpg', 'a.jpg');
  jest.advanceTimersByTime(DOWNLOAD_TIMEOUT_MS);
  await expect(download).rejects.toThrow('canceled');
  expect(appFolder.photos()).toEqual([]);
});

test('a phone that has never stored a photo has none to list, show or remove', async () => {
  expect(await photoFiles.list()).toEqual([]);
  expect(await photoFiles.uriOf('a.jpg')).toBeNull();
  await expect(photoFiles.remove('a.jpg')).resolves.toBeUndefined();
});
