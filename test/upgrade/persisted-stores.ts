// A persisted store reads the storage once per process, and a test file starts the app many times.
// The stores are collected here to be read again, so a test imports this module before the app.
const mockPersistedStores = [];
jest.mock('zustand/middleware', () => {
  const middleware = jest.requireActual('zustand/middleware');
  return {
    ...middleware,
    persist: (createState, options) => (set, get, store) => {
      mockPersistedStores.push(store);
      return middleware.persist(createState, options)(set, get, store);
    },
  };
});

export async function rehydrateStores() {
  for (const store of mockPersistedStores) await store.persist.rehydrate();
}
