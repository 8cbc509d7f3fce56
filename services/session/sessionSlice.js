import { createSlice, current } from '@reduxjs/toolkit';
import { defaultServerUrl, deviceLocale } from '../device/environment';
import { changesReceived, changesSaved } from '../live/changes';

const takeUser = (state, user) => {
  if (user.id !== state.user?.id) return;
  state.user = { ...user, ...state.unsent };
  state.locale = state.user.locale;
};

const takeChanges = (state, { payload }) => {
  for (const { type, record } of payload) {
    if (type === 'user' && record) takeUser(state, record);
    if (type === 'settings' && record) state.settings = record;
  }
};

// `unsent` holds the preferences chosen here that the account does not have yet.
const nobody = { user: null, settings: null, unsent: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: () => ({
    ...nobody,
    status: 'restoring',
    serverUrl: defaultServerUrl,
    locale: deviceLocale().startsWith('ar') ? 'ar' : 'en',
    // Why the server ended the last sign-in: `account_disabled`, for one.
    endedBy: null,
  }),
  reducers: {
    sessionRestored: (state, { payload }) => ({
      ...state,
      ...payload,
      status: payload.user ? 'signedIn' : 'signedOut',
    }),
    signedIn: (state, { payload: { user, settings } }) => ({
      ...state,
      status: 'signedIn',
      user,
      settings,
      locale: user.locale,
      endedBy: null,
    }),
    signedOut: (state, { payload = null }) => ({
      ...state,
      ...nobody,
      status: 'signedOut',
      endedBy: payload,
    }),
    userReceived: (state, { payload }) => takeUser(state, payload),
    settingsReceived: (state, { payload }) => {
      state.settings = payload;
    },
    serverChosen: (state, { payload }) => {
      state.serverUrl = payload;
    },
    preferencesChosen: (state, { payload }) => {
      state.locale = payload.locale ?? state.locale;
      if (!state.user) return;
      Object.assign(state.user, payload);
      Object.assign(state.unsent, payload);
    },
    preferencesSent: (state, { payload }) => {
      const { unsent } = current(state);
      for (const [name, value] of Object.entries(payload))
        if (unsent[name] === value) delete state.unsent[name];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(changesReceived, takeChanges)
      .addCase(changesSaved, takeChanges),
});

export const {
  preferencesChosen,
  preferencesSent,
  serverChosen,
  sessionRestored,
  settingsReceived,
  signedIn,
  signedOut,
  userReceived,
} = sessionSlice.actions;

export const selectSession = state => state.session;

export const selectUserId = state => state.session.user?.id ?? null;
