import { ChatScreen } from '@/screens/ChatScreen';
import { SavedCardsScreen } from '@/screens/SavedCardsScreen';
import { TopUpScreen } from '@/screens/TopUpScreen';
import { VehicleChoiceScreen } from '@/screens/VehicleChoiceScreen';
import { VehicleGuideScreen } from '@/screens/VehicleGuideScreen';

import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a customer who has signed in and has a profile. */
export const customerScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />

    {/* Stops */}

    <Stack.Screen name="VehicleChoice" component={VehicleChoiceScreen} />
    <Stack.Screen name="VehicleGuide" component={VehicleGuideScreen} />

    {/* Confirmation */}

    {/* Tracking */}

    <Stack.Screen name="Chat" component={ChatScreen} />

    {/* History */}

    <Stack.Screen name="TopUp" component={TopUpScreen} />
    <Stack.Screen name="SavedCards" component={SavedCardsScreen} />

    {/* Account */}
  </>
);
