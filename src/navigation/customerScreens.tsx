import { AddPhoneCodeScreen } from '@/screens/AddPhoneCodeScreen';
import { AddPhoneScreen } from '@/screens/AddPhoneScreen';
import { ChatScreen } from '@/screens/ChatScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { HelpScreen } from '@/screens/HelpScreen';
import { InvoiceScreen } from '@/screens/InvoiceScreen';
import { LocationPickerScreen } from '@/screens/LocationPickerScreen';
import { OrderDetailScreen } from '@/screens/OrderDetailScreen';
import { PayOrderScreen } from '@/screens/PayOrderScreen';
import { RateScreen } from '@/screens/RateScreen';
import { ReportProblemScreen } from '@/screens/ReportProblemScreen';
import { ReviewScreen } from '@/screens/ReviewScreen';
import { SavedCardsScreen } from '@/screens/SavedCardsScreen';
import { SavedPlacesScreen } from '@/screens/SavedPlacesScreen';
import { SavePlaceScreen } from '@/screens/SavePlaceScreen';
import { SearchingScreen } from '@/screens/SearchingScreen';
import { TopUpScreen } from '@/screens/TopUpScreen';
import { TrackingScreen } from '@/screens/TrackingScreen';
import { VehicleChoiceScreen } from '@/screens/VehicleChoiceScreen';
import { VehicleGuideScreen } from '@/screens/VehicleGuideScreen';

import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a customer who has signed in and has a profile. */
export const customerScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />

    <Stack.Screen
      name="LocationPicker"
      component={LocationPickerScreen}
      getId={({ params }) => (params.isEditing ? `edit-${params.stop}` : params.stop)}
    />
    <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
    <Stack.Screen name="SavePlace" component={SavePlaceScreen} />

    <Stack.Screen name="VehicleChoice" component={VehicleChoiceScreen} />
    <Stack.Screen name="VehicleGuide" component={VehicleGuideScreen} />

    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="Searching" component={SearchingScreen} />
    <Stack.Screen name="PayOrder" component={PayOrderScreen} />

    <Stack.Screen name="Tracking" component={TrackingScreen} />

    <Stack.Screen name="Chat" component={ChatScreen} />

    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="Rate" component={RateScreen} options={{ animation: 'slide_from_bottom' }} />
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />

    <Stack.Screen name="TopUp" component={TopUpScreen} />
    <Stack.Screen name="SavedCards" component={SavedCardsScreen} />

    <Stack.Screen name="AddPhone" component={AddPhoneScreen} />
    <Stack.Screen name="AddPhoneCode" component={AddPhoneCodeScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
