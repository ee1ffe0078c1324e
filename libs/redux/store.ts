import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { CalendarRegion } from '../common/liturgy';
import type { UserData } from '../common/models';
import type { Services } from '../common/services';
import { getRegionForCountry } from '../core/liturgy/regions';
import { createChunkedStorage } from '../persistence/chunkedStorage';
import { createRepository, type Repository } from '../persistence/repository';
import { createWriteQueue, type WriteQueue } from '../persistence/writeQueue';
import { dataReducer } from './dataSlice';
import { pendingDraftsReducer } from './pendingDraftsSlice';
import { storageReducer } from './storageSlice';

export interface RootState {
  data: UserData;
  pendingDrafts: ReturnType<typeof pendingDraftsReducer>;
  storage: ReturnType<typeof storageReducer>;
  /** The calendar region that applies until settings are stored. */
  deviceRegion: CalendarRegion;
}

interface ThunkDependencies {
  services: Services;
  repository: Repository;
  writeQueue: WriteQueue;
}

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const deviceRegion = getRegionForCountry(services.getCountryCode());
  const extraArgument: ThunkDependencies = {
    services,
    repository: createRepository(
      createChunkedStorage(services.storage),
      services.clock,
    ),
    writeQueue: createWriteQueue(),
  };
  return configureStore({
    reducer: {
      data: dataReducer,
      pendingDrafts: pendingDraftsReducer,
      storage: storageReducer,
      deviceRegion: () => deviceRegion,
    },
    // The two checks traverse every stored record on each dispatch of a debug build.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
