import type { Store } from '#domain/api/stores';
import type { Pin } from '../../components/device/map/pins';
import { waitAt, type Queues } from '../../utils/places/wait';
import { describeMinutes } from '../../utils/places/waitWords';
import type { Words } from '../../utils/strings';
import { shutStateOf } from './opening';

/** Every pin has the count. Only the chosen one has room for the minutes too. */
export function waitPinOf(store: Store, isChosen: boolean, queues: Queues, words: Words): Pin {
  const { t, format } = words;
  const wait = waitAt(store, queues);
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
  if (!isChosen || !wait.minutes) return { look: wait.crowd, text, says: count };
  return {
    look: wait.crowd,
    text,
    minutes: describeMinutes(wait.minutes, words, { isShort: true }),
    says: format.list([count, describeMinutes(wait.minutes, words)]),
  };
}
