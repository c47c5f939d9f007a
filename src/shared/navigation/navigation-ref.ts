import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './param-lists';

/** Navigates from outside a screen, for example after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
