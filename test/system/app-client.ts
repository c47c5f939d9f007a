import { startFaultProxy } from './fault-proxy';

/** Loads a separate copy of the app, with its own storage, session, cache, outbox and socket. */
function loadAppModules() {
  let appModules;
  jest.isolateModules(() => {
    appModules = {
      storage: require('@react-native-async-storage/async-storage'),
      react: require('react'),
      query: require('@tanstack/react-query'),
      renderer: require('@testing-library/react-native/pure'),
      ...require('@/app/runtime/start-realtime-sync'),
      ...require('@/app/runtime/start-runtime'),
      ...require('@/entities/expense'),
      ...require('@/entities/message'),
      ...require('@/features/send-message'),
      ...require('@/shared/api'),
      ...require('@/shared/device'),
      ...require('@/shared/outbox'),
      ...require('@/shared/session'),
      ...require('../fakes'),
    };
  });
  return appModules;
}

/** Mounts the queries of the Chats, Chat and Expenses screens. */
function mountQueries(app, event) {
  const { useChats, useMessages, useGetBalances } = app;
  const wrapper = ({ children }) =>
    app.react.createElement(app.query.QueryClientProvider, { client: app.queryClient }, children);
  const useQueryData = () => ({
    chats: useChats().chats,
    messageCache: useMessages({ id: event.chatId }).data,
    balances: useGetBalances(event.id).data,
  });
  return app.renderer.renderHook(useQueryData, { wrapper });
}

/** Runs the app without its screens, signed in as `user`. */
export async function startAppClient({ url, event }, user) {
  const app = loadAppModules();
  const proxy = await startFaultProxy(url);
  const device = { ...app.createFakeDevice(), apiUrl: proxy.url };
  let queries;
  let stopRealtimeSync;

  async function launchApp() {
    await app.startRuntime();
    stopRealtimeSync = app.startRealtimeSync();
    queries = mountQueries(app, event);
  }

  /** As in a killed process, whatever the app stores after this call is lost. */
  async function killApp() {
    const storedItems = await app.storage.multiGet(await app.storage.getAllKeys());
    queries.unmount();
    stopRealtimeSync();
    await app.stopRuntime();
    await app.outbox.flush();
    // A restart takes longer than a request, so the server has handled the last one by then.
    await proxy.closeConnections();
    await app.storage.clear();
    if (storedItems.length > 0) await app.storage.multiSet(storedItems);
  }

  app.registerDevice(device);
  await app.saveSession({ token: user.token, userId: user.id, isProfileComplete: true });
  await launchApp();

  return {
    app,
    proxy,
    getQueryData: () => queries.result.current,
    listEntries: () => app.outbox.state.getState().entries,
    reconnect() {
      device.network.setOnline(false);
      device.network.setOnline(true);
    },
    async restart() {
      await killApp();
      await launchApp();
    },
    async close() {
      await killApp();
      proxy.close();
    },
  };
}
