import { combineReducers, createAction, type Reducer } from '@reduxjs/toolkit';
import type { CollectionKey, UserData } from '../common/models';
import type { LoadResult } from '../persistence/repository';
import { EMPTY_USER_DATA } from '../persistence/schemas';

/** Replaces every collection. Journal text that is not written yet is dropped unless `keepsPendingDrafts` is set. */
export const dataLoaded = createAction<
  LoadResult & { keepsPendingDrafts?: boolean }
>('data/loaded');

/** Dispatched only after the write of its collections has succeeded. */
export const changesCommitted = createAction<{ data: Partial<UserData> }>(
  'data/changesCommitted',
);

// Plain reducers rather than createSlice, whose Immer wrapper would deep-freeze every stored record.
function createCollectionReducer<Key extends CollectionKey>(
  key: Key,
): Reducer<UserData[Key]> {
  return (state = EMPTY_USER_DATA[key], action) => {
    if (!dataLoaded.match(action) && !changesCommitted.match(action)) {
      return state;
    }
    const data: Partial<UserData> = action.payload.data;
    return data[key] === undefined ? state : (data[key] as UserData[Key]);
  };
}

export const dataReducer: Reducer<UserData> = combineReducers({
  profile: createCollectionReducer('profile'),
  settings: createCollectionReducer('settings'),
  commitments: createCollectionReducer('commitments'),
  checkins: createCollectionReducer('checkins'),
  dayRecords: createCollectionReducer('dayRecords'),
  reviews: createCollectionReducer('reviews'),
  journal: createCollectionReducer('journal'),
  drafts: createCollectionReducer('drafts'),
});
