import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';

import type { Services, Unsubscribe } from '@/services/types';

import { baseApi } from './api/baseApi';
import { EFFECTS } from './effects';
import { createRootReducer } from './reducer';
import type { ThunkExtra } from './thunkExtra';
import type { AppDispatch, RootState } from './types';

export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const extra: ThunkExtra = { services, flushStorage: (): Promise<void> => persistor.flush() };
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  const persistor = persistStore(store);

  function startEffects(): Unsubscribe {
    const { dispatch, getState } = store;
    const context = { ...extra, dispatch, getState, startListening: listeners.startListening };
    const subscriptions = EFFECTS.flatMap((startEffect) => startEffect(context));
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      listeners.clearListeners();
    };
  }

  return { store, persistor, startEffects };
}
