function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/** The system prompt resolves to promptResult. */
export function createFakePushReceiver({
  permissionStatus = 'undetermined',
  promptResult = 'granted',
  initialPush = null,
} = {}) {
  const [tokenEmitter, foregroundEmitter, openedEmitter] = [
    createEmitter(),
    createEmitter(),
    createEmitter(),
  ];
  return {
    getPermissionStatus: async () => permissionStatus,
    requestPermission: jest.fn(async () => (permissionStatus = promptResult)),
    subscribeToToken(listener) {
      listener({ platform: 'android', token: 'first-push-token' });
      return tokenEmitter.subscribe(listener);
    },
    subscribeToForegroundPush: foregroundEmitter.subscribe,
    subscribeToOpenedPush: openedEmitter.subscribe,
    getInitialPush: async () => initialPush,
    rotateToken: tokenEmitter.emitEvent,
    receivePush: foregroundEmitter.emitEvent,
    openPush: openedEmitter.emitEvent,
  };
}

/** `contents` exposes what the device stores; rendering the app again on it simulates a restart. */
export function createFakeDeviceServices({
  session = null,
  languageTag = 'en-US',
  ...overrides
} = {}) {
  const contents = {
    secret: session && JSON.stringify(session),
    items: new Map(),
    fileNames: new Set(),
    photoKeys: new Set(),
  };
  const networkEmitter = createEmitter();
  const createCachedFile = (fileName) => ({ fileName, uri: `file:///${fileName}` });

  return {
    contents,
    setIsOnline: networkEmitter.emitEvent,
    secureStorage: {
      readSecret: async () => contents.secret,
      writeSecret: async (secret) => void (contents.secret = secret),
      deleteSecret: async () => void (contents.secret = null),
    },
    cacheStorage: {
      getItem: async (key) => contents.items.get(key) ?? null,
      setItem: async (key, value) => void contents.items.set(key, value),
      removeItem: async (key) => void contents.items.delete(key),
      getAllKeys: async () => [...contents.items.keys()],
    },
    networkState: {
      subscribe(listener) {
        listener(true);
        return networkEmitter.subscribe(listener);
      },
    },
    locale: { getLanguageTag: () => languageTag },
    location: { getCurrentCoordinates: async () => null },
    push: null,
    photoStore: { deleteAllPhotos: async () => contents.photoKeys.clear() },
    fileCache: {
      findFile: async (fileName) =>
        contents.fileNames.has(fileName) ? createCachedFile(fileName) : null,
      async downloadFile(_url, fileName) {
        contents.fileNames.add(fileName);
        return createCachedFile(fileName);
      },
      listFileNames: async () => [...contents.fileNames],
      deleteFile: async (fileName) => void contents.fileNames.delete(fileName),
    },
    linkOpener: { openUrl: jest.fn(async () => {}), openSettings: jest.fn() },
    googleIdentity: null,
    ...overrides,
  };
}
