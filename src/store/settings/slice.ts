import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import type { Failure } from '#domain/api/failure';
import type { Profile, ProfileFields } from '#domain/api/me';
import { DEFAULT_PROFILE } from '#domain/profile';
import { cycleOf, type CutHabit, type PlannedReminder } from '../../utils/reminder';
import { storedSlice, type StoredData } from '../persistence/storedSlice';
import { setBy, type SetBy } from '../session/setBy';
import { accountEntered, accountErased, accountLeft } from '../session/slice';
import { visitsApi } from '../visits/endpoints';

export type Settings = Omit<ProfileFields, 'pushToken'>;

const { pushToken, ...DEFAULT_SETTINGS } = DEFAULT_PROFILE;

/** Stands for a uid while nobody is signed in. */
export const NO_ACCOUNT = '';

interface Outgoing {
  /** Changes made while signed in that the server has not yet taken. They win over what it sends. */
  unsent: Partial<Settings>;
  /** What had been chosen on the device before signing in. The account takes it if it turns out to be new. */
  offered: Partial<Settings>;
}

interface SettingsState extends Outgoing {
  profile: Settings;
  setBy: SetBy<Outgoing>;
  syncFailure: Failure | null;
  reminder: PlannedReminder | null;
  /** The last reminder that each uid was given. It outlasts a sign-out, or an overdue one would come again. */
  reminded: Partial<Record<string, PlannedReminder>>;
}

const initialState: SettingsState = {
  profile: DEFAULT_SETTINGS,
  unsent: {},
  offered: {},
  setBy: {},
  syncFailure: null,
  reminder: null,
  reminded: {},
};

const chosenIn = (profile: Settings): Partial<Settings> =>
  pickBy(profile, (value, field) => value !== DEFAULT_SETTINGS[field as keyof Settings]);

/** A scan dates the last cut even on an account that never saved a profile, and the later date is the true one. */
function takenByNewAccount(offered: Partial<Settings>, { lastCutAt }: Settings): Partial<Settings> {
  const scanIsLater = lastCutAt && offered.lastCutAt && Date.parse(lastCutAt) >= Date.parse(offered.lastCutAt);
  return scanIsLater ? omit(offered, 'lastCutAt') : offered;
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.profile, payload);
    },
    settingsQueued(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.unsent, payload);
    },
    /** `sent` is what the request that brought this profile carried. */
    profileReceived(state, { payload }: PayloadAction<{ profile: Profile; sent?: Partial<Settings> }>) {
      const { id, isNew, pushToken, ...saved } = payload.profile;
      for (const [field, value] of Object.entries(payload.sent ?? {}) as [keyof Settings, unknown][]) {
        if (state.unsent[field] === value) delete state.unsent[field];
      }
      if (isNew) state.unsent = { ...takenByNewAccount(state.offered, saved), ...state.unsent };
      state.offered = {};
      Object.assign(state.profile, saved, state.unsent);
      state.syncFailure = null;
    },
    syncFailed(state, { payload }: PayloadAction<Failure>) {
      state.syncFailure = payload;
    },
    reminderPlanned(state, { payload }: PayloadAction<PlannedReminder | null>) {
      state.reminder = payload;
    },
    reminderGiven(state, { payload }: PayloadAction<{ uid: string; reminder: PlannedReminder }>) {
      state.reminded[payload.uid] = payload.reminder;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountEntered, (state, { payload: uid }) => {
        state.offered = { ...state.setBy[uid]?.offered, ...chosenIn(state.profile) };
        state.unsent = { ...state.setBy[uid]?.unsent };
        Object.assign(state.profile, state.offered, state.unsent);
        delete state.setBy[uid];
      })
      .addCase(accountLeft, ({ unsent, offered, ...state }, { payload }) => ({
        ...initialState,
        setBy: setBy(state.setBy, payload, { unsent, offered }),
        reminded: omit(state.reminded, payload.reason === 'deleted' ? [NO_ACCOUNT, payload.uid] : [NO_ACCOUNT]),
      }))
      .addCase(accountErased, (state, { payload: uid }) => {
        delete state.setBy[uid];
        delete state.reminded[uid];
      })
      .addMatcher(visitsApi.endpoints.scanTicket.matchFulfilled, (state, { payload: ticket }) => {
        if (ticket.forChild) return;
        state.profile.lastCutAt = ticket.scannedAt;
        delete state.unsent.lastCutAt;
      }),
  selectors: {
    selectSettings: (state) => state.profile,
    /** What the customer has said about themselves. A field that was left as it came is empty, and filters nothing. */
    selectChosenProfile: createSelector(
      (state: SettingsState) => state.profile.gender,
      (state: SettingsState) => state.profile.ageBand,
      (state: SettingsState) => state.profile.preferredStyle,
      (gender, ageBand, style) =>
        ({
          gender: gender === 'unstated' ? '' : gender,
          ageBand: ageBand ?? '',
          style: style === 'other' ? '' : style,
        }) as const,
    ),
    selectUnsentSettings: (state) => state.unsent,
    selectHasUnsentSettings: (state) => !isEmpty(state.unsent),
    selectSyncFailure: (state) => state.syncFailure,
    selectPlannedReminder: (state) => state.reminder,
    selectGivenReminders: (state) => state.reminded,
  },
});

export const { settingsChanged, settingsQueued, profileReceived, syncFailed, reminderPlanned, reminderGiven } =
  settingsSlice.actions;
export const {
  selectSettings,
  selectChosenProfile,
  selectUnsentSettings,
  selectHasUnsentSettings,
  selectSyncFailure,
  selectPlannedReminder,
  selectGivenReminders,
} = settingsSlice.selectors;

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

export const storedSettings = storedSlice(settingsSlice.reducer, {
  fields: ['profile', 'unsent', 'offered', 'setBy', 'reminder', 'reminded'],
  migrations: [fromVersion1],
  isValid: ({ profile }) => Object.keys(DEFAULT_SETTINGS).every((field) => field in Object(profile)),
  disposable: false,
});
