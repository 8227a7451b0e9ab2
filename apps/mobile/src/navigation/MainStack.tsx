import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { lazy, type ReactElement } from 'react';
import { GameMasterGuard } from '../features/gameMaster/GameMasterGuard';
import { GameMasterPanelScreen } from '../features/gameMaster/GameMasterPanelScreen';
import { ScannerScreen } from '../features/gameMaster/ScannerScreen';
import { UploadQueueProvider } from '../features/gameMaster/UploadQueueProvider';
import { GroupPaymentScreen } from '../features/groups/GroupPaymentScreen';
import { JoinGroupScreen } from '../features/groups/JoinGroupScreen';
import { SlotAlertsScreen } from '../features/notifications/SlotAlertsScreen';
import { PaymentStatusScreen } from '../features/payment/PaymentStatusScreen';
import { BalanceHistoryScreen } from '../features/profile/BalanceHistoryScreen';
import { DeleteAccountScreen } from '../features/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../features/profile/EditProfileScreen';
import { RescheduleScreen } from '../features/reschedule/RescheduleScreen';
import { WriteReviewScreen } from '../features/reviews/WriteReviewScreen';
import { RoomDetailScreen } from '../features/room/RoomDetailScreen';
import { BookingDetailScreen } from '../features/tickets/BookingDetailScreen';
import { BookingPdfScreen } from '../features/tickets/BookingPdfScreen';
import type { MainParamList } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const CheckoutScreen = lazy(async () => ({
  default: (await import('../features/checkout/CheckoutScreen')).CheckoutScreen,
}));

const Stack = createNativeStackNavigator<MainParamList>();

/** The screen draws its own backdrop and animation over the previous screen. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/**
 * A screen with a large dependency is registered through React.lazy, to keep it out of the
 * browser's first load. For the same reason Checkout mounts its own GestureHandlerRootView.
 */
export function MainStack(): ReactElement {
  return (
    <Stack.Navigator
      layout={({ children }) => <UploadQueueProvider>{children}</UploadQueueProvider>}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name === 'Checkout' && SHEET_OPTIONS),
      })}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="RoomDetail" component={RoomDetailScreen} />
      <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="PaymentStatus" component={PaymentStatusScreen} />
      <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
      <Stack.Screen name="BookingPdf" component={BookingPdfScreen} />
      <Stack.Screen name="Reschedule" component={RescheduleScreen} />
      <Stack.Screen name="GroupPayment" component={GroupPaymentScreen} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
      <Stack.Screen name="SlotAlerts" component={SlotAlertsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="BalanceHistory" component={BalanceHistoryScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group
        screenLayout={({ children }) => (
          <ScreenBoundary>
            <GameMasterGuard>{children}</GameMasterGuard>
          </ScreenBoundary>
        )}
      >
        <Stack.Screen name="GameMasterPanel" component={GameMasterPanelScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
