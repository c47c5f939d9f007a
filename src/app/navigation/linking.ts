import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { getDevice } from '@/shared/device';
import { deferLink, type RootStackParamList } from '@/shared/navigation';
import { getSessionStatus } from '@/shared/session';

import { screens, tabs } from '../modules';

function mapNamesToPaths(routes: { name: string; path?: string }[]): Record<string, string> {
  return Object.fromEntries(
    routes.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path]])),
  );
}

export function createLinkingOptions(): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['wayfolk://', getDevice().apiUrl],
    config: {
      initialRouteName: 'Home',
      screens: { Home: { screens: mapNamesToPaths(tabs) }, ...mapNamesToPaths(screens) },
    },
    getStateFromPath(path, config) {
      if (getSessionStatus() === 'ready') return getStateFromPath(path, config);
      void deferLink(path);
      return undefined;
    },
  };
}
