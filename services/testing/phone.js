const newPhone = () => ({
  storage: new Map(),
  keychain: new Map(),
  /** Path to text or Buffer. */
  files: new Map(),
  permissions: {
    notifications: true,
    location: true,
    preciseLocation: true,
    camera: true,
  },
  netInfo: { isConnected: true, type: 'wifi' },
  /** Null when the phone's location is switched off. */
  location: { lat: 24.7136, lng: 46.6753 },
  /** What the user will choose next: `{name, content}` each; none means they cancel. */
  document: null,
  photos: [],
  /** The notification whose tap starts the app. */
  launchedBy: null,

  // What the app has done to the phone.
  notifications: [],
  shared: [],
  dateDialog: null,
  foregroundService: null,
  /** Any entry fails the test. */
  crashes: [],
});

const listeners = new Map();

/** The state behind the mocked native modules. It is new for each test. */
export const phone = {
  ...newPhone(),

  reset: () => Object.assign(phone, newPhone()),

  on(event, listener) {
    if (!listeners.has(event)) listeners.set(event, new Set());
    listeners.get(event).add(listener);
    return () => listeners.get(event).delete(listener);
  },
  emit: (event, value) =>
    listeners.get(event)?.forEach(listener => listener(value)),

  /** `active` or `background`. */
  setAppState: state => phone.emit('appState', state),
  /** Only what NetInfo says; `network` decides what gets through. */
  reportConnected(isConnected) {
    phone.netInfo = { isConnected, type: isConnected ? 'wifi' : 'none' };
    phone.emit('netInfo', phone.netInfo);
  },
  tapNotification: notification => phone.emit('tap', notification),
  moveTo(location) {
    phone.location = location;
    phone.emit('location');
  },
};

/** Saves a file on the phone and gives its address. */
export const placeFile = ({ name, content }) => {
  phone.files.set(`/cache/${name}`, content);
  return `file:///cache/${name}`;
};

export const pathOf = uri => uri.replace(/^file:\/\//, '');
