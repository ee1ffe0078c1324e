import type { CollectionKey } from '../common/models';
import type { StorageStatus } from '../persistence/repository';
import { EMPTY_USER_DATA } from '../persistence/schemas';
import { commitChanges } from './commitChanges';
import { dataLoaded } from './dataSlice';
import { corruptionAcknowledged, HEALTHY_STORAGE_STATUS } from './storageSlice';
import type { AppThunk, RootState } from './store';

export function selectIsLoaded(state: RootState): boolean {
  return state.storage.isLoaded;
}

export function selectStorageStatus(state: RootState): StorageStatus {
  return state.storage.status;
}

/** False when one of `keys` is shown as empty although it may hold data. */
export function selectAreCollectionsLoaded(
  state: RootState,
  keys: readonly CollectionKey[],
): boolean {
  const { unreadableKeys, hasNewerSchemaVersion } = selectStorageStatus(state);
  return (
    !hasNewerSchemaVersion && !keys.some(key => unreadableKeys.includes(key))
  );
}

/** Reads every collection. It runs in the write queue, so no write overlaps it. */
export function loadData(): AppThunk<StorageStatus> {
  return (dispatch, _getState, { repository, writeQueue }) =>
    writeQueue.enqueue(async () => {
      const result = await repository.loadData();
      dispatch(dataLoaded({ ...result, keepsPendingDrafts: true }));
      return result.status;
    });
}

/** Rewrites the corrupt collections, which also stores a copy of their raw values, so the notice does not return. */
export function acknowledgeCorruption(): AppThunk {
  return async dispatch => {
    await dispatch(
      commitChanges(({ data, storage }) =>
        Object.fromEntries(
          storage.status.corruptKeys.map(key => [key, data[key]]),
        ),
      ),
    );
    dispatch(corruptionAcknowledged());
  };
}

export function deleteAllData(): AppThunk {
  return (dispatch, _getState, { services, repository, writeQueue }) =>
    writeQueue.enqueue(async () => {
      await services.exporter.deleteCachedFiles();
      await repository.deleteAllData();
      dispatch(
        dataLoaded({ data: EMPTY_USER_DATA, status: HEALTHY_STORAGE_STATUS }),
      );
    });
}
