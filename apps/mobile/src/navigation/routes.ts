import { getPaymentReturnPath, type BookingPeriod } from '@escape-room/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
  type PathConfigMap,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
};

export type TabParamList = {
  Explore: undefined;
  Saved: { list?: 'favourites' | 'played' } | undefined;
  Tickets: { period?: BookingPeriod } | undefined;
  Notifications: undefined;
  Profile: undefined;
};

/** Every param appears in the browser's URL, so it is a string or has a parser in MAIN_PATHS. */
export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RoomDetail: { roomId: string; date?: string; players?: number; reviewedBookingId?: string };
  Checkout: { roomId: string; slotId: string; date: string; players?: number };
  PaymentStatus: { paymentId: string };
  BookingDetail: { bookingId: string };
  BookingPdf: { bookingId: string };
  Reschedule: { bookingId: string; roomId: string; date: string };
  WriteReview: { bookingId: string };
  GroupPayment: { groupId: string };
  JoinGroup: { token: string };
  SlotAlerts: undefined;
  EditProfile: undefined;
  BalanceHistory: undefined;
  DeleteAccount: undefined;
  GameMasterPanel: undefined;
  Scanner: undefined;
};

export const AUTH_PATHS: PathConfigMap<AuthParamList> = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ForgotPassword: 'forgot-password',
};

export const MAIN_PATHS: PathConfigMap<MainParamList> = {
  Tabs: {
    screens: {
      Explore: 'explore',
      Saved: 'saved',
      Tickets: 'tickets',
      Notifications: 'notifications',
      Profile: 'profile',
    },
  },
  RoomDetail: { path: 'rooms/:roomId', parse: { players: Number } },
  Checkout: { path: 'checkout/:roomId/:slotId', parse: { players: Number } },
  // The alias is the provider's return URL, which opens an installed app as an app link.
  PaymentStatus: { path: 'payments/:paymentId', alias: [getPaymentReturnPath(':paymentId')] },
  BookingDetail: 'bookings/:bookingId',
  BookingPdf: 'bookings/:bookingId/pdf',
  Reschedule: 'bookings/:bookingId/reschedule/:roomId',
  WriteReview: 'bookings/:bookingId/review',
  GroupPayment: 'groups/:groupId',
  JoinGroup: 'join/:token',
  SlotAlerts: 'slot-alerts',
  EditProfile: 'profile/edit',
  BalanceHistory: 'profile/balance',
  DeleteAccount: 'profile/delete',
  GameMasterPanel: 'game-master',
  Scanner: 'game-master/scanner',
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;
export type MainScreenProps<Name extends keyof MainParamList> = NativeStackScreenProps<
  MainParamList,
  Name
>;
export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<MainParamList>
>;

/** From a stack screen, reach a tab with `popTo('Tabs', { screen })`; `navigate` would push a copy. */
export function useMainNavigation(): NativeStackNavigationProp<MainParamList> {
  return useNavigation<NativeStackNavigationProp<MainParamList>>();
}
