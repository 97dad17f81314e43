import { act } from '@testing-library/react-native';
import { launchApp, openTab, untilAnswered, withDemo } from '../../../test/app';
import { findMarker, layOutMap } from '../../../test/app/map';
import { answerVisits, createStore, setLiveCount } from '../../../test/demo';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';

// In a file of its own: fake timers cannot clear the real ones that NetInfo keeps from an earlier launch.

const demo = withDemo();

afterEach(() => jest.useRealTimers());

/** In steps that are shorter than a request's timeout, since the replies come in real time. */
async function wait(seconds: number) {
  for (let passed = 0; passed < seconds; passed += 5) {
    await demo().advanceClock(5000);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await untilAnswered();
  }
}

// The library's own waiting runs the fake clock at full speed, which a real reply cannot keep up with.
const see = (marker: string | RegExp) => untilAnswered().then(() => findMarker(marker));

async function openMap(tab = 'Map') {
  await openTab(tab);
  await untilAnswered();
  await layOutMap();
}

test('counts, stores and faces are polled, only while the screen and the app are in front', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const polls = () => network.requests.filter((request) => request.endsWith('/live'));
  const store = await createStore(demo(), { name: 'Shibuya' });
  await setLiveCount(demo(), store, 2);
  await launchApp();
  await openMap();
  await see('Shibuya, 2 waiting');
  await setLiveCount(demo(), store, 5);
  await wait(30);
  await see('Shibuya, 5 waiting');
  expect(polls()).toEqual(['GET /live', 'GET /live']);

  await system.toBackground();
  await wait(120);
  await network.setOnline(false);
  await network.setOnline(true);
  expect(polls()).toHaveLength(2);
  await setLiveCount(demo(), store, 6);
  await system.toForeground();
  await see('Shibuya, 6 waiting');

  await openTab('Chart');
  await wait(120);
  expect(polls()).toHaveLength(3);
  await setLiveCount(demo(), store, 7);
  await openTab('Map');
  await see('Shibuya, 7 waiting');

  // Stores and faces follow too, without the customer leaving the map.
  await openMap('Satisfaction');
  await see('Shibuya, Not enough answers');
  await createStore(demo(), { name: 'Harajuku', lat: 35.662 });
  await answerVisits(demo(), Array(5).fill({ store }));
  await demo().advanceClock(60_000);
  await wait(120);
  await see('Shibuya, Big smile');
  await see(/^Harajuku, /);
});
