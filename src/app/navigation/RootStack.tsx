import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParamList } from '@/shared/navigation';
import { useSessionStatus } from '@/shared/session';

import { screens } from '../modules';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  const currentStatus = useSessionStatus();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {currentStatus === 'ready' && <Stack.Screen name="Home" component={HomeTabs} />}
      {screens
        .filter(({ sessionStatus = 'ready' }) => sessionStatus === currentStatus)
        .map(({ name, getComponent, options }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
    </Stack.Navigator>
  );
}
