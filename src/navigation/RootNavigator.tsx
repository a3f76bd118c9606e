import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { LaunchView } from '@/components/app/LaunchView';
import { ErrorState, Screen, SheetProvider } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useSessionStage } from '@/hooks/app/useSessionStage';
import { useLanguage } from '@/i18n/useLanguage';

import { customerScreens } from './customerScreens';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { profileSetupScreen, signInScreens } from './signInScreens';
import { Stack } from './stack';

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootNavigator() {
  const stage = useSessionStage();
  const { direction } = useLanguage();
  const isRestoring = stage.name === 'restoring';
  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring]);

  if (isRestoring || stage.name === 'loadingProfile') return <LaunchView />;
  if (stage.name === 'failed') {
    return (
      <Screen variant="bare">
        <ErrorState error={stage.error} onRetry={stage.retryLaunch} />
      </Screen>
    );
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      direction={direction}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {stage.name === 'signedOut' && signInScreens}
          {stage.name === 'profileSetup' && profileSetupScreen}
          {stage.name === 'ready' && customerScreens}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
