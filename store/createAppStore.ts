import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { Services } from '@/services/services';

import { dataSlice, type ReconciledData } from './dataSlice';
import { Repository } from './persistence/repository';
import { statusSlice, type Status } from './statusSlice';

export interface RootState {
  data: ReconciledData | null;
  status: Status;
}

interface ThunkDependencies extends Services {
  repository: Repository;
  /** Runs the thunks that change state one at a time. */
  writeMutex: Mutex;
}

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkDependencies = {
    ...services,
    repository: new Repository(services.storage),
    writeMutex: new Mutex(),
  };
  return configureStore({
    reducer: { data: dataSlice.reducer, status: statusSlice.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks visit every history record on every dispatch.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
