import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { CallRoutes } from './routes/call';
import type { ChatRoutes } from './routes/chat';
import type { EventRoutes } from './routes/event';
import type { ExpenseRoutes } from './routes/expense';
import type { HistoryRoutes } from './routes/history';
import type { LocationRoutes } from './routes/location';
import type { MediaRoutes } from './routes/media';
import type { PlanRoutes } from './routes/plan';
import type { PlannerRoutes } from './routes/planner';
import type { StaffRoutes } from './routes/staff';

export type TabParamList = {
  EventsTab: undefined;
  ChatsTab: undefined;
  ExpensesTab: undefined;
  ProfileTab: undefined;
};

type HomeRoutes = { Home: NavigatorScreenParams<TabParamList> | undefined };

export type RootStackParamList = HomeRoutes &
  AccountRoutes &
  ChatRoutes &
  EventRoutes &
  ExpenseRoutes &
  MediaRoutes &
  PlanRoutes &
  PlannerRoutes &
  CallRoutes &
  LocationRoutes &
  StaffRoutes &
  HistoryRoutes;

export type PageProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
