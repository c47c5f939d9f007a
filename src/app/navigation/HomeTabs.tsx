import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useOpenDeferredLink, type TabParamList } from '@/shared/navigation';

import { tabs } from '../modules';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function HomeTabs(): ReactNode {
  useOpenDeferredLink();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
