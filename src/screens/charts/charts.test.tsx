import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, meanwhile, press, restartApp, type } from '../../../test/app';
import {
  amountOf,
  dialGesture,
  dragGesture,
  editChart,
  onDial,
  seedCharts,
  slide,
  storedCharts,
} from '../../../test/app/charts';
import { appFolder } from '../../../test/device/appFolder';
import { storage } from '../../../test/device/asyncStorage';
import { photoPicker } from '../../../test/device/imagePicker';
import { screenLock } from '../../../test/device/keepAwake';
import { system } from '../../../test/device/system';
import { camera } from '../../../test/device/visionCamera';
import { cornersPicture, pictureDifference, SAME_PICTURE } from '../../../test/pictures';
import { tap } from '../../../test/app/touch';
import { DialFace } from '../../components/chart/DialFace';
import * as headDiagram from '../../components/chart/HeadDiagram';

const button = (name: string) => screen.getByRole('button', { name });

test('acceptance 1: a chart with a camera photo and sliders at 20/40/60/80 reopens the same', async () => {
  camera.scene = await cornersPicture();
  await launchApp();
  expect(screen.getByText('No charts yet')).toBeVisible();

  await press('New');
  await press('Camera');
  await press('Take photo');
  await screen.findByLabelText('Chart photo');
  for (const [zone, amount] of Object.entries({ Fringe: 20, Sides: 40, Top: 60, Back: 80 })) slide(zone, [amount]);
  await type('Title', 'My usual');
  await press('Save');
  await screen.findByText('My charts');

  await restartApp();
  await editChart('My usual');
  expect(['Fringe', 'Sides', 'Top', 'Back'].map(amountOf)).toEqual([20, 40, 60, 80]);
  await screen.findByLabelText('Chart photo');
  expect(storedCharts()).toMatchObject([{ photoSource: 'camera', photoUri: expect.stringMatching(/^[\w-]+\.jpg$/) }]);
  expect(await meanwhile(pictureDifference(appFolder.photos()[0]!, camera.scene as Buffer))).toBeLessThan(SAME_PICTURE);
  expect(camera).toMatchObject({ openPhotos: 0, isRunning: false });
});

test('acceptance 3: one tap from a cold start shows the photo, dial and bars, and the screen stays awake', async () => {
  await seedCharts({ title: 'My usual', photoUri: 'a.jpg', dial: 85, fringe: 0, sides: 20, top: 60, back: 100 });
  await launchApp();
  await press('Show My usual to stylist');

  await screen.findByLabelText('Chart photo');
  expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual([
    'Overall: 85, Big change',
    'Fringe: 0, Trim',
    'Sides: 20, A little off',
    'Top: 60, A lot off',
    'Back: 100, Short',
  ]);
  expect(screen.queryByRole('tab')).toBeNull();
  jest.useFakeTimers();
  act(() => jest.advanceTimersByTime(120_000));
  jest.useRealTimers();
  expect(screenLock.isKeptAwake).toBe(true);

  await act(async () => fireEvent.press(screen.getByLabelText('Top: 60, A lot off')));
  await screen.findByText('My charts');
  expect(screenLock.isKeptAwake).toBe(false);
});

test('no toast covers what the stylist reads', async () => {
  await launchApp();
  await press('New');
  await press('Save');
  await screen.findByText('Chart saved');
  await press('Show Untitled chart to stylist');
  expect(screen.queryByText('Chart saved')).toBeNull();
});

describe('permissions', () => {
  test.each(['deny', 'denyOnce'] as const)(
    'acceptance 2: a refused camera (%s) is disabled, with a Settings link',
    async (answer) => {
      camera.promptAnswer = answer;
      await launchApp();
      await press('New');
      expect(camera.prompts).toBe(0);
      await press('Camera');
      // Android's prompt takes the foreground, and gives it back.
      await system.toBackground();
      await system.toForeground();
      expect(button('Camera')).toBeDisabled();

      await press('Settings');
      expect(system.settingsOpened).toBe(1);
      await system.toBackground();
      camera.permission = 'authorized';
      await system.toForeground();
      expect(button('Camera')).toBeEnabled();
      expect(screen.queryByText('Settings')).toBeNull();
    },
  );

  test.each(['denied', 'restricted'] as const)('a camera that is already %s is greyed out at once', async (status) => {
    camera.permission = status;
    await launchApp();
    await press('New');
    await screen.findByText('Settings');
    expect(button('Camera')).toBeDisabled();
  });

  test('a denied library is greyed out until the return from Settings', async () => {
    photoPicker.answer = 'permission';
    await launchApp();
    await press('New');
    await press('Library');
    expect(button('Library')).toBeDisabled();
    await press('Settings');
    await system.toBackground();
    await system.toForeground();
    expect(button('Library')).toBeEnabled();
  });

  test('a camera that does not start can be tried again, and stops in the background', async () => {
    camera.works = false;
    await launchApp();
    await press('New');
    await press('Camera');
    await screen.findByText('The camera did not start');
    camera.works = true;
    await press('Try again');
    await waitFor(() => expect(camera.isRunning).toBe(true));
    await system.toBackground();
    expect(camera.isRunning).toBe(false);
  });
});

describe('the dial and sliders', () => {
  beforeEach(async () => {
    await launchApp();
    await press('New');
  });

  test('the dial turns with the finger, and a chart needs neither photo nor title', async () => {
    dialGesture([onDial(-90), onDial(-60), onDial(-36)]);
    expect(screen.getByLabelText('Overall')).toHaveAccessibilityValue({ text: '70, New shape' });
    await press('More change');
    await press('Save');
    await screen.findByText('Untitled chart');
    expect(storedCharts()).toMatchObject([{ dial: 75, photoUri: null, title: '' }]);
  });

  test('a touch that the page takes for a scroll, early or late, changes nothing', async () => {
    for (const part of ['dial', 'slider-sides']) {
      const finger = createGestureController(part);
      act(() => finger.begin({ x: 10, y: 100 }));
      act(() => finger.fail({ x: 10, y: 80 }));
      dragGesture(part, [onDial(0), onDial(60)], 'cancel');
    }
    expect(['Overall', 'Sides'].map(amountOf)).toEqual([50, 50]);
    await press('Back');
    expect(await screen.findByText('No charts yet')).toBeVisible();
  });

  test('the handle turns the dial up or down, but not in a swipe that runs off it', async () => {
    dialGesture([onDial(0), onDial(90)]);
    dragGesture(
      'dial-handle',
      [26, 0, -60, -150].map((y) => ({ x: 26, y })),
    );
    expect(amountOf('Overall')).toBe(83);
    dragGesture(
      'dial-handle',
      [26, 10, -4].map((y) => ({ x: 26, y })),
    );
    expect(amountOf('Overall')).toBe(73);
  });

  test("a tap on the dial's scale sets it, unless it is the second half of a double tap", async () => {
    const tapScale = async (afterMs: number) => {
      const finger = createGestureController('dial');
      act(() => finger.begin({ x: 16, y: 106 }));
      act(() => finger.fail({ x: 16, y: 106 }));
      await tap(screen.getByRole('adjustable', { name: 'Overall' }).findByType(DialFace), { afterMs });
    };
    await tap(button('Library'));
    await tapScale(200);
    expect(amountOf('Overall')).toBe(50);
    await tapScale(1000);
    expect(amountOf('Overall')).toBe(17);
  });

  test.each(['Overall', 'Fringe', 'Sides', 'Top', 'Back'])('a screen reader adjusts %s within its range', (name) => {
    const swipe = (actionName: string) =>
      fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
    swipe('decrement');
    expect(amountOf(name)).toBe(45);
    for (let count = 0; count < 12; count++) swipe('increment');
    expect(amountOf(name)).toBe(100);
  });
});

describe('edits are not lost', () => {
  beforeEach(async () => {
    await seedCharts({ title: 'Summer' }, { title: 'Winter' });
    await launchApp();
    await editChart('Winter');
    slide('Top', [90]);
  });
  const titles = () => storedCharts().map(({ title, top }) => `${title} ${top}`);

  test("Android's back button asks first", async () => {
    await system.pressBack();
    await press('Keep editing');
    expect(amountOf('Top')).toBe(90);
    await system.pressBack();
    await press('Discard');
    await editChart('Winter');
    expect(amountOf('Top')).toBe(50);
    await system.pressBack();
    expect(await screen.findByText('My charts')).toBeVisible();
  });

  test('a failed save is shown, changes nothing, and can be repeated', async () => {
    storage.writes = 'fails';
    await press('Save');
    await screen.findByText(/The chart could not be saved/);
    expect(amountOf('Top')).toBe(90);
    storage.writes = 'works';
    await system.toBackground();
    await system.toForeground();
    expect(titles()).toEqual(['Summer 50', 'Winter 50']);

    await press('Save');
    await screen.findByText('My charts');
    expect(titles()).toEqual(['Winter 90', 'Summer 50']);
  });

  test('a slow save holds the editor, and a second tap adds nothing', async () => {
    let finish = () => {};
    storage.writes = new Promise<void>((resolve) => (finish = resolve));
    await press('Duplicate');
    await press('Duplicate');
    await system.pressBack();
    expect(amountOf('Top')).toBe(90);
    finish();
    await screen.findByDisplayValue('Winter (copy)');
    expect(titles()).toEqual(['Winter (copy) 90', 'Summer 50', 'Winter 50']);
  });

  test('Delete asks first, and a failed one keeps the chart', async () => {
    await press('Delete');
    await press('Cancel');
    storage.writes = 'fails';
    await press('Delete');
    await press('Delete chart');
    await screen.findByText(/could not be deleted/);
    expect(titles()).toHaveLength(2);

    storage.writes = 'works';
    await press('Delete');
    await press('Delete chart');
    await screen.findByText('My charts');
    expect(titles()).toEqual(['Summer 50']);
    expect(screen.queryByText(/unsaved changes/)).toBeNull();
  });

  test('an app that was ended offers them again, and asks before another chart replaces them', async () => {
    await restartApp();
    expect(screen.getByText('You have unsaved changes to “Winter”.')).toBeVisible();
    await press(/^Edit Summer/);
    await press('Cancel');
    await press('Continue');
    expect(amountOf('Top')).toBe(90);
  });

  test.each([['Back to where I was'], ['Go to my charts', 'Continue']])('they outlive a crash: %s', async (...way) => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const drawing = jest.spyOn(headDiagram, 'HeadDiagram').mockImplementation(() => {
      throw new Error('Drawing failed');
    });
    await press('Show to stylist');
    await screen.findByText('Something went wrong');
    drawing.mockRestore();
    logged.mockRestore();

    for (const name of way) await press(name);
    await screen.findByText('Edit chart');
    expect(amountOf('Top')).toBe(90);
  });
});
