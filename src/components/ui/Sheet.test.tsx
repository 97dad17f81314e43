import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { launchApp, openTab, press, type } from '../../../test/app';
import { editChart, seedCharts, storedCharts } from '../../../test/app/charts';
import { tray } from '../../../test/device/notifee';

const modals = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

async function tapNotification(id: string) {
  tray.showing.set(id, { id });
  await tray.tap(id);
}

test('a double tap on Delete does not answer its question too', async () => {
  await seedCharts({ title: 'Usual' });
  await launchApp();
  await editChart('Usual');
  jest.useFakeTimers();
  try {
    await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Delete' })));
    await act(() => jest.advanceTimersByTimeAsync(250));
    await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Delete chart' })));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  } finally {
    jest.useRealTimers();
  }
  expect(storedCharts()).toHaveLength(1);
  await press('Delete chart');
  await waitFor(() => expect(storedCharts()).toEqual([]));
});

test('a question goes unanswered when a notification leads away from its screen', async () => {
  await seedCharts({ title: 'Usual' });
  await launchApp();
  await editChart('Usual');
  await press('Delete');
  expect(modals()).toEqual(['Delete this chart?']);
  await tapNotification('survey-1');
  await screen.findByText('How did it go?');
  expect(modals()).toEqual([]);
  expect(storedCharts()).toHaveLength(1);
});

test('a select box closes with its screen, and has gone before the next sheet is presented', async () => {
  await launchApp();
  await openTab('Me');
  await type('Nickname', 'Aki');
  await press(/^Gender, /);
  await tapNotification('cut-reminder');
  expect(modals()).not.toContain('Gender');
  await waitFor(() => expect(modals()).toEqual(['Save your settings?']));
});

test('a question that comes up over a select box takes its place', async () => {
  await launchApp();
  await press('New');
  await type('Title', 'Half done');
  await press('Models');
  await press(/^Length, /);
  await tapNotification('cut-reminder');
  await waitFor(() => expect(modals()).toEqual(['Discard your changes?']));
});
