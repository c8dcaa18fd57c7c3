// Stand-ins for the parts of a phone that Jest lacks. A test sets `phone`'s fields, and the app reads them.
const fresh = () => ({
  /** 'undetermined', 'granted' or 'denied'. */
  locationPermission: 'undetermined',
  /** What the member will answer to the system's prompt. */
  locationAnswer: 'granted',
  locationServices: true,
  /** `{ lat, lon, accuracy? }`. With null, a position never comes. */
  position: null,
  lastPosition: null,
  /** Paths of the files that the photo picker will give. */
  pickedFiles: [],
});

export const phone = fresh();
export const keychain = new Map();
export const appStateListeners = new Set();

export function resetPhone() {
  Object.assign(phone, fresh());
  keychain.clear();
}

const fix = ({ lat, lon, accuracy = 20 }) => ({
  coords: { latitude: lat, longitude: lon, accuracy },
  timestamp: Date.now(),
});
// `canAskAgain` is false here even when asking works, as on some Android phones.
const permission = () => ({
  status: phone.locationPermission,
  granted: phone.locationPermission === 'granted',
  canAskAgain: false,
});

export const locationModule = {
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: async () => phone.locationServices,
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    phone.locationPermission = phone.locationAnswer;
    return permission();
  },
  getCurrentPositionAsync: async () => fix(await (phone.position ?? new Promise(() => {}))),
  getLastKnownPositionAsync: async () => phone.lastPosition && fix(phone.lastPosition),
};

export const secureStoreModule = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};

const picked = async () => ({ canceled: false, assets: phone.pickedFiles.map((uri) => ({ uri })) });
export const imagePickerModule = { launchImageLibraryAsync: picked, launchCameraAsync: picked };

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({ renderAsync: async () => ({ width: 600, height: 800, saveAsync: async () => ({ uri }) }) }),
  },
};
