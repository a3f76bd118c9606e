import '@/i18n';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { OfflineBanner } from '@/components/app/OfflineBanner';
import { Toaster } from '@/components/app/Toaster';
import { useAppFonts } from '@/hooks/app/useAppFonts';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useLanguage } from '@/i18n/useLanguage';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext, useServices } from '@/services/context';
import type { Services, Unsubscribe } from '@/services/types';
import { createStore } from '@/store';
import { baseApi } from '@/store/api/baseApi';
import { useAppDispatch } from '@/store/hooks';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [{ store, persistor, startEffects }] = useState(() => createStore(services));
  const areFontsReady = useAppFonts();
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          {areFontsReady && <Shell startEffects={startEffects} />}
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}

function Shell({ startEffects }: { startEffects: () => Unsubscribe }) {
  const { Root } = useServices().layout;
  const { direction } = useLanguage();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  useEffect(() => startEffects(), [startEffects]);

  return (
    <Root direction={direction}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style={isOnline ? 'dark' : 'light'} />
            {/* A damaged cache would fail the next render too. */}
            <ErrorBoundary onError={() => dispatch(baseApi.util.resetApiState())}>
              <OfflineBanner visible={!isOnline}>
                <RootNavigator />
              </OfflineBanner>
            </ErrorBoundary>
            <Toaster />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Root>
  );
}
