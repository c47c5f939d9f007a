import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../config';

/** The bottom padding that lets a list's last row scroll clear of the tab bar or the home bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? insets.bottom) + SCREEN_MARGIN;
}
