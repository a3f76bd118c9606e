import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SavedPlaceEntry, SavedPlaceKind } from '@/store/api/generated';

import type { PendingCode } from '@/features/auth/code';

export type TabParams = {
  Home: undefined;
  Orders: undefined;
  Wallet: undefined;
  Account: undefined;
};

type OrderParams = { orderId: string };

export type StackParams = {
  // Sign-in
  SignIn: undefined;
  Phone: undefined;
  Code: PendingCode;
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;

  // Booking
  /** With `isEditing`, confirming the point goes back instead of to the next step. */
  LocationPicker: { stop: 'pickup' | 'dropoff'; isEditing?: boolean };
  VehicleChoice: undefined;
  VehicleGuide: undefined;
  Review: undefined;

  // Live order
  Searching: OrderParams;
  Tracking: OrderParams;
  Chat: OrderParams;
  PayOrder: OrderParams;

  // History
  OrderDetail: OrderParams;
  Rate: OrderParams;
  Invoice: OrderParams;
  Help: Partial<OrderParams> | undefined;
  ReportProblem: OrderParams;

  // Wallet
  TopUp: { suggestedHalalas?: number } | undefined;
  SavedCards: undefined;

  // Account
  SavedPlaces: undefined;
  SavePlace: { kind: SavedPlaceKind; savedPlace?: SavedPlaceEntry };
  AddPhone: undefined;
  AddPhoneCode: PendingCode;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends StackParams {}
  }
}
