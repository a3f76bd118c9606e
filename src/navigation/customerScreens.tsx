import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a customer who has signed in and has a profile. */
export const customerScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />

    {/* Stops */}

    {/* Vehicle */}

    {/* Confirmation */}

    {/* Tracking */}

    {/* Chat */}

    {/* History */}

    {/* Wallet */}

    {/* Account */}
  </>
);
