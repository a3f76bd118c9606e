import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Unsubscribe } from '@/services/types';

import type { createRootReducer } from './reducer';
import type { ThunkExtra } from './thunkExtra';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

interface EffectContext extends ThunkExtra {
  dispatch: AppDispatch;
  getState: () => RootState;
  startListening: TypedStartListening<RootState, AppDispatch>;
}

/** App-wide behaviour. It starts once the stored state is loaded, and returns its subscriptions. */
export type Effect = (context: EffectContext) => Unsubscribe[];
