import { SECOND_MS } from '#domain/time';
import { browserNotes } from '../browserNotes.web';
import type { LocalNotification } from './notifications.types';

// What a phone's system keeps for the app: the notifications that are to come and those that show. All tabs share it.
const STORAGE_KEY = 'haircut-salon-notifications';

export interface TrayEntry extends LocalNotification {
  showing: boolean;
}

const changeListeners = new Set<() => void>();
const tapListeners = new Set<(id: string) => void>();
const systemCopies = new Map<string, Notification>();
let clockLeadMs = 0;

const snapshot = (): string => browserNotes.read(STORAGE_KEY) ?? '[]';
const entries = (text = snapshot()): TrayEntry[] => JSON.parse(text) as TrayEntry[];
const tellListeners = (): void => changeListeners.forEach((listener) => listener());

function save(next: TrayEntry[]): void {
  browserNotes.write(STORAGE_KEY, JSON.stringify(next));
  tellListeners();
}

function remove(ids: string[]): void {
  ids.forEach((id) => systemCopies.get(id)?.close());
  save(entries().filter(({ id }) => !ids.includes(id)));
}

function tap(id: string): void {
  remove([id]);
  tapListeners.forEach((listener) => listener(id));
}

function showOutsidePage({ id, title, body }: LocalNotification): void {
  try {
    const copy = new Notification(title, { body, tag: id });
    copy.onclick = () => {
      focus();
      tap(id);
    };
    systemCopies.set(id, copy);
  } catch {
    // Browsers on phones allow this only in a service worker. The banner is there when the page is next seen.
  }
}

function deliverDue(): void {
  const all = entries();
  const due = all.filter(({ at, showing }) => !showing && at <= Date.now() + clockLeadMs);
  if (due.length === 0) return;
  save(all.map((entry) => (due.includes(entry) ? { ...entry, showing: true } : entry)));
  if (document.hidden) due.forEach(showOutsidePage);
}

function listenTo<Listener>(listeners: Set<Listener>): (listener: Listener) => () => void {
  return (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}

setInterval(deliverDue, SECOND_MS);
addEventListener('storage', tellListeners);

export const browserTray = {
  snapshot,
  entries,
  remove,
  tap,
  subscribe: listenTo(changeListeners),
  onTap: listenTo(tapListeners),

  add(notification: LocalNotification): void {
    save([...entries().filter(({ id }) => id !== notification.id), { ...notification, showing: false }]);
    deliverDue();
  },

  setClockLead(leadMs: number): void {
    clockLeadMs = leadMs;
    deliverDue();
  },
};
