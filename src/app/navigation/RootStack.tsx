import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParamList } from '@/shared/navigation';
import { useSessionStatus } from '@/shared/session';

import { screens } from '../modules';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a drag anywhere goes back, which conflicts with maps, sliders and the photo viewer.
  fullScreenGestureEnabled: false,
};

export function RootStack(): ReactNode {
  const currentStatus = useSessionStatus();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {currentStatus === 'ready' && <Stack.Screen name="Home" component={HomeTabs} />}
      {screens
        .filter(({ sessionStatus = 'ready' }) => sessionStatus === currentStatus)
        .map(({ name, getComponent, options }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
    </Stack.Navigator>
  );
}
