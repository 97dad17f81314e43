import type { Store } from '#domain/api/stores';
import type { Stopped } from '#domain/entry';
import type { Pin } from '../../components/device/map/pins';
import { stopIconOf } from '../../components/forecast/stopIcons';
import { shutStateOf } from '../../utils/places/opening';
import { waitAt, type Queues } from '../../utils/places/wait';
import { describeMinutes, describeStop } from '../../utils/places/waitWords';
import type { Words } from '../../utils/strings';

function stopPinOf(stop: Stopped, isChosen: boolean, words: Words): Pin {
  const { state, reason } = stop;
  return {
    look: 'stopped',
    icon: stopIconOf(stop),
    text: words.t(`map.hours.pin.${state}`),
    more: isChosen && reason ? words.t(`map.stop.pin.${reason}`) : undefined,
    says: describeStop(stop, words),
  };
}

/** Every pin has the count. Only the chosen one has room for the minutes too. */
export function waitPinOf(store: Store, isChosen: boolean, queues: Queues, words: Words): Pin {
  const { t, format } = words;
  const wait = waitAt(store, queues);
  if (wait.standing === 'stopped') return stopPinOf(wait.stop, isChosen, words);
  if (wait.standing === 'closed') {
    const state = shutStateOf(store, queues);
    return { look: 'closed', text: t(`map.hours.pin.${state}`), says: t(`map.hours.state.${state}`) };
  }
  if (wait.standing !== 'live' && wait.standing !== 'stale') {
    return { look: 'unknown', text: '–', says: t('map.wait.unknown') };
  }
  const text = String(wait.count.waiting);
  const count = t('map.wait.count', { count: wait.count.waiting });
  if (wait.standing !== 'live') return { look: 'stale', text, says: format.list([count, t('map.wait.stale')]) };
  if (!wait.crowd) return { look: 'doubtful', text, says: format.list([count, t('map.wait.nobodyShort')]) };
  if (wait.mayEndEarly) return { look: 'doubtful', text, says: format.list([count, t('map.wait.mayEndEarly')]) };
  if (!isChosen || !wait.minutes) return { look: wait.crowd, text, says: count };
  return {
    look: wait.crowd,
    text,
    more: describeMinutes(wait.minutes, words, { isShort: true }),
    says: format.list([count, describeMinutes(wait.minutes, words)]),
  };
}
