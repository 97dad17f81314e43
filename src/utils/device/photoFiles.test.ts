import { mkdirSync, writeFileSync } from 'node:fs';
import { appFolder } from '../../../test/device/appFolder';
import { notBackedUp } from '../../../test/device/blobUtil';
import { network } from '../../../test/device/network';
import { cornersPicture } from '../../../test/pictures';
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

test('a first photo is kept out of iCloud', async () => {
  await photoFiles.keep({ uri: appFolder.writeTemporary(await cornersPicture()), isMirrored: false }, 'a.jpg');
  expect(notBackedUp).toContain(`${appFolder.documents}/chart-photos`);
});

test('photos of an earlier release are kept out of iCloud once they have been listed', async () => {
  const folder = `${appFolder.documents}/chart-photos`;
  mkdirSync(folder);
  writeFileSync(`${folder}/a.jpg`, '');
  expect(await photoFiles.list()).toEqual(['a.jpg']);
  expect(notBackedUp).toContain(folder);
});
