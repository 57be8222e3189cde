import { createApiClient } from '@hoofnote/api-client';
import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services/services';

import type { AppContext } from './appContext';
import { appBackgrounded, appForegrounded, connectivityChanged } from './deviceSlice';
import { addListeners } from './listeners';
import { journalApi } from './queries/journalApi';
import { remoteApi } from './queries/remoteApi';
import { rootReducer } from './rootReducer';
import { restoreSession } from './sessionThunks';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store, connects it to the device's events, and starts restoring the session. */
export function createStore(services: Services): AppStore {
  const publicApi = createApiClient({ baseUrl: services.apiUrl, fetch: services.fetch });
  const context: AppContext = { services, publicApi, account: null };
  const listeners = createListenerMiddleware<RootState, AppDispatch, AppContext>({ extra: context });
  addListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk every cached page on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(journalApi.middleware, remoteApi.middleware),
  });

  services.subscribeToConnectivity((isOnline) => store.dispatch(connectivityChanged(isOnline)));
  services.subscribeToVisibility((isForeground) =>
    store.dispatch(isForeground ? appForegrounded() : appBackgrounded()),
  );
  void store.dispatch(restoreSession());
  return store;
}
