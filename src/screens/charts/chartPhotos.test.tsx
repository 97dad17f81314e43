import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { act, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import sharp from 'sharp';
import { launchApp, meanwhile, press, quitApp, restartApp, startPhone } from '../../../test/app';
import { editChart, seedCharts, storedCharts } from '../../../test/app/charts';
import { sharedData, skipSharedData } from '../../../test/demo';
import { appFolder } from '../../../test/device/appFolder';
import { storage } from '../../../test/device/asyncStorage';
import { photoPicker } from '../../../test/device/imagePicker';
import { system } from '../../../test/device/system';
import { camera } from '../../../test/device/visionCamera';
import { cornersPicture, EXIF_ORIENTATIONS, pictureDifference, SAME_PICTURE } from '../../../test/pictures';

const files = () => appFolder.photos().map((path) => basename(path));
const shownFile = async () => fileURLToPath((await screen.findByLabelText('Chart photo')).props.source.uri);

async function pickFromLibrary(picture: Buffer) {
  photoPicker.answer = picture;
  await press('Library');
  await screen.findByRole('button', { name: 'Library', busy: false });
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(async () => {
    await launchApp();
    await press('New');
    jest.replaceProperty(Platform, 'OS', platform);
  });

  (skipSharedData ? test.skip : test)('a picture in each Exif orientation comes out upright', async () => {
    for (const orientation of EXIF_ORIENTATIONS) {
      await pickFromLibrary(readFileSync(sharedData('photos', `Portrait_${orientation}.jpg`)));
      const stored = readFileSync(await shownFile());
      const { width, height, exif } = await meanwhile(sharp(stored).metadata());
      expect({ orientation, width, height, exif }).toEqual({ orientation, width: 1067, height: 1600, exif: undefined });
      expect(await meanwhile(pictureDifference(stored, sharedData('photos', 'Portrait_1.jpg')))).toBeLessThan(
        SAME_PICTURE,
      );
    }
    await waitFor(() => expect(files()).toHaveLength(1));
  });

  test('a small photo loses its location too, and its temporary file goes', async () => {
    const located = sharp(await meanwhile(cornersPicture())).withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 0/1' },
    });
    await pickFromLibrary(await meanwhile(located.toBuffer()));
    const { width, exif } = await meanwhile(sharp(await shownFile()).metadata());
    expect({ width, exif }).toEqual({ width: 600, exif: undefined });
    expect(readdirSync(appFolder.temporary)).toEqual([]);
  });

  test.each(['front', 'back'])('the %s camera saves what the stylist would see', async (facing) => {
    const scene = (camera.scene = await meanwhile(cornersPicture()));
    await press('Camera');
    if (facing === 'back') await press('Switch camera');
    await press('Take photo');
    expect(await meanwhile(pictureDifference(await shownFile(), scene))).toBeLessThan(SAME_PICTURE);
  });
});

test('showing the chart waits for a photo that is on its way, which leaving the editor would drop', async () => {
  await launchApp();
  await press('New');
  const picker = jest.spyOn(NativeModules.ImagePicker, 'launchImageLibrary').mockImplementationOnce(() => {});
  photoPicker.answer = await meanwhile(cornersPicture());
  await press('Library');
  expect(await screen.findByRole('button', { name: 'Show to stylist' })).toBeDisabled();

  await waitFor(() => expect(picker).toHaveBeenCalled());
  await act(async () => NativeModules.ImagePicker.launchImageLibrary(...picker.mock.calls[0]!));
  await press('Show to stylist');
  await screen.findByRole('button', { name: 'Close' });
  expect(existsSync(await shownFile())).toBe(true);
});

test('a photo survives an emptied temporary folder and a moved app folder', async () => {
  await launchApp();
  await press('New');
  await pickFromLibrary(await meanwhile(cornersPicture()));
  const before = await shownFile();
  await press('Save');
  await screen.findByText('My charts');
  await quitApp();
  appFolder.emptyTemporary();
  appFolder.move();

  await launchApp();
  await editChart('Untitled chart');
  expect(existsSync(before)).toBe(false);
  expect(await meanwhile(pictureDifference(await shownFile(), await meanwhile(cornersPicture())))).toBeLessThan(
    SAME_PICTURE,
  );
});

describe('a saved photo', () => {
  beforeEach(async () => {
    await seedCharts({ title: 'Summer', photoUri: 'saved.jpg' });
    await launchApp();
    await editChart('Summer');
  });

  test.each(['cancel', 'others', Buffer.from('not a picture')] as const)(
    'stays when the picker gives %p',
    async (answer) => {
      photoPicker.answer = answer;
      await press('Library');
      await screen.findByRole('button', { name: 'Library', busy: false });
      expect(screen.queryAllByText(/That photo could not be added/)).toHaveLength(answer === 'cancel' ? 0 : 1);
      expect(basename(await shownFile())).toBe('saved.jpg');
      expect(files()).toEqual(['saved.jpg']);
    },
  );

  test('stays when its replacement is discarded', async () => {
    await pickFromLibrary(await meanwhile(cornersPicture()));
    expect(files()).toHaveLength(2);
    await system.pressBack();
    await press('Discard');
    await waitFor(() => expect(files()).toEqual(['saved.jpg']));
  });

  test('goes only once the save that replaces it is stored', async () => {
    await pickFromLibrary(await meanwhile(cornersPicture()));
    storage.writes = 'fails';
    await press('Save');
    await screen.findByText(/could not be saved/);
    storage.writes = 'works';
    await restartApp();
    await press('Continue');
    expect(files()).toHaveLength(2);

    await press('Save');
    await waitFor(() => expect(files()).toEqual([storedCharts()[0]!.photoUri]));
    expect(files()).not.toContain('saved.jpg');
  });

  test('is copied for a duplicate, and each goes with its own chart', async () => {
    await press('Duplicate');
    await screen.findByDisplayValue('Summer (copy)');
    expect(files().sort()).toEqual(
      storedCharts()
        .map(({ photoUri }) => photoUri)
        .sort(),
    );
    expect(files()).toHaveLength(2);

    await press('Delete');
    await press('Delete chart');
    await waitFor(() => expect(files()).toEqual(['saved.jpg']));
  });

  test('that has gone missing shows a placeholder, and its chart can still be duplicated', async () => {
    rmSync(appFolder.photos()[0]!);
    await restartApp();
    await editChart('Summer');
    await screen.findByText('Photo no longer on this device');
    await press('Duplicate');
    await screen.findByDisplayValue('Summer (copy)');
    expect(storedCharts()[0]).toMatchObject({ photoUri: null, photoSource: null });
  });
});

describe('at start', () => {
  beforeEach(async () => {
    await seedCharts({ title: 'Summer', photoUri: 'saved.jpg' });
    writeFileSync(join(dirname(appFolder.photos()[0]!), 'orphan.jpg'), '');
  });

  test('a file that no chart refers to is cleared away', async () => {
    await launchApp();
    await waitFor(() => expect(files()).toEqual(['saved.jpg']));
  });

  test('no file is touched while charts that were set aside may refer to it', async () => {
    storage.rows.set('charts.1', '{"version":1,"data":{"items":[{"photoUri":"saved.jpg"');
    await startPhone();
    await press('Start fresh');
    await press('Set aside');
    await press('New');
    await press('Save');
    await screen.findByText('Untitled chart');
    await restartApp();
    await editChart('Untitled chart');
    await pickFromLibrary(await meanwhile(cornersPicture()));
    expect(files()).toEqual(expect.arrayContaining(['orphan.jpg', 'saved.jpg']));
  });
});
