import { CodeScreen } from '@/screens/CodeScreen';
import { PhoneScreen } from '@/screens/PhoneScreen';
import { ProfileSetupScreen } from '@/screens/ProfileSetupScreen';
import { SignInScreen } from '@/screens/SignInScreen';

import { Stack } from './stack';

export const signInScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Phone" component={PhoneScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

export const profileSetupScreen = (
  <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);
