function createFakeSecureStore() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    isOnline: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      network.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
  return network;
}

function createFakeClipboard() {
  let content = '';
  return {
    readText: async () => content,
    writeText: async (text) => void (content = text),
  };
}

export function createFakeCoreAdapters() {
  return {
    apiUrl: process.env.TEST_API_URL,
    secureStore: createFakeSecureStore(),
    network: createFakeNetwork(),
    clipboard: createFakeClipboard(),
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareTextFile: jest.fn(async () => undefined),
      shareLocalFile: jest.fn(async () => undefined),
    },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    openSettings: jest.fn(async () => undefined),
  };
}
