// The row on the device that the profile and the reminders share, and how earlier releases wrote it.
import type { UnknownAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import { DAY_MS } from '#domain/time';
import type { CutHabit, PlannedReminder } from '../../utils/reminder';
import { storedSlice, type StoredData } from '../persistence/storedSlice';
import { chosenIn, DEFAULT_SETTINGS, type Settings } from './profile';
import { remindersSlice, type RemindersState } from './remindersSlice';
import { settingsSlice, type SettingsState } from './slice';

type Row = SettingsState & RemindersState;

const EMPTY_ROW: Row = { ...settingsSlice.getInitialState(), ...remindersSlice.getInitialState() };

/** Each slice changes its own fields, and passes the other's through. */
const reducer = (row = EMPTY_ROW, action: UnknownAction): Row =>
  remindersSlice.reducer(settingsSlice.reducer(row, action) as Row, action) as Row;

/** Version 2 knew a reminder by the sum of its cut and its interval. */
interface CycleReminder {
  cycle: number;
  firesAt: number;
}

const cycleOf = ({ lastCutAt, cutIntervalDays }: CutHabit): number => Date.parse(lastCutAt) + cutIntervalDays * DAY_MS;

function fromVersion1(data: StoredData): StoredData {
  const reminder = data.reminder as (CutHabit & { firesAt: number }) | null;
  return {
    ...data,
    // The account may have been signed in to and never reached.
    offered: chosenIn(data.profile as Settings),
    setBy: {},
    reminder: reminder ? { cycle: cycleOf(reminder), firesAt: reminder.firesAt } : null,
    reminded: {},
  };
}

function fromVersion2(data: StoredData): StoredData {
  const { lastCutAt, cutIntervalDays } = data.profile as Settings;
  const withCut = ({ cycle, firesAt }: CycleReminder): PlannedReminder => ({
    cutAt: lastCutAt && cycle === cycleOf({ lastCutAt, cutIntervalDays }) ? Date.parse(lastCutAt) : null,
    firesAt,
  });
  return {
    ...data,
    reminder: data.reminder ? withCut(data.reminder as CycleReminder) : null,
    reminded: mapValues(data.reminded as Record<string, CycleReminder>, withCut),
  };
}

export const storedSettings = storedSlice<Row>(reducer, {
  fields: ['profile', 'unsent', 'offered', 'setBy', 'reminder', 'reminded'],
  migrations: [fromVersion1, fromVersion2],
  isValid: ({ profile }) => Object.keys(DEFAULT_SETTINGS).every((field) => field in Object(profile)),
  disposable: false,
});
