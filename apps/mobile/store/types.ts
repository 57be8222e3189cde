import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { AppContext } from './appContext';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, AppContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppContext>;
