import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { ChatRoutes } from './routes/chat';
import type { EventRoutes } from './routes/event';
import type { ExpenseRoutes } from './routes/expense';
import type { MediaRoutes } from './routes/media';
import type { PlaceRoutes } from './routes/place';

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
  PlaceRoutes;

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
