import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/shared/navigation';

import { tabs } from '../modules';
import { useDeferredLink } from './deferred-link';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function HomeTabs(): ReactNode {
  useDeferredLink();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
