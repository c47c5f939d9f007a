import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Unsubscribe } from '@/shared/lib/subscriptions';
import type { RootStackParamList, TabParamList } from '@/shared/navigation';
import type { OutboxOperation } from '@/shared/outbox';
import type { SessionStatus } from '@/shared/session';

interface ScreenDefinition {
  name: keyof RootStackParamList;
  /** Calls `require`, so that a page's code is evaluated when the page first opens. */
  getComponent(): ComponentType;
  /** The deep link pattern, such as `events/:eventId`. */
  path?: string;
  options?: NativeStackNavigationOptions;
  /** The session status in which the screen exists. The default is `ready`. */
  sessionStatus?: SessionStatus;
}

export interface TabDefinition {
  name: keyof TabParamList;
  getComponent(): ComponentType;
  path: string;
  useBadgeCount?(): number;
}

/** What one area of the product adds to the app. `modules/index.ts` lists every module. */
export interface AppModule {
  screens: ScreenDefinition[];
  tab?: TabDefinition;
  outboxOperations?: OutboxOperation[];
  /** Runs while the UI is mounted and the session is ready, for example to handle socket events. */
  subscribe?(): Unsubscribe;
  /** A bar above every signed-in screen. It renders null while it has nothing to show. */
  TopBar?: ComponentType;
  /** Rendered over every signed-in screen. */
  Overlay?: ComponentType;
}
